import { getJob, listJobs } from '@sootline/api-client';
import { createApprovedOem } from '@sootline/test-support';
import { act, screen, waitFor } from '@testing-library/react-native';

import { submitNewJob } from '@/dev/testing/new-job-actions';
import { renderApp } from '@/dev/testing/render-app';

test('acceptance check 3: a job submitted offline is queued, then Submitted on reconnect', async () => {
  const oem = await createApprovedOem();
  const { services } = await renderApp({ credentials: oem.credentials });
  await screen.findByText('No jobs yet');
  act(() => services.network.setOnline(false));

  await submitNewJob({ serials: ['A0014907492-21B', 'A0014907492-22C'], photoCount: 3 });

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect((await listJobs(oem.client)).results).toEqual([]);

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  const { results } = await listJobs(oem.client);
  expect(results).toMatchObject([{ status: 'Submitted', filter_count: 2 }]);
  const job = await getJob(oem.client, results[0]!.id);
  expect(job.images).toHaveLength(3);
  expect(screen.getByText(job.ticket_number)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/photos sent/)).toBeNull());
});
