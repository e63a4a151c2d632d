import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';

import { OrganisationJobs } from './organisation-jobs';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation('job-list');
  const router = useRouter();
  const { organisation } = useCurrentUser();

  return (
    <Screen
      title={t('jobs.title')}
      subtitle={organisation?.name}
      hasLargeTitle
      isTab
      isScrollable={false}
    >
      <OrganisationJobs onNewJob={() => router.push('/jobs/new')} />
    </Screen>
  );
}
