import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { createApiError, renderWithProviders } from '@/testing/render';

import { DecisionButtons } from './decision-buttons';

function renderButtons(approve: () => Promise<unknown>) {
  renderWithProviders(
    <DecisionButtons
      subject="DPF-2027-000144"
      rejectLabel="Reject job"
      reasonHint=""
      approve={approve}
      reject={vi.fn()}
    />,
  );
}

it('ignores the second click of a double click that began on another item', async () => {
  const approve = vi.fn();
  renderButtons(approve);

  fireEvent.click(screen.getByText('Approve'), { detail: 2 });
  await userEvent.tab();

  expect(approve).not.toHaveBeenCalled();
});

it('explains why an approval was refused', async () => {
  renderButtons(vi.fn().mockRejectedValue(createApiError(409, 'invalid_transition')));

  await userEvent.click(screen.getByText('Approve'));

  expect(await screen.findByText('This job has changed since you opened it.')).toBeDefined();
});
