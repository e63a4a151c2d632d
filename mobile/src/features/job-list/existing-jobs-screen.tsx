import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';

import { OrganisationJobs } from './organisation-jobs';

/** The jobs of an organisation that awaits approval: they carry on, but it cannot add one. */
export function ExistingJobsScreen(): ReactElement {
  const { t } = useTranslation('job-list');
  const goBack = useGoBack();
  const { organisation } = useCurrentUser();

  return (
    <Screen
      title={t('jobs.title')}
      subtitle={organisation?.name}
      onBack={goBack}
      isScrollable={false}
    >
      <OrganisationJobs />
    </Screen>
  );
}
