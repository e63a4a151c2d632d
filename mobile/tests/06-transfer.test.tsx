import { getJob } from '@sootline/api-client';
import { createJobScenario, createStaffedCentre } from '@sootline/test-support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

describe('acceptance check 6: a job in CentreSelected', () => {
  it('is not visible to staff at another centre', async () => {
    const { job } = await createJobScenario('CentreSelected');
    const { technician } = await createStaffedCentre();

    await renderApp({ credentials: technician.credentials, url: `/jobs/${job.id}` });

    expect(await screen.findByText('This job is not available')).toBeVisible();
  });

  it("moves to the target centre's Incoming list on Transfer, with a Transfer record", async () => {
    const { job, oem, centre, technician } = await createJobScenario('CentreSelected');
    const target = await createStaffedCentre();
    await renderApp({ credentials: technician.credentials });
    fireEvent.press(await screen.findByText(job.ticket_number));
    await findAndPressButton('Transfer');
    fireEvent.press(await screen.findByText(target.centre.name));
    pressButton('Continue');
    fillFields({ Reason: 'Our oven is down.' });

    pressButton('Transfer Job');

    await screen.findByText(`Transferred to ${target.centre.name}`);
    await screen.findByRole('heading', { name: 'Queue' });
    await waitFor(() => expect(screen.queryByText(job.ticket_number)).toBeNull());
    screen.unmount();
    await renderApp({ credentials: target.technician.credentials });
    expect(await screen.findByText(job.ticket_number)).toBeVisible();
    expect(screen.getByRole('tab', { name: /^Incoming/ })).toBeSelected();
    expect((await getJob(oem.client, job.id)).transfers).toMatchObject([
      {
        from_centre_name: centre.name,
        to_centre_name: target.centre.name,
        reason: 'Our oven is down.',
      },
    ]);
  });
});
