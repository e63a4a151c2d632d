import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';

import { renderWithProviders } from '@/testing/render';

import { CentreStatus } from './centre-status';

const CENTRE = {
  id: '1',
  name: 'Chakan Service Centre',
  is_active: true,
  is_accepting_jobs: true,
  has_active_staff: true,
  capacity_status: 'has_space',
} as const;

it.each([
  [{}, 'Has space'],
  [{ capacity_status: 'busy' }, 'Busy'],
  [{ has_active_staff: false }, 'No staff'],
  [{ has_active_staff: false, capacity_status: 'busy' }, 'No staff'],
  [{ has_active_staff: false, is_accepting_jobs: false }, 'Not accepting'],
  [{ has_active_staff: false, is_active: false }, 'Deactivated'],
] as const)('shows %o as %s', (overrides, expected) => {
  renderWithProviders(<CentreStatus centre={{ ...CENTRE, ...overrides }} />);

  expect(screen.getByText(expected)).toBeDefined();
});
