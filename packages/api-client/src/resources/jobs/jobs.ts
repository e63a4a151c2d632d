import type { ApiClient } from '../../client';
import type {
  JobCounts,
  JobDetail,
  JobSubmissionRequest,
  ListJobsData,
  PaginatedJobSummaryList,
} from '../../generated';

export type JobListQuery = NonNullable<ListJobsData['query']>;

export async function listJobs(
  client: ApiClient,
  query: JobListQuery = {},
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
