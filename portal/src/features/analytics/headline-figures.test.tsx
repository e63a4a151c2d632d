import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';

import { renderWithProviders } from '@/testing/render';

import { HeadlineFigures } from './headline-figures';

const NO_DELIVERIES = {
  delivered_job_count: 0,
  turnaround_days: null,
  dispute_count: 0,
  filter_count: 0,
  passed_count: 0,
  pass_rate_percent: null,
  first_round_pass_rate_percent: null,
  back_pressure_reduction_percent: null,
};

function getPassRateText(overrides: object) {
  const totals = { ...NO_DELIVERIES, ...overrides };
  renderWithProviders(
    <HeadlineFigures analytics={{ job_count: 3, current_month_job_count: 3, totals }} />,
  );
  return screen.getByRole('group', { name: 'QC pass rate' }).textContent;
}

it('does not show a missing pass rate as 0%', () => {
  expect(getPassRateText({})).toBe('QC pass rate—no job delivered yet');
});

it('shows 0% when every filter failed', () => {
  const failures = { delivered_job_count: 1, filter_count: 2, pass_rate_percent: 0 };

  expect(getPassRateText(failures)).toContain('0%0 of 2 filters');
});
