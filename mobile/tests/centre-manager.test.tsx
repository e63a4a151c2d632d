import { listCentres } from '@sootline/api-client';
import { createEmployeeAccount, createJobScenario } from '@sootline/test-support';
import type { Account, JobScenario } from '@sootline/test-support';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/render-app';

let scenario: JobScenario;
let manager: Account;

beforeAll(async () => {
  scenario = await createJobScenario('Delivered');
  manager = await createEmployeeAccount({ role: 'centre_manager', centre_id: scenario.centre.id });
});

test("Profile leads a manager to the centre's figures", async () => {
  await renderApp({ credentials: manager.credentials, url: '/profile' });

  pressButton('Intake and figures');

  expect(await screen.findByText('−77%')).toBeOnTheScreen();
  expect(screen.getAllByText('100%')).toHaveLength(2);
});

test('a paused centre is no longer offered to OEMs', async () => {
  await renderApp({ credentials: manager.credentials, url: '/centre' });

  fireEvent(await screen.findByLabelText('Accept new jobs'), 'valueChange', false);

  await screen.findByText('Intake paused');
  const { results } = await listCentres(scenario.oem.client);
  expect(results.map(({ id }) => id)).not.toContain(scenario.centre.id);
});
