import { expect, it } from 'vitest';

import { getGstinFlags } from './gstin-flags';

const UNFLAGGED = {
  is_gstin_taken: false,
  has_duplicate_gstin: false,
  has_valid_gstin_checksum: true,
};

it.each([
  [{}, []],
  [{ has_valid_gstin_checksum: false }, ['Possible typo']],
  [{ has_duplicate_gstin: true }, ['Duplicate']],
  [{ has_duplicate_gstin: true, is_gstin_taken: true }, ['In use']],
  [{ has_duplicate_gstin: true, has_valid_gstin_checksum: false }, ['Duplicate', 'Possible typo']],
])('flags %o as %o', (fields, expectedLabels) => {
  const flags = getGstinFlags({ ...UNFLAGGED, ...fields });

  expect(flags.map((flag) => flag.label)).toEqual(expectedLabels);
});
