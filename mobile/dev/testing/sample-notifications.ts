import type { Me, Notification, NotificationParameters } from '@sootline/api-client';
import { randomUUID } from 'node:crypto';

import type { PushMessage } from '@/notifications/push-adapter';

export function buildNotification(
  overrides: Partial<Notification> = {},
  parameters: Partial<NotificationParameters> = {},
): Notification {
  return {
    id: randomUUID(),
    kind: 'job_processing',
    job_id: randomUUID(),
    created_at: new Date().toISOString(),
    read_at: null,
    parameters: {
      ticket_number: 'DPF-2027-000131',
      vehicle_registration: 'MH 14 HG 0937',
      organisation_name: 'Deccan Motors Pvt Ltd',
      centre_name: 'Chakan Service Centre',
      reason: '',
      former_centre_name: '',
      failed_serials: '',
      author_name: '',
      comment_text: '',
      promised_date: '',
      ...parameters,
    },
    ...overrides,
  };
}

export function buildPushMessage(recipient: Me, overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    notification_id: randomUUID(),
    recipient_id: recipient.id,
    kind: 'job_processing',
    job_id: null,
    ...overrides,
  };
}
