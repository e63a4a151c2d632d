import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { createApiError, renderWithProviders } from '@/testing/render';

import { ReasonDialog } from './reason-dialog';

function renderDialog(send = vi.fn()) {
  const onClose = vi.fn();
  renderWithProviders(
    <ReasonDialog
      title="Reject?"
      submitLabel="Reject"
      hint=""
      successMessage="Rejected"
      send={send}
      onClose={onClose}
    />,
  );
  return { send, onClose, field: screen.getByLabelText<HTMLTextAreaElement>('Reason') };
}

async function submitReason(reason: string) {
  await userEvent.type(screen.getByLabelText('Reason'), reason);
  await userEvent.click(screen.getByText('Reject'));
}

it('sends the trimmed reason', async () => {
  const { send } = renderDialog();

  await submitReason(' Blurred ');

  expect(send).toHaveBeenCalledExactlyOnceWith('Blurred');
});

it('does not send a blank reason', async () => {
  const { send } = renderDialog();

  await submitReason('  ');

  expect(screen.getByText('Give a reason.')).toBeDefined();
  expect(send).not.toHaveBeenCalled();
});

it('does not send again while a request is pending', async () => {
  const { send } = renderDialog(vi.fn(() => new Promise(vi.fn())));

  await submitReason('Blurred');
  await userEvent.click(screen.getByText('Reject'));

  expect(send).toHaveBeenCalledOnce();
});

it('focuses the field that the server refuses', async () => {
  const { field } = renderDialog(
    vi.fn().mockRejectedValue(createApiError(400, 'invalid', 'reason')),
  );

  await submitReason('Blurred');
  await screen.findByText(/This was not accepted/);

  expect(document.activeElement).toBe(field);
});

it('keeps the text after a network failure', async () => {
  const { field } = renderDialog(vi.fn().mockRejectedValue(createApiError(null, 'network_error')));

  await submitReason('Blurred');
  await screen.findByText(/could not be reached/);

  expect(field.value).toBe('Blurred');
});

it('asks before Escape discards typed text', async () => {
  const { field, onClose } = renderDialog();

  await userEvent.type(field, 'Blurred{Escape}');

  expect(screen.getByText('Discard what you have typed?')).toBeDefined();
  expect(onClose).not.toHaveBeenCalled();
});

it('closes without asking when nothing was typed', async () => {
  const { onClose } = renderDialog();

  await userEvent.click(screen.getByText('Cancel'));

  expect(onClose).toHaveBeenCalledOnce();
});
