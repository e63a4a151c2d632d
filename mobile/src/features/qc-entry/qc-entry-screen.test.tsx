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
import { addAfterPhoto, openFilter, waitUntilSent } from '@/dev/testing/qc-actions';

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
  await openFilter(filter);
  const listSentValues = () => api.listRequests(VALUES_ROUTE).map(({ body }) => body);
  return { api, services, filter, listSentValues };
}

describe('values', () => {
  it('saves a part of the values with the version and round that were loaded', async () => {
    const { listSentValues } = await openQcEntry();
    fillFields({ 'Weight before': '12,5' });

    pressButton('Save QC');

    await waitUntilSent();
    expect(listSentValues()).toMatchObject([
      {
        weight_before_kg: '12.500',
        weight_after_kg: null,
        qc_pass: null,
        version: 1,
        round_number: 1,
      },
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

  it('counts the results of a later round from the values on arrival', async () => {
    const earlier_rounds = [buildPassedFilter()];
    await openQcEntry(buildPassedFilter({ is_editable: true, round_number: 2, earlier_rounds }));

    fillFields({ 'Back-pressure before': '9.2', 'Back-pressure after': '4.6' });

    expect(screen.getByText('75% lower')).toBeVisible();
  });

  it('saves an after value above its before value only after confirmation', async () => {
    const { listSentValues } = await openQcEntry();
    fillFields({ 'Back-pressure before': '4.2', 'Back-pressure after': '16.2' });
    pressButton('Save QC');
    await screen.findByText(/Back-pressure went up from 4.2 to 16.2 kPa/);

    pressButton('Save these values');

    await waitUntilSent();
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

describe('the pressure unit', () => {
  it('converts the readings when the unit changes', async () => {
    await openQcEntry(buildPassedFilter({ is_editable: true }));

    fireEvent.press(screen.getByRole('tab', { name: 'mbar' }));

    expect(screen.getByLabelText('Back-pressure before')).toHaveDisplayValue('184');
  });

  async function saveInchesOfWater() {
    const { filter } = await openQcEntry();
    fireEvent.press(screen.getByRole('tab', { name: 'inH₂O' }));
    fillFields({ 'Back-pressure before': '65.25' });
    pressButton('Save QC');
    await waitUntilSent();
    return filter;
  }

  it('stores inches of water in kPa', async () => {
    const filter = await saveInchesOfWater();

    expect(filter.back_pressure_before_kpa).toBe('16.253');
  });

  it('reopens inches of water as typed', async () => {
    const filter = await saveInchesOfWater();

    await openFilter(filter);

    expect(screen.getByLabelText('Back-pressure before')).toHaveDisplayValue('65.25');
  });
});

describe('Save and next', () => {
  it('saves and opens the next editable filter in one tap', async () => {
    const filters = [true, false, true].map((is_editable) => buildJobFilter({ is_editable }));
    const { listSentValues } = await openQcEntry(filters[0], { filters });
    fireEvent.press(screen.getByRole('radio', { name: 'Thermal' }));

    pressButton('Save and next');

    await screen.findByText(/^Filter 3 of 3/);
    await waitFor(() => expect(listSentValues()).toMatchObject([{ cleaning_method: 'thermal' }]));
  });

  it('names the next filter in the toast', async () => {
    const filters = ['AB-1001', 'AB-1002'].map((serial) =>
      buildJobFilter({ serial, is_editable: true }),
    );
    await openQcEntry(filters[0], { filters });
    fireEvent.press(screen.getByRole('radio', { name: 'Thermal' }));

    pressButton('Save and next');

    expect(await screen.findByText('QC saved for AB-1001 Now enter AB-1002')).toBeVisible();
  });
});

describe('unsaved values', () => {
  it('are kept as typed when the user leaves', async () => {
    const { filter } = await openQcEntry();
    fillFields({ 'Weight before': '14,8.' });
    pressButton('Back');
    await screen.findByText('Not saved yet');

    await openFilter(filter);

    expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('14,8.');
  });

  it('are discarded with their photos after a question', async () => {
    const { services } = await openQcEntry();
    fillFields({ 'Weight before': '14.82' });
    await addAfterPhoto();

    pressButton('Discard my changes');
    pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Weight before')).toHaveDisplayValue(''));
    expect(services.localFiles.listSavedPaths()).toEqual([]);
  });

  it('stay in the form when the phone cannot store them', async () => {
    const { services } = await openQcEntry();
    services.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
    fillFields({ 'Weight before': '14.82' });

    pressButton('Save QC');

    await screen.findByText(/Could not keep your changes/);
    expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('14.82');
  });
});

describe('queued values', () => {
  it('hold up the next stage until they are sent', async () => {
    const { api, filter } = await openQcEntry(undefined, {
      status: 'Processing',
      allowed_actions: ['advance'],
      next_status: 'QualityCheck',
    });
    api.stubError(VALUES_ROUTE, 503, 'error');
    fillFields({ 'Weight before': '14.82' });

    pressButton('Save QC');

    await screen.findAllByText(`QC for ${filter.serial} has to be sent first.`);
    expect(screen.getByRole('button', { name: /^Advance to/ })).toBeDisabled();
  });
});

describe('a version conflict', () => {
  async function causeConflict() {
    const app = await openQcEntry();
    fillFields({ 'Weight before': '14.82' });
    Object.assign(app.filter, { weight_before_kg: '14.900', version: 2 });
    const removeStub = app.api.stubError(VALUES_ROUTE, 409, 'version_conflict');
    pressButton('Save QC');
    await screen.findAllByText('Not sent · A colleague has saved other values.');
    removeStub();
    await openFilter(app.filter);
    pressButton('Compare values');
    await screen.findByText('This filter has changed');
    return app;
  }

  it('shows both sets of values', async () => {
    await causeConflict();

    expect(screen.getByLabelText('Weight before: yours 14.820 kg, saved 14.900 kg')).toBeVisible();
  });

  it('asks about an increase in the same sheet', async () => {
    await causeConflict();
    pressButton('Close');
    fillFields({ 'Weight after': '15' });

    pressButton('Save QC');

    await screen.findByText('This filter has changed');
    expect(screen.getByText(/^Weight went up from 14.820 to 15.000 kg/)).toBeVisible();
  });

  it('can end with the typed values, sent with the new version', async () => {
    const { listSentValues } = await causeConflict();

    pressButton('Save my values');

    await waitUntilSent();
    expect(listSentValues()[1]).toMatchObject({ weight_before_kg: '14.820', version: 2 });
  });

  it('can end with the saved values in the form', async () => {
    const { listSentValues } = await causeConflict();

    pressButton('Keep the saved values');

    await waitFor(() => expect(screen.queryByText('Discard my changes')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Weight before')).toHaveDisplayValue('14.900');
    expect(listSentValues()).toHaveLength(1);
  });
});

describe('after photos', () => {
  it('are uploaded for the filter and round, without a write of unchanged values', async () => {
    const { api, filter, listSentValues } = await openQcEntry();
    await addAfterPhoto();

    pressButton('Save QC');

    await waitUntilSent();
    expect(api.listRequests(UPLOAD_ROUTE)).toMatchObject([
      { body: { kind: 'after', filter_id: filter.id, round_number: '1' } },
    ]);
    expect(listSentValues()).toEqual([]);
  });

  it('are deleted on the server when the removal is saved', async () => {
    const filter = buildPassedFilter({ is_editable: true });
    const { api } = await openQcEntry(filter, { images: [buildAfterImage(filter)] });
    api.stubResponse(DELETE_ROUTE, () => null);
    pressButton('View or remove photo 1');
    pressButton('Remove photo');
    await screen.findByText('Discard my changes');

    pressButton('Save QC');

    await waitUntilSent();
    expect(api.listRequests(DELETE_ROUTE)).toHaveLength(1);
  });
});
