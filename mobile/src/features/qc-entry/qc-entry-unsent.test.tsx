import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import {
  addAfterPhoto,
  openFilter,
  openQcEntry,
  QC_VALUES_ROUTE,
  waitUntilSent,
} from '@/dev/testing/qc-actions';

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
    api.stubError(QC_VALUES_ROUTE, 503, 'error');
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
    const removeStub = app.api.stubError(QC_VALUES_ROUTE, 409, 'version_conflict');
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
