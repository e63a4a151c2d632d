import type { JobDetail, JobFilter } from '@sootline/api-client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobFilter, buildJobReport } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import {
  buildAfterImage,
  buildCentreJob,
  buildPassedFilter,
  renderJob,
} from '@/dev/testing/job-screens';

const VALUES_ROUTE = 'PATCH /jobs/:id/filters/:filterId';
const UPLOAD_ROUTE = 'POST /jobs/:id/images';
const DELETE_ROUTE = 'DELETE /jobs/:id/images/:imageId';

async function openQcEntry(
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
  api.stubResponse(VALUES_ROUTE, ({ body }) =>
    Object.assign(filter, body, { version: filter.version + 1 }),
  );
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${filter.serial}`) }));
  await screen.findByLabelText('Weight before');
  const listSentValues = () => api.listRequests(VALUES_ROUTE).map(({ body }) => body);
  return { api, services, filter, listSentValues };
}

async function addPhoto() {
  pressButton('Add a photo');
  pressButton('Take photo');
  await screen.findByRole('button', { name: 'View or remove photo 1' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save QC' })).toBeEnabled());
}

function waitForChecklist() {
  return screen.findByText('Before delivery');
}

describe('values', () => {
  it('saves a part of the values with the version that was loaded', async () => {
    const { listSentValues } = await openQcEntry();
    fillFields({ 'Weight before': '12,5' });

    pressButton('Save QC');

    await waitForChecklist();
    expect(listSentValues()).toMatchObject([
      { weight_before_kg: '12.500', weight_after_kg: null, qc_pass: null, version: 1 },
    ]);
  });

  it('shows the results while typing', async () => {
    await openQcEntry();

    fillFields({
      'Back-pressure before': '16.2',
      'Back-pressure after': '4.2',
      'Weight before': '14.820',
      'Weight after': '14.550',
    });

    expect(screen.getByText('74% lower')).toBeVisible();
    expect(screen.getByText('270 g removed')).toBeVisible();
  });

  it('saves an after value above its before value only after confirmation', async () => {
    const { listSentValues } = await openQcEntry();
    fillFields({ 'Back-pressure before': '4.2', 'Back-pressure after': '16.2' });
    pressButton('Save QC');
    await screen.findByText(/Back-pressure went up from 4.2 to 16.2 kPa/);

    pressButton('Save these values');

    await waitForChecklist();
    expect(listSentValues()).toMatchObject([{ is_increase_confirmed: true }]);
  });

  it('requires a reason for a failure', async () => {
    await openQcEntry();
    fireEvent.press(screen.getByRole('radio', { name: 'Fail' }));

    pressButton('Save QC');

    expect(await screen.findByText('Select why the filter failed.')).toBeVisible();
  });

  it('warns beforehand that a change outdates the report', async () => {
    await openQcEntry(undefined, { report: buildJobReport() });

    expect(screen.getByText(/Saving a change makes it out of date/)).toBeVisible();
  });

  it('is read-only for a locked filter', async () => {
    await openQcEntry(buildPassedFilter({ is_editable: false }));

    expect(screen.getByLabelText('Weight before')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save QC' })).toBeNull();
  });
});

describe('typed values', () => {
  it('stay when saving fails', async () => {
    const { services } = await openQcEntry();
    fillFields({ 'Weight before': '14.82' });
    services.network.setOnline(false);

    pressButton('Save QC');

    await screen.findByText('Not everything was saved');
    expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('14.82');
  });

  it('stay when the filter was locked meanwhile', async () => {
    const { api, filter } = await openQcEntry();
    fillFields({ 'Weight before': '14.82' });
    filter.is_editable = false;
    api.stubError(VALUES_ROUTE, 409, 'qc_locked');

    pressButton('Save QC');

    await screen.findByText(/locked while you were editing/);
    expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('14.82');
  });

  it('are discarded only after a question', async () => {
    await openQcEntry();
    fillFields({ 'Weight before': '14.82' });

    pressButton('Back');
    fireEvent.press(await screen.findByRole('button', { name: /^Discard/ }));

    expect(await waitForChecklist()).toBeVisible();
  });
});

describe('a version conflict', () => {
  async function causeConflict() {
    const app = await openQcEntry();
    fillFields({ 'Weight before': '14.82' });
    Object.assign(app.filter, { weight_before_kg: '14.900', version: 2 });
    const removeStub = app.api.stubError(VALUES_ROUTE, 409, 'version_conflict');
    pressButton('Save QC');
    await screen.findByText('This filter has changed');
    removeStub();
    return app;
  }

  it('shows both sets of values', async () => {
    await causeConflict();

    expect(screen.getByLabelText('Weight before: yours 14.82 kg, saved 14.9 kg')).toBeVisible();
  });

  it('can end with the typed values, sent with the new version', async () => {
    const { listSentValues } = await causeConflict();

    pressButton('Save my values');

    await waitForChecklist();
    expect(listSentValues()[1]).toMatchObject({ weight_before_kg: '14.820', version: 2 });
  });

  it('can end with the saved values in the form', async () => {
    await causeConflict();

    pressButton('Keep the saved values');

    expect(await screen.findByDisplayValue('14.900')).toBeVisible();
  });
});

describe('after photos', () => {
  it('are uploaded for the filter, without a write of unchanged values', async () => {
    const { api, filter, listSentValues } = await openQcEntry();
    await addPhoto();

    pressButton('Save QC');

    await waitForChecklist();
    expect(api.listRequests(UPLOAD_ROUTE)).toMatchObject([
      { body: { kind: 'after', filter_id: filter.id } },
    ]);
    expect(listSentValues()).toEqual([]);
  });

  it('are sent again after a failed upload, without the saved values', async () => {
    const { api, listSentValues } = await openQcEntry();
    fillFields({ 'Weight before': '14.82' });
    await addPhoto();
    const removeStub = api.stubError(UPLOAD_ROUTE, 500, 'error');
    pressButton('Save QC');
    await screen.findByText('Not everything was saved');
    removeStub();

    pressButton('Save QC');

    await waitForChecklist();
    expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
    expect(listSentValues()).toHaveLength(1);
  });

  it('are deleted on the server when the removal is saved', async () => {
    const filter = buildPassedFilter({ is_editable: true });
    const { api } = await openQcEntry(filter, { images: [buildAfterImage(filter)] });
    api.stubResponse(DELETE_ROUTE, () => null);
    pressButton('View or remove photo 1');
    pressButton('Remove photo');

    pressButton('Save QC');

    await waitForChecklist();
    expect(api.listRequests(DELETE_ROUTE)).toHaveLength(1);
  });
});
