import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import type { ComponentProps } from 'react';
import { expect, it, vi } from 'vitest';

import { createApiError, renderWithProviders } from '@/testing/render';

import { DecisionButtons } from './decision-buttons';

function createButtons(props: Partial<ComponentProps<typeof DecisionButtons>> = {}) {
  return (
    <DecisionButtons
      subject="DPF-2027-000144"
      version={1}
      changeMessage="Edited"
      rejectLabel="Reject job"
      reasonHint=""
      approve={vi.fn()}
      reject={vi.fn()}
      {...props}
    />
  );
}

it('ignores the second click of a double click that began on another item', async () => {
  const approve = vi.fn();
  renderWithProviders(createButtons({ approve }));

  fireEvent.click(screen.getByText('Approve'), { detail: 2 });
  await userEvent.tab();

  expect(approve).not.toHaveBeenCalled();
});

it('explains why an approval was refused', async () => {
  const approve = vi.fn().mockRejectedValue(createApiError(409, 'invalid_transition'));
  renderWithProviders(createButtons({ approve }));

  await userEvent.click(screen.getByText('Approve'));

  expect(await screen.findByText('This job has changed since you opened it.')).toBeDefined();
});

it('does not approve a version that replaced the one under review', async () => {
  const approve = vi.fn();
  renderWithProviders(createButtons({ approve })).rerender(createButtons({ approve, version: 2 }));

  await userEvent.click(screen.getByText('Approve'));

  expect(approve).not.toHaveBeenCalled();
});

it('approves a new version once it is acknowledged', async () => {
  const approve = vi.fn();
  renderWithProviders(createButtons({ approve })).rerender(createButtons({ approve, version: 2 }));

  await userEvent.click(screen.getByText('I have checked'));
  await userEvent.click(screen.getByText('Approve'));

  expect(approve).toHaveBeenCalledOnce();
});

it('rejects the version that was under review when the dialog opened', async () => {
  const reject = vi.fn();
  const { rerender } = renderWithProviders(createButtons({ reject }));
  await userEvent.click(screen.getByText('Reject'));
  await userEvent.type(screen.getByLabelText('Reason'), 'Blurred');
  rerender(createButtons({ version: 2 }));

  await userEvent.click(screen.getByText('Reject job'));

  expect(reject).toHaveBeenCalledExactlyOnceWith('Blurred');
});

it('keeps a typed reason when someone else decides', async () => {
  const { rerender } = renderWithProviders(createButtons());
  await userEvent.click(screen.getByText('Reject'));
  await userEvent.type(screen.getByLabelText('Reason'), 'Blurred');

  rerender(createButtons({ isDecided: true }));

  expect(screen.getByLabelText('Reason')).toHaveProperty('value', 'Blurred');
});

it('has no buttons for a decided item', () => {
  renderWithProviders(createButtons({ isDecided: true }));

  expect(screen.queryByRole('button')).toBeNull();
});
