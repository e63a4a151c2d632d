import { listJobs } from '@sootline/api-client';
import { createApprovedOem, createUniqueSerial } from '@sootline/test-support';
import { screen } from '@testing-library/react-native';

import { findAndPressButton } from '@/dev/testing/interactions';
import { fillSerials, fillVehicle } from '@/dev/testing/new-job-actions';
import { selectPhotoSource } from '@/dev/testing/photo-actions';
import { renderApp } from '@/dev/testing/render-app';

test('acceptance check 11: with the camera denied, Scan serial shows the settings prompt and typing works', async () => {
  const oem = await createApprovedOem();
  const serial = createUniqueSerial();
  const { services } = await renderApp({ credentials: oem.credentials });
  services.photos.deniedSources = ['camera'];
  await findAndPressButton('New Job');

  await findAndPressButton('Scan serial of filter 1');
  expect(await screen.findByText(/needs the camera to read a serial/)).toBeOnTheScreen();
  await findAndPressButton('Open Settings');
  expect(services.linking.openSettings).toHaveBeenCalledTimes(1);

  await findAndPressButton('Type it instead');
  await fillSerials([serial]);
  await fillVehicle();
  await selectPhotoSource('Choose from gallery');
  await screen.findByLabelText('View or remove photo 1');
  await findAndPressButton('Submit');

  await screen.findByText(/^DPF-\d{4}-\d{6}$/);
  expect((await listJobs(oem.client, { search: serial })).results).toHaveLength(1);
});
