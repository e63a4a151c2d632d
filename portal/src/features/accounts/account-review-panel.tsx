import { Button, Group } from '@mantine/core';
import {
  approveOrganisation,
  getStateName,
  rejectOrganisation,
  revokeOrganisationApproval,
  type OrganisationReview,
} from '@sootline/api-client';
import { useState, type ReactNode } from 'react';

import { DecisionButtons } from '@/components/decision-buttons';
import { ReviewPanel } from '@/components/review-panel';
import { Details, TextLink } from '@/components/ui/details';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { ReasonDialog } from '@/components/ui/reason-dialog';
import { formatTimestamp } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import { AccountStatusChip } from './account-status-chip';
import { getGstinFlags } from './gstin-flags';
import { OrganisationInvitations } from './organisation-invitations';
import { OrganisationUsers } from './organisation-users';

interface OrganisationProps {
  organisation: OrganisationReview;
}

export function AccountReviewPanel({ organisation }: OrganisationProps): ReactNode {
  const { id, name, gstin, state_code: stateCode, status } = organisation;

  function renderFooter() {
    if (status === 'Pending') return <AccountDecision organisation={organisation} />;
    return status === 'Approved' && <RevokeButton organisation={organisation} />;
  }

  return (
    <ReviewPanel
      title={name}
      caption={`Registered ${formatTimestamp(organisation.created_at)}`}
      status={<AccountStatusChip status={status} />}
      footer={renderFooter()}
    >
      {status === 'Rejected' && (
        <Notice tone="neutral" title="Reason given to the company">
          {organisation.reject_reason}
        </Notice>
      )}
      <Figure value={gstin} label={`GSTIN · ${getStateName(stateCode)} (${stateCode})`} />
      {getGstinFlags(organisation).map(({ tone, title, description }) => (
        <Notice key={title} tone={tone} title={title}>
          {status === 'Pending' && description}
        </Notice>
      ))}
      <Details items={{ 'Billing address': organisation.address }} />
      <OrganisationUsers organisation={organisation} />
      {status === 'Approved' && <OrganisationInvitations organisationId={id} />}
      <Group fz="sm" fw={500}>
        <TextLink to={`/jobs?organisation_id=${id}`}>See its jobs</TextLink>
        <TextLink to={`/audit-log?subject_id=${id}`}>See its changes</TextLink>
      </Group>
    </ReviewPanel>
  );
}

function AccountDecision({ organisation }: OrganisationProps) {
  const client = useApiClient();
  const { id, name, gstin } = organisation;
  return (
    <DecisionButtons
      subject={name}
      version={gstin}
      changeMessage="The company has just changed its GSTIN"
      rejectLabel="Reject account"
      reasonHint="The company reads this in the app, and can correct its details and resubmit."
      isApprovalBlocked={organisation.is_gstin_taken}
      approve={() => approveOrganisation(client, id, { gstin })}
      reject={(reason) => rejectOrganisation(client, id, { reason })}
    />
  );
}

function RevokeButton({ organisation: { id, name } }: OrganisationProps) {
  const client = useApiClient();
  const [isRevoking, setIsRevoking] = useState(false);
  return (
    <>
      <Button variant="default" c="danger" fullWidth onClick={() => setIsRevoking(true)}>
        Revoke approval
      </Button>
      {isRevoking && (
        <ReasonDialog
          title={`Revoke the approval of ${name}?`}
          effect="It will not be able to submit jobs, and its GSTIN becomes free for another account. Its open jobs carry on."
          submitLabel="Revoke"
          hint="The company reads this in the app and by e-mail."
          successMessage={`Approval of ${name} revoked`}
          send={(reason) => revokeOrganisationApproval(client, id, { reason })}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
