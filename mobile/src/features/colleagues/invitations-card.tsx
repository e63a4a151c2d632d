import { withdrawInvitation } from '@sootline/api-client';
import type { Invitation } from '@sootline/api-client';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, ListRow, showToast } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { getErrorMessage } from '@/localization';

import { useInvite } from './colleague-queries';
import { ConfirmedActionButton } from './confirmed-action-button';
import { RowActions } from './row-actions';

function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation('colleagues', { keyPrefix: 'invitations' });
  const invite = useInvite();
  const { id, email, expires_at, is_expired } = invitation;

  return (
    <>
      <ListRow
        icon="mail"
        title={email}
        subtitle={t(is_expired ? 'expired' : 'expires', { date: formatDate(expires_at) })}
        subtitleColor={is_expired ? 'danger' : 'textSecondary'}
      />
      <RowActions>
        <Button
          label={t('resend')}
          accessibilityLabel={t('resendLabel', { name: email })}
          variant="text"
          isBusy={invite.isPending}
          onPress={() =>
            invite.mutate(email, { onError: (error) => showToast(getErrorMessage(error), 'error') })
          }
        />
        <ConfirmedActionButton
          action="withdraw"
          name={email}
          sendWrite={(client, organisationId) => withdrawInvitation(client, organisationId, id)}
        />
      </RowActions>
    </>
  );
}

export function InvitationsCard({ invitations }: { invitations: Invitation[] }): ReactElement {
  const { t } = useTranslation('colleagues');

  return (
    <Card title={t('invitations.title')} accessory={String(invitations.length)}>
      {invitations.map((invitation, index) => (
        <Fragment key={invitation.id}>
          {index > 0 && <Divider />}
          <InvitationRow invitation={invitation} />
        </Fragment>
      ))}
    </Card>
  );
}
