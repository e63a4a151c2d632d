import { getJob, updateQcValues, uploadReport } from '@sootline/api-client';
import { completeFilterQc, createJobScenario, readFixture } from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { createServicesWithoutLiveUpdates } from '@/dev/testing/fake-services';
import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { addAfterPhoto, openFilter } from '@/dev/testing/qc-actions';
import { renderApp } from '@/dev/testing/render-app';

async function createJobWithOneIncompleteFilter() {
  const scenario = await createJobScenario('QualityCheck');
  const [completeFilter, incompleteFilter] = scenario.job.filters;
  await completeFilterQc(scenario, completeFilter!);
  return { ...scenario, filter: incompleteFilter! };
}

describe('acceptance check 8: a QualityCheck job with one filter lacking QC values', () => {
  it('refuses Advance to Delivery with a message that names the filter', async () => {
    const { job, technician, filter } = await createJobWithOneIncompleteFilter();
    await uploadReport(technician.client, job.id, readFixture('report.pdf'));

    await renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });

    expect(await screen.findByText(`Filter ${filter.serial} still needs QC.`)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Advance to Delivery' })).toBeDisabled();
  });

  it('names the filter when a value was cleared after the screen loaded', async () => {
    const scenario = await createJobWithOneIncompleteFilter();
    const { job, technician, filter } = scenario;
    await completeFilterQc(scenario, filter);
    await uploadReport(technician.client, job.id, readFixture('report.pdf'));
    await renderApp({
      services: createServicesWithoutLiveUpdates(),
      credentials: technician.credentials,
      url: `/jobs/${job.id}`,
    });
    await findAndPressButton('Advance to Delivery');
    await updateQcValues(technician.client, job.id, filter.id, {
      version: filter.version + 1,
      weight_after_kg: null,
    });

    pressButton('Advance Stage');

    expect(
      await screen.findByRole('alert', {
        name: `Filter ${filter.serial} and the report are still needed.`,
      }),
    ).toBeVisible();
  });

  it('reaches Delivery once the filter and the report are complete', async () => {
    const { job, technician, filter } = await createJobWithOneIncompleteFilter();
    const { services } = await renderApp({
      credentials: technician.credentials,
      url: `/jobs/${job.id}`,
    });
    services.documents.pickedBytes = new Uint8Array(await readFixture('report.pdf').arrayBuffer());
    await openFilter(filter);
    fillFields({
      'Back-pressure before': '16.2',
      'Back-pressure after': '4,2',
      'Weight before': '14.820',
      'Weight after': '14.55',
    });
    fireEvent.press(screen.getByRole('radio', { name: 'Pass' }));
    await addAfterPhoto();
    pressButton('Save QC');
    await screen.findByText('2 of 3 done');
    pressButton(/Upload the PDF/);
    await screen.findByText('3 of 3 done');

    pressButton('Advance to Delivery');
    pressButton('Advance Stage');

    await screen.findByRole('button', { name: 'Advance to Delivered' });
    expect(await getJob(technician.client, job.id)).toMatchObject({
      status: 'Delivery',
      filters: [{}, { back_pressure_after_kpa: '4.200', weight_after_kg: '14.550', qc_pass: true }],
    });
  });
});
