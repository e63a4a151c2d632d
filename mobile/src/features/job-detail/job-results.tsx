import type { JobDetail } from '@sootline/api-client';
import { Fragment, type ReactNode } from 'react';

import { DocumentsCard } from './documents-card';
import { FilterResultCard } from './filter-result-card';

interface JobResultsProps {
  job: JobDetail;
  hasQcLinks?: boolean;
}

/**
 * Failed filters come first. The documents follow the first filter, so that ten filters do not push
 * them out of reach.
 */
export function JobResults({ job, hasQcLinks = false }: JobResultsProps): ReactNode {
  const failedFilters = job.filters.filter((filter) => filter.qc_pass === false);
  const otherFilters = job.filters.filter((filter) => filter.qc_pass !== false);

  return [...failedFilters, ...otherFilters].map((filter, index) => (
    <Fragment key={filter.id}>
      <FilterResultCard job={job} filter={filter} hasQcLink={hasQcLinks} />
      {index === 0 && job.report && <DocumentsCard job={job} report={job.report} />}
    </Fragment>
  ));
}
