import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useServices } from '@/services/services-context';

export function PushDeniedNotice(): ReactElement {
  const { t } = useTranslation(['updates', 'common']);
  const { linking } = useServices();

  return (
    <Notice
      tone="warning"
      icon="notificationsOff"
      title={t('denied.title')}
      message={t('denied.message')}
      action={{ label: t('common:actions.openSettings'), onPress: () => linking.openSettings() }}
    />
  );
}
