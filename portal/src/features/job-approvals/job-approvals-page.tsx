import { listJobs, type JobSummary } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { TicketCell, VehicleCell } from '@/components/job-cells';
import { ReviewLayout } from '@/components/review-layout';
import { DataTable } from '@/components/ui/data-table';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import type { Column } from '@/components/ui/table';
import { WaitingChip } from '@/components/waiting-chip';
import { useJobCounts } from '@/hooks/use-counts';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useReviewSelection } from '@/hooks/use-review-selection';
import { useSearch } from '@/hooks/use-search';
import { formatNumber } from '@/lib/format';
import { buildSearchPath } from '@/lib/paths';
import { useApiClient } from '@/stores/api-context';

import { BulkApprovalButton, createCheckboxColumn } from './bulk-approval';
import { JobReviewPanel } from './job-review-panel';
import { useCheckedJobs } from './use-checked-jobs';

const COLUMNS: Column<JobSummary>[] = [
  {
    header: 'Ticket',
    renderCell: (job) => <TicketCell job={job} />,
  },
  {
    header: 'Vehicle',
    width: '28%',
    renderCell: (job) => <VehicleCell job={job} />,
  },
  { header: 'Filters', width: 48, renderCell: (job) => job.filter_count },
  {
    header: 'Waiting',
    width: 100,
    renderCell: (job) => <WaitingChip since={job.status_changed_at} />,
  },
];

export default function JobApprovalsPage(): ReactNode {
  const client = useApiClient();
  const search = useSearch();
  const waitingCount = useJobCounts()?.awaiting_approval;
  const pagedRows = usePagedRows(['jobs', 'approvals', search.term], (cursor) =>
    listJobs(client, {
      status: ['Submitted'],
      ordering: 'created_at',
      search: search.term,
      cursor,
    }),
  );
  const selection = useReviewSelection(pagedRows.rows);
  const checked = useCheckedJobs(pagedRows.rows);

  return (
    <Page
      title="Job approvals"
      subtitle={
        waitingCount
          ? `${formatNumber(waitingCount)} waiting, oldest first`
          : 'Check each job before the customer chooses a centre'
      }
      actions={
        <>
          <SearchInput placeholder="Ticket, company or serial" search={search} />
          <BulkApprovalButton jobs={checked.jobs} />
        </>
      }
    >
      <ReviewLayout
        hasDecisions
        panelLabel="Review job"
        selection={selection}
        renderPanel={(job) => <JobReviewPanel summary={job} />}
      >
        <DataTable
          rowsLabel="jobs"
          columns={[createCheckboxColumn(checked, pagedRows.rows?.length ?? 0), ...COLUMNS]}
          pagedRows={pagedRows}
          search={search}
          widerSearch={{ label: 'Search all jobs', path: buildSearchPath('/jobs', search.term) }}
          selectedId={selection.selectedRow?.id}
          onSelect={selection.selectRow}
          emptyState={{
            icon: 'factCheck',
            title: 'No jobs are waiting',
            description:
              'When a customer submits a job in the app, it appears here for you to check.',
          }}
        />
      </ReviewLayout>
    </Page>
  );
}
