import { formatPhone, removeColleague, transferOwnership } from '@sootline/api-client';
import type { OrganisationUser } from '@sootline/api-client';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useStoreUser } from '@/hooks/use-user-query';
import { joinDetails } from '@/lib/format';

import { ConfirmedActionButton } from './confirmed-action-button';
import { RowActions } from './row-actions';

function OwnerActions({ colleague }: { colleague: OrganisationUser }): ReactElement {
  const user = useCurrentUser();
  const storeUser = useStoreUser();

  return (
    <RowActions>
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
    </RowActions>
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
          <ListRow
            icon={person.is_owner ? 'owner' : 'profile'}
            title={person.id === user.id ? t('you', { name: person.name }) : person.name}
            subtitle={`${joinDetails(person.is_owner && t('owner'), formatPhone(person.phone))}\n${person.email}`}
          />
          {user.is_owner && person.id !== user.id && <OwnerActions colleague={person} />}
        </Fragment>
      ))}
    </Card>
  );
}
