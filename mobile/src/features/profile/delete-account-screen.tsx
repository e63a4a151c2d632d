import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/query-placeholder';
import { EmptyState, Screen, useGoBack } from '@/components/ui';
import { useCurrentOrganisation, useCurrentUser } from '@/hooks/use-current-user';
import { useOrganisationUsers } from '@/hooks/use-organisation-users';

import { DeleteAccountForm } from './delete-account-form';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const router = useRouter();
  const goBack = useGoBack();
  const { is_owner } = useCurrentUser();
  const organisation = useCurrentOrganisation();
  const usersQuery = useOrganisationUsers();

  if (!is_owner || usersQuery.data?.length === 1) return <DeleteAccountForm />;
  return (
    <Screen title={t('title')} onBack={goBack}>
      {usersQuery.data ? (
        <EmptyState
          icon="people"
          title={t('handOver.title')}
          message={t('handOver.message', { company: organisation.name })}
          action={{ label: t('handOver.action'), onPress: () => router.push('/colleagues') }}
        />
      ) : (
        <QueryPlaceholder query={usersQuery} />
      )}
    </Screen>
  );
}
