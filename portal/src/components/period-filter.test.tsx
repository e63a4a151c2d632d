import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { renderWithProviders } from '@/testing/render';

import { PeriodFilter } from './period-filter';

it("shows a typed date with its month's name", async () => {
  renderWithProviders(<PeriodFilter label="Period" period={undefined} onChange={vi.fn()} />);
  await userEvent.selectOptions(screen.getByLabelText('Period'), 'Choose dates…');

  fireEvent.change(screen.getByLabelText('First day'), { target: { value: '2026-02-01' } });

  expect(screen.getByText('1 Feb 2026')).toBeDefined();
});
