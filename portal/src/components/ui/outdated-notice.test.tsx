import { useQuery } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { createApiError, renderWithProviders } from '@/testing/render';

import { OutdatedNotice } from './outdated-notice';

function CentreName({ queryFn }: { queryFn: () => Promise<string> }) {
  const initialDataUpdatedAt = Date.parse('2025-01-08T04:32:00Z');
  return useQuery({ queryKey: ['centre'], queryFn, initialData: 'Chakan', initialDataUpdatedAt })
    .data;
}

/** Render a query whose first refresh fails, and whose second succeeds. */
function renderOutdatedPage() {
  const queryFn = vi
    .fn()
    .mockRejectedValueOnce(createApiError(400, 'invalid'))
    .mockResolvedValue('Hosur');
  renderWithProviders(
    <>
      <OutdatedNotice />
      <CentreName queryFn={queryFn} />
    </>,
  );
}

it('says when the data last loaded', async () => {
  renderOutdatedPage();

  expect(await screen.findByText(/Last updated 8 Jan 2025, 10:02\sam$/)).toBeDefined();
});

it('goes away after a successful Retry', async () => {
  renderOutdatedPage();

  await userEvent.click(await screen.findByText('Retry'));

  await waitFor(() => expect(screen.queryByRole('note')).toBeNull());
});
