import { formatPhone, removeColleague, transferOwnership } from '@sootline/api-client';
import type { OrganisationUser } from '@sootline/api-client';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Divider, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useStoreUser } from '@/hooks/use-user-query';

import { ConfirmedActionButton } from './confirmed-action-button';
import { MemberRow } from './member-row';

function OwnerActions({ colleague }: { colleague: OrganisationUser }): ReactElement {
  const user = useCurrentUser();
  const storeUser = useStoreUser();

  return (
    <>
      <ConfirmedActionButton
        action="transfer"
        name={colleague.name}
        sendWrite={async (client, organisationId) => {
          await transferOwnership(client, organisationId, { user_id: colleague.id });
          await storeUser({ ...user, is_owner: false });
        }}
      />
      <ConfirmedActionButton
        action="remove"
        name={colleague.name}
        sendWrite={(client, organisationId) =>
          removeColleague(client, organisationId, colleague.id)
        }
      />
    </>
  );
}

export function PeopleCard({ people }: { people: OrganisationUser[] }): ReactElement {
  const { t } = useTranslation('colleagues');
  const user = useCurrentUser();

  return (
    <Card title={t('people')} accessory={String(people.length)}>
      {people.map((person, index) => (
        <Fragment key={person.id}>
          {index > 0 && <Divider />}
          <MemberRow
            name={person.name}
            title={person.id === user.id ? t('you', { name: person.name }) : person.name}
            badge={person.is_owner && <Chip tone="info" label={t('owner')} />}
            actions={user.is_owner && person.id !== user.id && <OwnerActions colleague={person} />}
          >
            <Text variant="caption" color="textSecondary" selectable>
              {`${formatPhone(person.phone)}\n${person.email}`}
            </Text>
          </MemberRow>
        </Fragment>
      ))}
    </Card>
  );
}
