import type { Comment, CommentInputRequest } from '@sootline/api-client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJobImage, createInMemoryApi, createSampleId } from '@/dev/in-memory-api';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildCentreJob, renderJob } from '@/dev/testing/job-screens';
import { openCameraWithoutResult, takePhotos } from '@/dev/testing/photo-actions';

const LIST_ROUTE = 'GET /jobs/:id/comments';
const CREATE_ROUTE = 'POST /jobs/:id/comments';

function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: createSampleId(),
    text: 'The filters are packed.',
    author_id: createSampleId(),
    author_name: 'Imran Shaikh',
    author_role: 'technician',
    images: [],
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

async function openComments(comments: Comment[] = [], api = createInMemoryApi()) {
  const job = buildCentreJob({ status: 'Processing' });
  api.stubResponse(LIST_ROUTE, () => ({ results: comments, next: null }));
  api.stubResponse(CREATE_ROUTE, ({ body }) => {
    const { id, text } = body as CommentInputRequest;
    comments.unshift(buildComment({ id, text }));
    return comments[0];
  });
  const app = await renderJob('oem', job, { path: '/comments', api });
  await screen.findByLabelText('Comment');
  return { ...app, job };
}

function sendText(text: string) {
  fillFields({ Comment: text });
  pressButton('Send');
}

describe('the list', () => {
  it('tells the customer, the centre and the admin apart', async () => {
    const roles = ['oem', 'centre_manager', 'admin'] as const;

    await openComments(roles.map((author_role) => buildComment({ author_role })));

    expect(await screen.findAllByText(/^(Customer|Centre|Admin)$/)).toHaveLength(3);
  });

  it('shows a new comment when the server reports a change', async () => {
    const comments: Comment[] = [];
    const { services, job } = await openComments(comments);
    await screen.findByText('No comments yet');
    comments.push(buildComment());

    act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));

    expect(await screen.findByText('The filters are packed.', {}, { timeout: 5000 })).toBeVisible();
  });

  it('loads earlier comments at its end', async () => {
    const { api, services, job } = await openComments();
    api.stubResponse(LIST_ROUTE, ({ query }) =>
      query.cursor
        ? { results: [buildComment({ text: 'The first comment' })], next: null }
        : { results: [buildComment()], next: 'second-page' },
    );
    act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));

    fireEvent(await screen.findByTestId('comment-list'), 'endReached');

    expect(await screen.findByText('The first comment')).toBeVisible();
  });

  it('says offline that comments which never loaded are not on the phone', async () => {
    const { services } = await renderJob('oem', buildCentreJob({ status: 'Processing' }));
    await screen.findByText('Timeline');
    act(() => services.network.setOnline(false));

    pressButton('Comments');

    expect(await screen.findByText('This conversation is not on your phone')).toBeVisible();
  });

  it('opens a photo in the viewer', async () => {
    await openComments([buildComment({ images: [buildJobImage({ kind: 'comment' })] })]);

    fireEvent.press(await screen.findByRole('button', { name: 'Comment photo 1 of 1' }));

    expect(await screen.findByRole('button', { name: 'Save to device' })).toBeVisible();
  });
});

describe('unread comments', () => {
  const READ_ROUTE = 'POST /notifications/read-comments';

  async function openJobWithUnreadComment() {
    const api = createInMemoryApi();
    api.stubResponse(LIST_ROUTE, () => ({ results: [buildComment()], next: null }));
    api.stubResponse(READ_ROUTE, () => null);
    const job = buildCentreJob({ status: 'Processing', comment_count: 1 });
    api.stubResponse('GET /notifications/comment-counts', () => ({
      unread_by_job_id: api.listRequests(READ_ROUTE).length === 0 ? { [job.id]: 1 } : {},
    }));
    await renderJob('oem', job, { api });
    await screen.findByRole('button', { name: 'Comments, 1 unread' });
    return api;
  }

  it('are read once the list has shown them', async () => {
    await openJobWithUnreadComment();
    pressButton('Comments, 1 unread');
    await screen.findByText('The filters are packed.');

    pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Comments, 1' })).toBeVisible();
  });

  it('stay unread when the list does not load', async () => {
    const api = await openJobWithUnreadComment();
    api.stubError(LIST_ROUTE, 500, 'error');

    pressButton('Comments, 1 unread');

    await screen.findByText('Could not load the comments');
    expect(api.listRequests(READ_ROUTE)).toEqual([]);
  });
});

describe('the composer', () => {
  it('sends one comment for a double tap', async () => {
    const { api } = await openComments();

    sendText(' When can we collect? ');
    pressButton('Send');

    await screen.findByText('Imran Shaikh');
    expect(api.listRequests(CREATE_ROUTE)).toMatchObject([
      { body: { text: 'When can we collect?' } },
    ]);
  });

  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(2001)],
  ])('does not send text that is %s', async (_, text) => {
    await openComments();

    fillFields({ Comment: text });

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps typed text when the user leaves', async () => {
    const { restartApp, job } = await openComments();
    await restartApp(`/jobs/${job.id}`);
    fireEvent.press(await screen.findByRole('button', { name: 'Comments' }));
    fireEvent.changeText(await screen.findByLabelText('Comment'), 'When can');
    pressButton('Back');

    fireEvent.press(await screen.findByRole('button', { name: 'Comments' }));

    expect(await screen.findByDisplayValue('When can')).toBeVisible();
  });

  it('keeps text and photos when Android ends the app while the camera is open', async () => {
    const { services, restartApp, job } = await openComments();
    fillFields({ Comment: 'Both faces' });
    await takePhotos(1);
    await openCameraWithoutResult(services);

    await restartApp(`/jobs/${job.id}/comments`);

    await screen.findByRole('button', { name: 'View or remove photo 2' });
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Both faces');
  });

  it('does not restore a comment that was sent', async () => {
    const { restartApp, job } = await openComments();
    sendText('When can we collect?');
    await screen.findByText('Imran Shaikh');

    await restartApp(`/jobs/${job.id}/comments`);

    await screen.findByText('Imran Shaikh');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });
});

describe('a queued comment', () => {
  it('can be retried after a refusal', async () => {
    const { api } = await openComments();
    const removeStub = api.stubError(CREATE_ROUTE, 403, 'permission_denied');
    sendText('When can we collect?');
    await screen.findByText('Not sent. Your account is not allowed to do this.');
    removeStub();

    pressButton('Retry');

    expect(await screen.findByText('Imran Shaikh')).toBeVisible();
  });

  it('leaves a way to retry a list that never loaded', async () => {
    const api = createInMemoryApi();
    api.stubError(LIST_ROUTE, 500, 'error');
    api.stubError(CREATE_ROUTE, 400, 'invalid');
    await renderJob('oem', buildCentreJob({ status: 'Processing' }), { path: '/comments', api });
    await screen.findByText('Could not load the comments');
    await screen.findByLabelText('Comment');
    sendText('When can we collect?');
    await screen.findByText(/^Not sent\./);
    const retryButton = await screen.findByRole('button', { name: 'Load again' });
    api.stubResponse(LIST_ROUTE, () => ({ results: [buildComment()], next: null }));

    fireEvent.press(retryButton);

    expect(await screen.findByText('The filters are packed.')).toBeVisible();
  });

  it('cannot be retried once the job is unavailable', async () => {
    const { api, services, job } = await openComments();
    api.stubError(CREATE_ROUTE, 404, 'not_found');
    sendText('When can we collect?');
    await screen.findByText(/^Not sent\./);
    api.jobs.length = 0;

    act(() => services.socketServer.sendEvent({ type: 'job.changed', job_id: job.id }));

    await screen.findByText(/no more comments can be sent/);
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('can be discarded offline, with its photo', async () => {
    const { services } = await openComments();
    act(() => services.network.setOnline(false));
    await takePhotos(1);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    pressButton('Send');
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    pressButton('Discard comment');

    await screen.findByText('No comments yet');
    expect(services.localFiles.listSavedPaths()).toEqual([]);
  });
});
