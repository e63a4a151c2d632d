import { getJob } from '@sootline/api-client';
import { createJobScenario, createUniqueSerial, moveJobToStatus } from '@sootline/test-support';
import type { JobScenario } from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import { addAfterPhoto, openFilter, waitUntilSent } from '@/dev/testing/qc-actions';
import { renderApp } from '@/dev/testing/render-app';

function renderStaffJob({ job, technician }: JobScenario) {
  return renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });
}

/** Save the open form with a photo, deliver the job, and return the filter as the OEM sees it. */
async function saveAndDeliver(scenario: JobScenario) {
  await addAfterPhoto();
  pressButton('Save QC');
  await waitUntilSent();
  await moveJobToStatus(scenario, 'Delivered');
  return (await getJob(scenario.oem.client, scenario.job.id)).filters[0];
}

test('a cracked filter reaches Delivered without an invented value', async () => {
  const scenario = await createJobScenario('Processing', { serials: [createUniqueSerial()] });
  await renderStaffJob(scenario);
  await openFilter(scenario.job.filters[0]!);
  fillFields({ 'Back-pressure before': '21.5', 'Weight before': '15.1' });
  fireEvent.press(screen.getByRole('radio', { name: 'Fail' }));
  fireEvent.press(screen.getByLabelText(/^Why did it fail/));
  fireEvent.press(screen.getByText('Cracked'));
  fireEvent(screen.getByLabelText('Not cleaned'), 'valueChange', true);

  const filter = await saveAndDeliver(scenario);

  expect(filter).toMatchObject({
    qc_pass: false,
    failure_reason: 'cracked',
    is_not_cleaned: true,
    back_pressure_after_kpa: '21.500',
    weight_after_kg: '15.100',
    back_pressure_reduction_percent: null,
    cleaning_method: null,
  });
});

test('a disputed job goes round again with both rounds on record', async () => {
  const disputed = await createJobScenario('Disputed', { serials: [createUniqueSerial()] });
  const scenario = await moveJobToStatus(disputed, 'Processing');
  await renderStaffJob(scenario);
  await openFilter(scenario.job.filters[0]!);
  expect(screen.getByText('Back-pressure 18.4 → 4.2 kPa')).toBeVisible();
  fireEvent.press(screen.getByRole('tab', { name: 'mbar' }));
  fillFields({
    'Back-pressure before': '95',
    'Back-pressure after': '31',
    'Weight before': '14.61',
    'Weight after': '14.54',
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Pass' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Ultrasonic' }));

  const filter = await saveAndDeliver(scenario);

  expect(filter).toMatchObject({
    round_number: 2,
    back_pressure_after_kpa: '3.100',
    cleaning_method: 'ultrasonic',
    earlier_rounds: [{ round_number: 1, back_pressure_after_kpa: '4.200' }],
  });
});
