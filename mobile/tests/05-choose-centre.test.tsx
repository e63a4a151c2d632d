import { getJob, updateCentre } from '@sootline/api-client';
import {
  createJobScenario,
  createStaffedCentre,
  getDemoAccount,
  moveJobToStatus,
  type JobScenario,
} from '@sootline/test-support';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/render-app';

async function openJob({ oem, job }: JobScenario) {
  const app = await renderApp({ credentials: oem.credentials });
  await userEvent.press(await screen.findByText(job.ticket_number));
  await screen.findByText('Timeline');
  return app;
}

async function openChooseCentre(scenario: JobScenario) {
  await openJob(scenario);
  await userEvent.press(screen.getByRole('button', { name: 'Choose Centre' }));
  return screen.findByRole('radio', { name: new RegExp(scenario.centre.name) });
}

describe('acceptance check 5: Choose Centre follows approval', () => {
  test('Choose Centre is absent while the job is Submitted', async () => {
    await openJob(await createJobScenario('Submitted'));

    expect(screen.queryByRole('button', { name: 'Choose Centre' })).toBeNull();
  });

  test('Choose Centre appears after the admin approves the job', async () => {
    const scenario = await createJobScenario('Submitted');
    const { restartApp } = await openJob(scenario);

    await moveJobToStatus(scenario, 'Approved');
    await restartApp(`/jobs/${scenario.job.id}`);

    expect(await screen.findByRole('button', { name: 'Choose Centre' })).toBeOnTheScreen();
  });

  test.each([
    ['is deactivated', { is_active: false }],
    ['is not accepting jobs', { is_accepting_jobs: false }],
  ])('a centre that %s is not listed', async (_, changes) => {
    const admin = await getDemoAccount('admin');
    const { centre: hiddenCentre } = await createStaffedCentre();
    await updateCentre(admin.client, hiddenCentre.id, changes);

    await openChooseCentre(await createJobScenario('Approved'));

    expect(screen.queryByText(hiddenCentre.name)).toBeNull();
  });

  test('a typed city shows the distance to a centre', async () => {
    const centreOption = await openChooseCentre(await createJobScenario('Approved'));

    await userEvent.paste(screen.getByLabelText('Sending from'), 'poona');

    await screen.findByText('Distances are in a straight line from Pune, Maharashtra.');
    await waitFor(() => expect(centreOption).toHaveTextContent(/3\d km/));
  });

  test('selecting a centre sets the status to CentreSelected', async () => {
    const scenario = await createJobScenario('Approved');
    const { centre, oem, job } = scenario;
    await userEvent.press(await openChooseCentre(scenario));

    await userEvent.press(screen.getByRole('button', { name: `Send to ${centre.name}` }));

    await screen.findByText(`Sent to ${centre.name}`);
    expect(await getJob(oem.client, job.id)).toMatchObject({
      status: 'CentreSelected',
      centre: { id: centre.id },
    });
  });
});
