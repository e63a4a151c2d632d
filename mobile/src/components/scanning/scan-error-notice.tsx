import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services-context';

export type ScanError =
  `${PhotoSource}_denied` | `${PhotoSource}_unavailable` | 'unreadable' | 'no_serial';

interface ScanErrorNoticeProps {
  error: ScanError;
  /** For a sheet that has no other button that tries again. */
  onRetry?: () => void;
}

export function ScanErrorNotice({ error, onRetry }: ScanErrorNoticeProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { linking } = useServices();

  return (
    <Notice
      tone="warning"
      title={t(`errors.${error}.title`)}
      message={t(`errors.${error}.message`)}
      action={
        error.endsWith('_denied')
          ? { label: t('common:actions.openSettings'), onPress: linking.openSettings }
          : onRetry && { label: t('common:actions.retry'), onPress: onRetry }
      }
    />
  );
}
