import type { JobStatus, MissingRequirement } from '@sootline/api-client';

import { buildJobDetail, buildJobFilter } from '@/dev/in-memory-api';

import { describeMissingRequirements } from './delivery-requirements';

const MISSING_REPORT: MissingRequirement = {
  code: 'missing_report',
  filter_id: null,
  serial: null,
};

function buildJob(
  serials: string[],
  otherRequirements: MissingRequirement[] = [],
  nextStatus: JobStatus = 'Delivery',
) {
  const filters = serials.map((serial) => buildJobFilter({ serial }));
  const filterRequirements = filters.flatMap(({ id, serial }): MissingRequirement[] => [
    { code: 'missing_qc_values', filter_id: id, serial },
    { code: 'missing_after_image', filter_id: id, serial },
  ]);
  return buildJobDetail({
    filters,
    next_status: nextStatus,
    missing_requirements: [...filterRequirements, ...otherRequirements],
  });
}

it.each([
  [['F-01'], [], 'Filter F-01 still needs QC.'],
  [['F-01', 'F-02'], [], 'Filters F-01, F-02 still need QC.'],
  [['F-01'], [MISSING_REPORT], 'Filter F-01 and the report are still needed.'],
  [
    ['F-01', 'F-02', 'F-03', 'F-04', 'F-05'],
    [],
    'Filters F-01, F-02, F-03 and 2 more still need QC.',
  ],
  [[], [MISSING_REPORT], 'The report is still needed.'],
  [[], [], undefined],
])('describes serials %j with requirements %j', (serials, otherRequirements, expectedReason) => {
  expect(describeMissingRequirements(buildJob(serials, otherRequirements))).toBe(expectedReason);
});

it('does not block a stage before Delivery', () => {
  expect(
    describeMissingRequirements(buildJob(['F-01'], [MISSING_REPORT], 'QualityCheck')),
  ).toBeUndefined();
});
