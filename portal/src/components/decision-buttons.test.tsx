import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { createApiError, renderWithProviders } from '@/testing/render';

import { DecisionButtons } from './decision-buttons';

function createButtons(approve: () => Promise<unknown>, version = 1) {
  return (
    <DecisionButtons
      subject="DPF-2027-000144"
      version={version}
      changeMessage="Edited"
      rejectLabel="Reject job"
      reasonHint=""
      approve={approve}
      reject={vi.fn()}
    />
  );
}

it('ignores the second click of a double click that began on another item', async () => {
  const approve = vi.fn();
  renderWithProviders(createButtons(approve));

  fireEvent.click(screen.getByText('Approve'), { detail: 2 });
  await userEvent.tab();

  expect(approve).not.toHaveBeenCalled();
});

it('explains why an approval was refused', async () => {
  const approve = vi.fn().mockRejectedValue(createApiError(409, 'invalid_transition'));
  renderWithProviders(createButtons(approve));

  await userEvent.click(screen.getByText('Approve'));

  expect(await screen.findByText('This job has changed since you opened it.')).toBeDefined();
});

it('does not approve a version that replaced the one under review', async () => {
  const approve = vi.fn();
  renderWithProviders(createButtons(approve)).rerender(createButtons(approve, 2));

  await userEvent.click(screen.getByText('Approve'));

  expect(approve).not.toHaveBeenCalled();
});

it('approves a new version once it is acknowledged', async () => {
  const approve = vi.fn();
  renderWithProviders(createButtons(approve)).rerender(createButtons(approve, 2));

  await userEvent.click(screen.getByText('I have checked'));
  await userEvent.click(screen.getByText('Approve'));

  expect(approve).toHaveBeenCalledOnce();
});
