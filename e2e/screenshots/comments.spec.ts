import { createComment, transferJob, uploadJobImage } from '@sootline/api-client';
import {
  createJobScenario,
  createStaffedCentre,
  getDemoAccount,
  readFixture,
} from '@sootline/test-support';
import type { Account, FixtureName } from '@sootline/test-support';
import { randomUUID } from 'node:crypto';

import { addPhotos, fillFields, pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { saveScreenshot } from '../support/screenshots';
import { captureLoadingState, captureWhenShown } from './capture';
import { denyCamera } from './deny-camera';

const COMMENTS_URL = /\/api\/jobs\/.*\/comments/;

async function addComment(author: Account, jobId: string, text: string, names: FixtureName[] = []) {
  const images = await Promise.all(
    names.map((name) =>
      uploadJobImage(author.client, jobId, {
        id: randomUUID(),
        kind: 'comment',
        file: readFixture(name),
      }),
    ),
  );
  const image_ids = images.map(({ id }) => id);
  await createComment(author.client, jobId, { id: randomUUID(), text, image_ids });
}

test('a conversation that arrives live, then offline', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('Processing');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/comments` });
  await captureWhenShown(page, 'No comments yet', 'comments-empty');

  await addComment(oem, job.id, 'The truck is needed on Friday. Can both filters be back by then?');
  await addComment(technician, job.id, 'One has heavy ash, so it needs the kiln overnight.', [
    'filter-before.jpg',
    'filter-before-2.jpg',
  ]);
  await addComment(technician, job.id, 'We will send both on Thursday evening.');
  await addComment(await getDemoAccount('admin'), job.id, 'The return pickup is booked.');
  await captureWhenShown(page, 'The return pickup is booked.', 'comments');

  await goOffline(page);
  await addPhotos(page, ['filter-after.jpg']);
  await fillFields(page, {
    Comment: 'Thank you. Please use gate 2, and call the site office before you arrive.',
  });
  await expect(page.getByRole('button', { name: 'Send' })).toBeEnabled();
  await saveScreenshot(page, 'app/comments-composing');
  await pressButton(page, 'View or remove photo 1');
  await saveScreenshot(page, 'app/comments-photo');
  await pressButton(page, 'Done');
  await pressButton(page, 'Send');
  await saveScreenshot(page, 'app/comments-queued');
  await pressButton(page, 'Discard');
  await saveScreenshot(page, 'app/comments-discard');
});

test('unsent and refused', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('CentreSelected');
  await addComment(oem, job.id, 'This is how it came off.', ['filter-before.jpg']);
  const page = await openApp({ account: technician, path: `/jobs/${job.id}/comments` });
  await expect(page.getByText('This is how it came off.')).toBeVisible();
  await failRequests(page, COMMENTS_URL);
  await fillFields(page, { Comment: 'Was the engine burning oil?' });
  await pressButton(page, 'Send');
  await expect(page.getByText(/^Not sent yet/)).toBeVisible();
  await fillFields(page, { Comment: 'A long comment. '.repeat(130) });
  await saveScreenshot(page, 'app/comments-unsent');

  await transferJob(technician.client, job.id, {
    from_status: job.status,
    centre_id: (await createStaffedCentre()).centre.id,
    reason: 'The kiln is out of order.',
  });
  await page.unroute(COMMENTS_URL);
  await expect(page.getByText(/^Not sent\. /)).toBeVisible({ timeout: 20_000 });
  await saveScreenshot(page, 'app/comments-refused');
});

test('loading, failed and offline', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Submitted');
  const page = await openApp({
    account: oem,
    path: `/jobs/${job.id}/comments`,
    prepare: (page) => stallRequests(page, COMMENTS_URL),
  });
  await expect(page.getByRole('button', { name: 'Send' })).toBeVisible();
  await captureLoadingState(page, 'comments-loading');

  await failRequests(page, COMMENTS_URL);
  await page.reload();
  await captureWhenShown(page, 'Could not load the comments', 'comments-failed');

  await goOffline(page);
  await captureWhenShown(page, 'is not on your phone', 'comments-offline-unopened');
});

test('unread, read, and then not refreshed', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('Delivered');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}` });
  await addComment(technician, job.id, 'Fit new gaskets with both filters.');
  await addComment(technician, job.id, 'Then run a forced regeneration.');
  await captureWhenShown(page, '2 new', 'job-detail-unread-comments');

  await pressButton(page, 'Comments, 2 unread');
  await expect(page.getByText('Then run a forced regeneration.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Comments, 2', exact: true })).toBeVisible();
  await saveScreenshot(page, 'app/job-detail-read-comments');

  await failRequests(page, COMMENTS_URL);
  await pressButton(page, 'Comments, 2');
  await captureWhenShown(page, 'New comments may be missing', 'comments-refresh-failed');
});

test('unread on the cards of Jobs and the Queue', async ({ openApp }) => {
  const { oem, technician, job } = await createJobScenario('CentreSelected');
  await addComment(technician, job.id, 'Can the filters be collected tomorrow?');
  await addComment(technician, job.id, 'Our van is near you at 11.');
  await addComment(oem, job.id, 'Yes. Please use gate 2.');

  const jobsPage = await openApp({ account: oem });
  await captureWhenShown(jobsPage, '2 new comments', 'jobs-unread-comments');

  const queuePage = await openApp({ account: technician });
  await captureWhenShown(queuePage, '1 new comment', 'queue-unread-comments');

  await jobsPage.evaluate(() => localStorage.setItem('language', 'hi'));
  await jobsPage.reload();
  await captureWhenShown(jobsPage, '2 नए कमेंट', 'hindi-jobs-unread-comments');
});

test('camera denied', async ({ openApp }) => {
  const { oem, job } = await createJobScenario('Submitted');
  const page = await openApp({ account: oem, path: `/jobs/${job.id}/comments` });
  await denyCamera(page);
  await saveScreenshot(page, 'app/comments-camera-denied');
});
