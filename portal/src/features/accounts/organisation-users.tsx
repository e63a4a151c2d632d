import { Button, Group, Skeleton, Stack, Title } from '@mantine/core';
import { listOrganisationUsers, transferOwnership } from '@sootline/api-client';
import type { OrganisationReview, OrganisationUser } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { CaptionedText } from '@/components/ui/captioned-text';
import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmailLink, PhoneLink } from '@/components/ui/details';
import { QueryContent } from '@/components/ui/query-content';
import { showSuccessToast } from '@/components/ui/toast';
import { useApiClient } from '@/stores/api-context';

import { InviteButton } from './invite-button';

export function OrganisationUsers({
  organisation,
}: {
  organisation: OrganisationReview;
}): ReactNode {
  const client = useApiClient();
  const [nextOwner, setNextOwner] = useState<OrganisationUser>();
  const query = useQuery({
    queryKey: ['organisations', organisation.id, 'users'],
    queryFn: () => listOrganisationUsers(client, organisation.id),
  });

  function renderStatus(user: OrganisationUser) {
    if (!user.is_active) return <Chip tone="neutral">Removed</Chip>;
    if (user.is_owner) return <Chip tone="success">Owner</Chip>;
    return (
      <Button
        variant="default"
        size="xs"
        flex="none"
        aria-label={`Make owner: ${user.name}`}
        onClick={() => setNextOwner(user)}
      >
        Make owner
      </Button>
    );
  }

  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <Title order={3}>People</Title>
        {organisation.status === 'Approved' && <InviteButton organisation={organisation} />}
      </Group>
      <QueryContent isInline query={query} subject="the people" skeleton={<Skeleton h={56} />}>
        {({ results: users }) =>
          users.map((user) => (
            <Group key={user.id} justify="space-between" wrap="nowrap" gap="sm">
              <CaptionedText
                caption={
                  <>
                    <EmailLink email={user.email} />
                    <br />
                    {user.phone && <PhoneLink phone={user.phone} />}
                  </>
                }
              >
                {user.name}
              </CaptionedText>
              {renderStatus(user)}
            </Group>
          ))
        }
      </QueryContent>
      {nextOwner && (
        <ConfirmDialog
          title={`Make ${nextOwner.name} the owner?`}
          confirmLabel="Make owner"
          onSuccess={({ name }) => {
            showSuccessToast(`${name} is now the owner`);
            setNextOwner(undefined);
          }}
          send={() => transferOwnership(client, organisation.id, { user_id: nextOwner.id })}
          onClose={() => setNextOwner(undefined)}
        >
          They will be able to change the name and GSTIN of {organisation.name}, and to invite and
          remove colleagues.{' '}
          {organisation.owner && `${organisation.owner.name} stays on as a colleague.`}
        </ConfirmDialog>
      )}
    </Stack>
  );
}
