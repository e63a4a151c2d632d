import { createComment, listComments, transferJob } from '@sootline/api-client';
import { createJobScenario, createStaffedCentre } from '@sootline/test-support';
import type { JobScenario } from '@sootline/test-support';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createFakeServices } from '@/dev/testing/fake-services';
import type { FakeServices } from '@/dev/testing/fake-services';
import { fillFields, findAndPressButton, pressButton } from '@/dev/testing/interactions';
import { createNetworkFaults } from '@/dev/testing/network-faults';
import { renderApp } from '@/dev/testing/render-app';
import { recordRequests } from '@/dev/testing/request-log';

const TEXT = 'The core has a crack.';

let scenario: JobScenario;

beforeEach(async () => {
  scenario = await createJobScenario('CentreSelected');
});

/** Write a comment with a photo as the technician, without sending it. */
async function writeComment() {
  const baseServices = createFakeServices();
  const faults = createNetworkFaults(baseServices.httpAdapter);
  const app = await renderApp({
    services: { ...baseServices, httpAdapter: faults.adapter },
    credentials: scenario.technician.credentials,
    url: `/jobs/${scenario.job.id}/comments`,
  });
  await findAndPressButton('Add a photo');
  pressButton('Take photo');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  fillFields({ Comment: TEXT });
  const setOnline = (isOnline: boolean) => act(() => app.services.network.setOnline(isOnline));
  return { ...app, faults, setOnline };
}

async function expectCommentStoredOnce({ localFiles }: FakeServices) {
  await waitFor(() => expect(localFiles.listSavedPaths()).toEqual([]));
  const { results } = await listComments(scenario.oem.client, scenario.job.id);
  expect(results).toMatchObject([{ text: TEXT, images: [{ kind: 'comment' }] }]);
}

test('a comment written offline arrives once after a restart', async () => {
  const { services, restartApp, setOnline } = await writeComment();
  setOnline(false);
  pressButton('Send');
  await screen.findByText('Will be sent when you are online');
  await restartApp();

  setOnline(true);

  await expectCommentStoredOnce(services);
});

test('a lost response makes one comment', async () => {
  const { services, faults } = await writeComment();
  faults.droppedResponses = ({ url }) => Boolean(url?.endsWith('/comments'));
  pressButton('Send');
  await screen.findByText('Not sent yet. Trying again soon.');
  // The list's refetch fails too, and shows another Retry above the list.
  const commentList = within(screen.getByTestId('comment-list'));
  const retryButton = await commentList.findByRole('button', { name: 'Retry' });

  faults.droppedResponses = null;
  fireEvent.press(retryButton);

  await expectCommentStoredOnce(services);
});

test('a comment on a job that was transferred meanwhile stays readable', async () => {
  const { restartApp, setOnline } = await writeComment();
  setOnline(false);
  pressButton('Send');
  await screen.findByText('Will be sent when you are online');
  await transferJob(scenario.technician.client, scenario.job.id, {
    from_status: 'CentreSelected',
    centre_id: (await createStaffedCentre()).centre.id,
    reason: 'The kiln is out of order.',
  });
  await restartApp();

  setOnline(true);

  fireEvent.press(await screen.findByText('Comment not sent'));
  await screen.findByText(/no more comments can be sent/);
  expect(screen.getByText(TEXT)).toBeVisible();
});

test('a card in the Queue counts a comment until it is read', async () => {
  const { oem, technician, job } = scenario;
  await createComment(oem.client, job.id, { id: randomUUID(), text: TEXT });
  const services = createFakeServices();
  const { waitForRequests } = recordRequests(services);
  await renderApp({ services, credentials: technician.credentials });
  await findAndPressButton(/1 new comment/);
  await findAndPressButton('Comments, 1 unread');
  await waitForRequests('POST /notifications/read-comments');

  pressButton('Back');
  await screen.findByRole('button', { name: 'Comments, 1' });
  pressButton('Back');

  const card = await screen.findByRole('button', { name: new RegExp(job.ticket_number) });
  expect(card).not.toHaveTextContent(/new comment/);
});
