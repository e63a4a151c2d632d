import { withdrawInvitation } from '@sootline/api-client';
import type { Invitation } from '@sootline/api-client';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, showToast, Text } from '@/components/ui';
import { useCurrentOrganisation } from '@/hooks/use-current-user';
import { formatDate } from '@/lib/format';
import { getErrorMessage } from '@/localization';

import { useInvite } from './colleague-queries';
import { ConfirmedActionButton } from './confirmed-action-button';
import { MemberRow } from './member-row';

function InvitationActions({
  invitation: { id, email },
}: {
  invitation: Invitation;
}): ReactElement {
  const { t } = useTranslation('colleagues', { keyPrefix: 'invitations' });
  const invite = useInvite();
  const { status } = useCurrentOrganisation();

  return (
    <>
      <Button
        label={t('resend')}
        accessibilityLabel={t('resendLabel', { name: email })}
        variant="text"
        isBusy={invite.isPending}
        isDisabled={status !== 'Approved'}
        onPress={() =>
          invite.mutate(email, { onError: (error) => showToast(getErrorMessage(error), 'error') })
        }
      />
      <ConfirmedActionButton
        action="withdraw"
        name={email}
        sendWrite={(client, organisationId) => withdrawInvitation(client, organisationId, id)}
      />
    </>
  );
}

export function InvitationsCard({ invitations }: { invitations: Invitation[] }): ReactElement {
  const { t } = useTranslation('colleagues', { keyPrefix: 'invitations' });

  return (
    <Card title={t('title')} accessory={String(invitations.length)}>
      {invitations.map((invitation, index) => (
        <Fragment key={invitation.id}>
          {index > 0 && <Divider />}
          <MemberRow
            title={invitation.email}
            actions={<InvitationActions invitation={invitation} />}
          >
            <Text variant="caption" color={invitation.is_expired ? 'danger' : 'textSecondary'}>
              {t(invitation.is_expired ? 'expired' : 'expires', {
                date: formatDate(invitation.expires_at),
              })}
            </Text>
          </MemberRow>
        </Fragment>
      ))}
    </Card>
  );
}
