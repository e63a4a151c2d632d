import type {
  JobCounts,
  JobDetail,
  JobImageUpload,
  JobStatus,
  JobSubmissionRequest,
} from '@sootline/api-client';

import { matchesSearch } from '@/lib/search-key';

import { getActor, getVisibleJob, listVisibleJobs } from './database';
import type { Database } from './database';
import { HttpError } from './http';
import type { ApiRequest, RouteTable } from './http';
import { buildJobDetail, buildJobFilter, buildJobImage, buildJobReport } from './samples';

const CLOSED_STATUSES: JobStatus[] = ['Closed', 'Cancelled', 'Rejected'];
const DONE_STATUSES: JobStatus[] = ['Delivered', ...CLOSED_STATUSES];

function isInTab({ status }: JobDetail, tab: unknown): boolean {
  switch (tab) {
    case 'active':
      return !CLOSED_STATUSES.includes(status);
    case 'closed':
      return CLOSED_STATUSES.includes(status);
    case 'incoming':
      return status === 'CentreSelected';
    case 'in_progress':
      return status !== 'CentreSelected' && !DONE_STATUSES.includes(status);
    case 'done':
      return DONE_STATUSES.includes(status);
    default:
      return true;
  }
}

function isSearchResult(job: JobDetail, search: unknown = ''): boolean {
  const texts = [
    job.ticket_number,
    job.vehicle_registration,
    ...job.filters.map(({ serial }) => serial),
  ];
  return texts.some((text) => matchesSearch(text, String(search)));
}

export function createJobRoutes(database: Database): RouteTable {
  const submissionJsonByJobId = new Map<string, string>();

  return {
    'GET /jobs': (request) => {
      const results = listVisibleJobs(database, request).filter(
        (job) => isInTab(job, request.query.tab) && isSearchResult(job, request.query.search),
      );
      return { status: 200, body: { results, next: null } };
    },

    'GET /jobs/counts': (request) => {
      const jobs = listVisibleJobs(database, request);
      const countJobs = (tab: string): number => jobs.filter((job) => isInTab(job, tab)).length;
      const body: JobCounts = {
        active: countJobs('active'),
        incoming: countJobs('incoming'),
        in_progress: countJobs('in_progress'),
        awaiting_approval: jobs.filter((job) => job.status === 'Submitted').length,
      };
      return { status: 200, body };
    },

    'GET /jobs/:id': (request, id) => ({ status: 200, body: getVisibleJob(database, request, id) }),

    'POST /jobs': (request: ApiRequest<JobSubmissionRequest>) => {
      const { organisation } = getActor(database, request);
      if (organisation?.status !== 'Approved') {
        throw new HttpError(403, 'organisation_not_approved');
      }
      const { image_ids, filters, ...fields } = request.body;
      const submissionJson = JSON.stringify(request.body);
      if (submissionJsonByJobId.has(fields.id)) {
        const job = getVisibleJob(database, request, fields.id);
        if (submissionJsonByJobId.get(job.id) === submissionJson) return { status: 200, body: job };
        throw new HttpError(409, 'id_conflict');
      }
      const missingAttrs = image_ids.flatMap((id, index) =>
        database.imagesById.has(id) ? [] : `image_ids.${index}`,
      );
      if (missingAttrs.length > 0) throw new HttpError(400, 'missing_image', missingAttrs);
      const job = buildJobDetail({
        ...fields,
        organisation,
        status: 'Submitted',
        filters: filters.map(({ id, serial, type }) => buildJobFilter({ id, serial, type })),
        images: image_ids.flatMap((id) => database.imagesById.get(id) ?? []),
      });
      submissionJsonByJobId.set(job.id, submissionJson);
      database.jobs.unshift(job);
      return { status: 201, body: job };
    },

    'POST /jobs/:id/images': (request: ApiRequest<JobImageUpload>, jobId) => {
      getActor(database, request);
      const { id, kind, filter_id = null } = request.body;
      const earlierImage = database.imagesById.get(id);
      if (earlierImage) return { status: 200, body: earlierImage };
      const round_number = kind === 'after' ? 1 : null;
      const image = buildJobImage({ id, kind, filter_id, round_number });
      if (kind === 'after') getVisibleJob(database, request, jobId).images.push(image);
      database.imagesById.set(id, image);
      return { status: 201, body: image };
    },

    'POST /jobs/:id/report': async (request: ApiRequest<{ file: Blob }>, id) => {
      const job = getVisibleJob(database, request, id);
      database.reportsByJobId.set(id, await request.body.file.arrayBuffer());
      job.report = buildJobReport({ revision: (job.report?.revision ?? 0) + 1 });
      job.missing_requirements = job.missing_requirements.filter((row) => row.filter_id !== null);
      return { status: 201, body: job.report };
    },

    'GET /jobs/:id/report': (request, id) => {
      if (!getVisibleJob(database, request, id).report) throw new HttpError(404, 'not_found');
      const samplePdf = new TextEncoder().encode('%PDF-1.4');
      return { status: 200, body: database.reportsByJobId.get(id) ?? samplePdf.buffer };
    },
  };
}
