import type { ApiClient } from '../../client';
import type {
  JobCounts,
  JobDetail,
  JobEditRequest,
  JobSubmissionRequest,
  ListJobsData,
  PaginatedJobSummaryList,
} from '../../generated';

export type JobListQuery = NonNullable<ListJobsData['query']>;

export async function listJobs(
  client: ApiClient,
  query?: JobListQuery,
): Promise<PaginatedJobSummaryList> {
  const { data } = await client.get<PaginatedJobSummaryList>('/jobs', { params: query });
  return data;
}

export async function getJobCounts(client: ApiClient): Promise<JobCounts> {
  const { data } = await client.get<JobCounts>('/jobs/counts');
  return data;
}

export async function getJob(client: ApiClient, jobId: string): Promise<JobDetail> {
  const { data } = await client.get<JobDetail>(`/jobs/${jobId}`);
  return data;
}

/** Create the job and attach its uploaded images. Repeating the call returns the same job. */
export async function submitJob(client: ApiClient, body: JobSubmissionRequest): Promise<JobDetail> {
  const { data } = await client.post<JobDetail>('/jobs', body);
  return data;
}

/** `version` is required of our clients, so that a concurrent edit gets 409. */
export type JobEdit = JobEditRequest & Pick<JobDetail, 'version'>;

/** Replace the content of a Submitted or Rejected job. Repeating the call changes nothing. */
export async function editJob(client: ApiClient, jobId: string, body: JobEdit): Promise<JobDetail> {
  const { data } = await client.put<JobDetail>(`/jobs/${jobId}`, body);
  return data;
}
