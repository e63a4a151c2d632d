import { getJob } from '@sootline/api-client';
import { createJobScenario } from '@sootline/test-support';
import { screen } from '@testing-library/react-native';

import { findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

describe('acceptance check 10: closing a ticket', () => {
  it('moves a Delivered job to Closed on Close Ticket', async () => {
    const { oem, job } = await createJobScenario('Delivered');
    await renderApp({ credentials: oem.credentials, url: `/jobs/${job.id}` });
    await findAndPressButton('Close Ticket');

    pressButton('Yes, close it');

    expect(await screen.findByText(/This ticket is closed/)).toBeVisible();
    expect((await getJob(oem.client, job.id)).status).toBe('Closed');
  });

  it('leaves staff no stage button', async () => {
    const { technician, job } = await createJobScenario('Closed');

    await renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });

    expect(await screen.findByText('The customer closed this ticket.')).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /Advance|Accept|Transfer|Reject|Resume|rework/ }),
    ).toBeNull();
  });
});
