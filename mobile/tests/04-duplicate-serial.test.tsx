import { listJobs } from '@sootline/api-client';
import { createApprovedOem } from '@sootline/test-support';
import { screen, userEvent } from '@testing-library/react-native';

import { findAndPressButton } from '@/dev/testing/interactions';
import { fillJob } from '@/dev/testing/new-job-actions';
import { renderApp } from '@/dev/testing/render-app';

test('acceptance check 4: a duplicate serial is highlighted and blocks Submit', async () => {
  const oem = await createApprovedOem();
  await renderApp({ credentials: oem.credentials });
  await findAndPressButton('New Job');

  await fillJob({ serials: ['A0014907492-21B', ' a0014907492–21b'] });
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Same serial as filter 1.');
  expect(screen.getByLabelText('Filter 2 serial')).toHaveProp(
    'accessibilityHint',
    'Same serial as filter 1.',
  );
  expect(screen.getByText('Fix the repeated serial to submit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect((await listJobs(oem.client)).results).toEqual([]);
});
