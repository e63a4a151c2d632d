import type { OrganisationStatus } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { formatAccountStatus } from '@/lib/labels';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<OrganisationStatus, Tone> = {
  Pending: 'neutral',
  Approved: 'success',
  Rejected: 'danger',
};

export function AccountStatusChip({ status }: { status: OrganisationStatus }): ReactNode {
  return <Chip tone={STATUS_TONES[status]}>{formatAccountStatus(status)}</Chip>;
}
