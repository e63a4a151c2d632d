import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobFilter, buildJobReport } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildAfterImage, buildPassedFilter } from '@/dev/testing/job-screens';
import { addAfterPhoto, openFilter, openQcEntry, waitUntilSent } from '@/dev/testing/qc-actions';

const UPLOAD_ROUTE = 'POST /jobs/:id/images';
const DELETE_ROUTE = 'DELETE /jobs/:id/images/:imageId';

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
