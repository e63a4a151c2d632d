import type { JobSummary } from '@sootline/api-client';
import { useState } from 'react';

// The server's limit for one bulk approval.
const MAX_CHECKED_COUNT = 100;

type VersionedJob = Pick<JobSummary, 'id' | 'version'>;

export interface CheckedJobs<Job> {
  jobs: Job[];
  isFull: boolean;
  toggleJob: (job: Job) => void;
  /** Check the listed jobs, or uncheck them if any is checked. */
  toggleAll: () => void;
}

/** Track the jobs checked for approval. A job that is edited or leaves `rows` is unchecked. */
export function useCheckedJobs<Job extends VersionedJob>(rows: Job[] = []): CheckedJobs<Job> {
  const [checkedVersions, setCheckedVersions] = useState<VersionedJob[]>([]);
  const jobs = rows.filter((row) =>
    checkedVersions.some(({ id, version }) => id === row.id && version === row.version),
  );

  return {
    jobs,
    isFull: jobs.length >= MAX_CHECKED_COUNT,
    toggleJob: (job) =>
      setCheckedVersions(jobs.includes(job) ? jobs.filter((item) => item !== job) : [...jobs, job]),
    toggleAll: () => setCheckedVersions(jobs.length > 0 ? [] : rows.slice(0, MAX_CHECKED_COUNT)),
  };
}
