import { getJob, uploadReport } from '@sootline/api-client';
import {
  completeFilterQc,
  createJobScenario,
  createUniqueSerial,
  readFixture,
} from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { takePhotos } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

test('one tap creates the next report revision, and the earlier one stays readable', async () => {
  const scenario = await createJobScenario('QualityCheck', { serials: [createUniqueSerial()] });
  const { job, technician } = scenario;
  await completeFilterQc(scenario, job.filters[0]!);
  await uploadReport(technician.client, job.id, readFixture('report.pdf'));
  await renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });

  await findAndPressButton('Create a new report');

  await screen.findByText(/^Revision 2/);
  expect((await getJob(technician.client, job.id)).report?.source).toBe('generated');
  pressButton(/^Earlier reports/);
  pressButton(/^Revision 1/);
  expect(await screen.findByLabelText(`Report for ${job.ticket_number}`)).toBeVisible();
  expect(screen.getByText(/This is an earlier revision/)).toBeVisible();
});

test('staff see the photo that the OEM sent with an issue', async () => {
  const { job, oem, technician } = await createJobScenario('Delivered');
  await renderApp({ credentials: oem.credentials, url: `/jobs/${job.id}` });
  await findAndPressButton('Raise Issue');
  await screen.findByLabelText('What is wrong?');
  fillFields({ 'What is wrong?': 'The housing is dented.' });
  await takePhotos(1);

  pressButton('Send Issue');

  await screen.findByText('Your issue is with the centre');
  screen.unmount();
  await renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });
  await screen.findByText('Photos of the issue');
  fireEvent.press(screen.getAllByLabelText('Issue photo 1 of 1')[0]!);
  expect(await screen.findByText('Sent with the issue')).toBeVisible();
});

test("a result card opens the filter's history", async () => {
  const { job, oem, centre } = await createJobScenario('Delivered', {
    serials: [createUniqueSerial()],
  });
  await renderApp({ credentials: oem.credentials, url: `/jobs/${job.id}` });

  await findAndPressButton('Filter history');

  expect(await screen.findByText(new RegExp(`^${centre.name}\\s310 g`))).toBeVisible();
});
