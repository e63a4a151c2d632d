import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

/** For a job outside the user's scope. Its action skips the job's other open screens. */
export function JobUnavailableState(): ReactNode {
  const { t } = useTranslation('job', { keyPrefix: 'unavailable' });
  const router = useRouter();

  return (
    <EmptyState
      icon="search"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), variant: 'secondary', onPress: () => router.dismissTo('/') }}
    />
  );
}
