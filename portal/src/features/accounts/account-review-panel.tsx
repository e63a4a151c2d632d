import { Anchor, DataList } from '@mantine/core';
import {
  approveOrganisation,
  getStateName,
  rejectOrganisation,
  type OrganisationReview,
} from '@sootline/api-client';
import type { ReactNode } from 'react';

import { DecisionButtons } from '@/components/decision-buttons';
import { ReviewPanel } from '@/components/review-panel';
import { Chip } from '@/components/ui/chip';
import { Figure } from '@/components/ui/figure';
import { Notice } from '@/components/ui/notice';
import { formatPhone, formatTimestamp } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import { getGstinFlags } from './gstin-flags';

export function AccountReviewPanel({
  organisation,
}: {
  organisation: OrganisationReview;
}): ReactNode {
  const client = useApiClient();
  const { id, name, gstin, state_code: stateCode, owner } = organisation;

  return (
    <ReviewPanel
      title={name}
      caption={`Registered ${formatTimestamp(organisation.created_at)}`}
      status={<Chip tone="neutral">Pending</Chip>}
      footer={
        <DecisionButtons
          subject={name}
          rejectLabel="Reject account"
          reasonHint="The company reads this in the app, and can correct its details and resubmit."
          isApprovalBlocked={organisation.is_gstin_taken}
          approve={() => approveOrganisation(client, id, { gstin })}
          reject={(reason) => rejectOrganisation(client, id, { reason })}
        />
      }
    >
      <Figure value={gstin} label={`GSTIN · ${getStateName(stateCode)} (${stateCode})`} />
      <DataList withDivider labelWidth={110}>
        <Detail label="Billing address">{organisation.address}</Detail>
        {owner && (
          <>
            <Detail label="Contact">{owner.name}</Detail>
            <Detail label="E-mail">
              <Anchor
                inherit
                href={`mailto:${encodeURIComponent(owner.email).replace('%40', '@')}`}
              >
                {owner.email}
              </Anchor>
            </Detail>
            <Detail label="Phone">
              <Anchor inherit href={`tel:${owner.phone}`}>
                {formatPhone(owner.phone)}
              </Anchor>
            </Detail>
          </>
        )}
      </DataList>
      {getGstinFlags(organisation).map(({ tone, title, description }) => (
        <Notice key={title} tone={tone} title={title}>
          {description}
        </Notice>
      ))}
    </ReviewPanel>
  );
}

function Detail({ label, children }: { label: string; children: ReactNode }) {
  return (
    <DataList.Item>
      <DataList.ItemLabel>{label}</DataList.ItemLabel>
      <DataList.ItemValue fw={500}>{children}</DataList.ItemValue>
    </DataList.Item>
  );
}
