import type { Notification, NotificationKind } from '@sootline/api-client';
import { parseISO } from 'date-fns/parseISO';

import type { IconName } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { i18n } from '@/localization';
import type { Tone } from '@/theme';

interface NotificationStyle {
  icon: IconName;
  tone: Tone;
}

interface NotificationContent extends NotificationStyle {
  title: string;
  message: string;
  /** What a person wrote: a reason or a comment. Empty when there is none. */
  quote: string;
}

const STYLES_BY_KIND: Record<NotificationKind, NotificationStyle> = {
  job_approved: { icon: 'checkCircle', tone: 'warning' },
  job_rejected: { icon: 'rejected', tone: 'danger' },
  job_resubmitted: { icon: 'send', tone: 'info' },
  job_centre_selected: { icon: 'inbox', tone: 'warning' },
  job_transferred: { icon: 'transfer', tone: 'info' },
  job_returned: { icon: 'rework', tone: 'warning' },
  job_accepted: { icon: 'centre', tone: 'info' },
  job_logistics: { icon: 'truck', tone: 'info' },
  job_processing: { icon: 'filter', tone: 'info' },
  job_quality_check: { icon: 'odometer', tone: 'info' },
  job_rework: { icon: 'rework', tone: 'info' },
  job_delivery: { icon: 'truck', tone: 'info' },
  job_delivery_with_failure: { icon: 'warning', tone: 'danger' },
  job_delivered: { icon: 'checkCircle', tone: 'success' },
  job_disputed: { icon: 'error', tone: 'danger' },
  job_dispute_declined: { icon: 'rejected', tone: 'warning' },
  job_closed: { icon: 'check', tone: 'success' },
  job_cancelled: { icon: 'rejected', tone: 'neutral' },
  job_commented: { icon: 'message', tone: 'info' },
  job_promised_date_changed: { icon: 'calendar', tone: 'warning' },
  approval_reminder: { icon: 'clock', tone: 'warning' },
  acceptance_reminder: { icon: 'clock', tone: 'warning' },
  overdue_reminder: { icon: 'clock', tone: 'danger' },
  closure_reminder: { icon: 'clock', tone: 'warning' },
  organisation_approved: { icon: 'company', tone: 'success' },
  organisation_rejected: { icon: 'company', tone: 'danger' },
};

export function getNotificationContent({ kind, parameters }: Notification): NotificationContent {
  const title = parameters.vehicle_registration || parameters.organisation_name;
  const quote = parameters.comment_text || parameters.reason;

  // A newer server can send a kind that this build does not know.
  if (!(kind in STYLES_BY_KIND)) {
    return { icon: 'info', tone: 'neutral', title, message: i18n.t('updates:unknownKind'), quote };
  }
  const isPhotoComment = kind === 'job_commented' && quote === '';
  const message = i18n.t(isPhotoComment ? 'updates:photoComment' : `updates:kinds.${kind}`, {
    ...parameters,
    promised_date:
      parameters.promised_date && formatDate(parseISO(parameters.promised_date).toISOString()),
  });
  return { ...STYLES_BY_KIND[kind], title, message, quote };
}
