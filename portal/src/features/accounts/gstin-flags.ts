import type { OrganisationReview } from '@sootline/api-client';

import type { Tone } from '@/theme/tokens';

interface GstinFlag {
  tone: Tone;
  label: string;
  title: string;
  description: string;
}

const TAKEN_FLAG: GstinFlag = {
  tone: 'danger',
  label: 'In use',
  title: 'An approved company already has this GSTIN',
  description: 'It cannot be approved twice. Reject this account, and say why.',
};

const DUPLICATE_FLAG: GstinFlag = {
  tone: 'warning',
  label: 'Duplicate',
  title: 'Another waiting account has the same GSTIN',
  description: 'Only one of them can be approved. Confirm which is the real company.',
};

const CHECKSUM_FLAG: GstinFlag = {
  tone: 'warning',
  label: 'Possible typo',
  title: 'This GSTIN may have a typo',
  description: 'Its last character does not match the rest. Check it with the company.',
};

/** Return the warnings about an organisation's GSTIN, most serious first. */
export function getGstinFlags(
  organisation: Pick<
    OrganisationReview,
    'is_gstin_taken' | 'has_duplicate_gstin' | 'has_valid_gstin_checksum'
  >,
): GstinFlag[] {
  const flags: GstinFlag[] = [];
  if (organisation.is_gstin_taken) flags.push(TAKEN_FLAG);
  else if (organisation.has_duplicate_gstin) flags.push(DUPLICATE_FLAG);
  if (!organisation.has_valid_gstin_checksum) flags.push(CHECKSUM_FLAG);
  return flags;
}
