import { buildNotification } from '@/dev/testing/sample-notifications';
import { updates } from '@/localization/locales/en/updates';

import { getNotificationContent } from './notification-content';

it.each(Object.keys(updates.kinds))('fills every placeholder of %s', (kind) => {
  const parameters = { author_name: 'Ravi', failed_serials: 'A1', promised_date: '2027-01-14' };

  const { message } = getNotificationContent(buildNotification({ kind }, parameters));

  expect(message).toMatch(/^[A-Z][^{}]+[^ ]\.$/);
});

it('shows a promised date as that calendar day', () => {
  const notification = buildNotification(
    { kind: 'job_promised_date_changed' },
    { promised_date: '2020-01-14' },
  );

  expect(getNotificationContent(notification).message).toBe(
    'Now expected back by 14\u00a0Jan\u00a02020.',
  );
});

it('says that a comment without text is a photo', () => {
  const notification = buildNotification({ kind: 'job_commented' }, { author_name: 'Ravi & Co' });

  expect(getNotificationContent(notification).message).toBe('Ravi & Co sent a photo.');
});

it('has wording for a kind that a later server adds', () => {
  const { message } = getNotificationContent(buildNotification({ kind: 'job_insured' }));

  expect(message).toBe(updates.unknownKind);
});
