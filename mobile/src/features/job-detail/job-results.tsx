import type { JobDetail } from '@sootline/api-client';
import { Fragment, type ReactNode } from 'react';

import { DocumentsCard } from './documents-card';
import { FilterResultCard } from './filter-result-card';

interface JobResultsProps {
  job: JobDetail;
  hasQcLinks?: boolean;
}

/** The documents follow the first filter, so that ten filters do not push them out of reach. */
export function JobResults({ job, hasQcLinks = false }: JobResultsProps): ReactNode {
  return job.filters.map((filter, index) => (
    <Fragment key={filter.id}>
      <FilterResultCard job={job} filter={filter} hasQcLink={hasQcLinks} />
      {index === 0 && job.report && <DocumentsCard job={job} report={job.report} />}
    </Fragment>
  ));
}
