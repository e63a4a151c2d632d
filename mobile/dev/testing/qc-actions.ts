import type { JobDetail, JobFilter } from '@sootline/api-client';
import { screen, waitFor } from '@testing-library/react-native';

import { buildJobFilter } from '../in-memory-api';
import { findAndPressButton } from './interactions';
import { buildCentreJob, renderJob } from './job-screens';
import { takePhotos } from './photo-actions';

export const QC_VALUES_ROUTE = 'PATCH /jobs/:id/filters/:filterId';

/** Open QC Entry from the checklist of Staff Job Detail. */
export async function openFilter({ serial }: Pick<JobFilter, 'serial'>) {
  await findAndPressButton(new RegExp(`^${serial}`));
  await screen.findByLabelText('Weight before');
}

/** Render a job in Quality check as its technician, and open `filter`, which takes any write. */
export async function openQcEntry(
  filter: JobFilter = buildJobFilter({ is_editable: true }),
  overrides: Partial<JobDetail> = {},
) {
  const job = buildCentreJob({
    status: 'QualityCheck',
    can_edit_qc: true,
    filters: [filter],
    ...overrides,
  });
  const { api, services } = await renderJob('staff', job);
  api.stubResponse(QC_VALUES_ROUTE, ({ body }) =>
    Object.assign(filter, body, { version: filter.version + 1 }),
  );
  await openFilter(filter);
  const listSentValues = () => api.listRequests(QC_VALUES_ROUTE).map(({ body }) => body);
  return { api, services, filter, listSentValues };
}

/** Take the filter's first after photo. */
export async function addAfterPhoto() {
  await takePhotos(1);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save QC' })).toBeEnabled());
}

/** Wait until the checklist shows again, with no queued write. */
export async function waitUntilSent() {
  await screen.findByText('Before delivery');
  await waitFor(() => expect(screen.queryByText(/^Waiting to send/)).not.toBeOnTheScreen());
}
