import { screen } from '@testing-library/react-native';

import { buildCentre, createInMemoryApi, createSampleId } from '@/dev/in-memory-api';
import { buildCentreJob, renderJob } from '@/dev/testing/job-screens';

const DISTANCE_NOTE = 'Distances are in a straight line from your centre.';

async function openTransfer(distanceKm: number | null) {
  const api = createInMemoryApi();
  const centre = buildCentre({
    id: createSampleId(),
    name: 'Hosur Works',
    distance_km: distanceKm,
  });
  api.stubResponse('GET /centres', () => ({ results: [centre], next: null }));
  const job = buildCentreJob({ status: 'CentreSelected', allowed_actions: ['transfer'] });
  await renderJob('staff', job, { path: '/transfer', api });
  return screen.findByRole('radio', { name: /Hosur Works/ });
}

it('shows the distance of a centre, and where it is measured from', async () => {
  const option = await openTransfer(764);

  expect(option).toHaveTextContent(/764\skm/);
  expect(screen.getByText(DISTANCE_NOTE)).toBeVisible();
});

it('has no note on distances when no centre has one', async () => {
  await openTransfer(null);

  expect(screen.queryByText(DISTANCE_NOTE)).toBeNull();
});
