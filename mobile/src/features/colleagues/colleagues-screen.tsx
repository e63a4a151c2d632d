import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, RefetchWarning } from '@/components/query-placeholder';
import { Button, EmptyState, Notice, Screen, useGoBack } from '@/components/ui';
import { useCurrentOrganisation, useCurrentUser } from '@/hooks/use-current-user';
import { ORGANISATION_QUERY_KEY, useOrganisationUsers } from '@/hooks/use-organisation-users';

import { useInvitations } from './colleague-queries';
import { InvitationsCard } from './invitations-card';
import { InviteSheet } from './invite-sheet';
import { PeopleCard } from './people-card';

export function ColleaguesScreen(): ReactElement {
  const { t } = useTranslation('colleagues');
  const goBack = useGoBack();
  const queryClient = useQueryClient();
  const { is_owner } = useCurrentUser();
  const organisation = useCurrentOrganisation();
  const usersQuery = useOrganisationUsers();
  const invitationsQuery = useInvitations();
  const [isInviting, setIsInviting] = useState(false);
  const isApproved = organisation.status === 'Approved';

  function renderInvitations(userCount: number) {
    const invitations = invitationsQuery.data;
    if (!is_owner) return <Notice message={t('readOnly')} />;
    if (!invitations) return <QueryPlaceholder query={invitationsQuery} />;
    if (invitations.length > 0) return <InvitationsCard invitations={invitations} />;
    if (userCount > 1) return null;
    return <EmptyState icon="people" title={t('alone.title')} message={t('alone.message')} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={organisation.name}
      onBack={goBack}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ORGANISATION_QUERY_KEY })}
      footerHint={isApproved ? undefined : t('invite.needsApproval')}
      footer={
        is_owner && (
          <Button
            label={t('invite.title')}
            icon="addPerson"
            isDisabled={!isApproved}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      {usersQuery.data ? (
        <>
          <RefetchWarning query={usersQuery} />
          <PeopleCard people={usersQuery.data} />
          {renderInvitations(usersQuery.data.length)}
        </>
      ) : (
        <QueryPlaceholder query={usersQuery} />
      )}
      <InviteSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}
