import type { JobDetail, JobSummary, PaginatedJobSummaryList } from '@sootline/api-client';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { matchesSearch } from '@/lib/search-key';
import { jobKeys } from '@/stores/query-cache/job-keys';

function listSearchableTexts(job: JobSummary | JobDetail): string[] {
  const serials = 'filters' in job ? job.filters.map(({ serial }) => serial) : [];
  return [job.ticket_number, job.vehicle_registration, ...serials];
}

/** Search the cached jobs, newest first. Only a job that has been opened has its serials cached. */
export function searchCachedJobs(queryClient: QueryClient, search: string): JobSummary[] {
  const rows = queryClient
    .getQueriesData<InfiniteData<PaginatedJobSummaryList>>({ queryKey: jobKeys.getList({}) })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.results) ?? []);
  const details = queryClient
    .getQueriesData<JobDetail | null>({
      // The keys of a job's comments and report start with the job's own key.
      predicate: ({ queryKey }) =>
        JSON.stringify(queryKey) === JSON.stringify(jobKeys.getDetail(String(queryKey.at(-1)))),
    })
    .flatMap(([, job]) => job ?? []);

  const copies = [...rows, ...details].sort(
    (first, second) => Date.parse(first.updated_at) - Date.parse(second.updated_at),
  );
  const latestCopiesById = new Map(copies.map((job) => [job.id, job]));
  const matchingIds = new Set(
    copies
      .filter((job) => listSearchableTexts(job).some((text) => matchesSearch(text, search)))
      .map((job) => job.id),
  );
  return [...latestCopiesById.values()]
    .filter((job) => matchingIds.has(job.id))
    .sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
}
