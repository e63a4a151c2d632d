import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, it, vi } from 'vitest';

import { useReviewSelection } from '@/hooks/use-review-selection';
import { renderWithProviders } from '@/testing/render';

import { DecisionButtons } from './decision-buttons';
import { ReviewLayout } from './review-layout';

const ROWS = [{ id: 'DPF-2027-000144' }, { id: 'DPF-2027-000145' }];

interface ReviewProps {
  rows?: typeof ROWS;
  approve?: () => Promise<unknown>;
}

function Review({ rows = ROWS, approve = vi.fn() }: ReviewProps) {
  return (
    <ReviewLayout
      panelLabel="Review job"
      hasDecisions
      selection={useReviewSelection(rows)}
      renderPanel={({ id }) => (
        <DecisionButtons
          subject={id}
          version={1}
          changeMessage=""
          rejectLabel="Reject job"
          reasonHint=""
          approve={approve}
          reject={vi.fn()}
        />
      )}
    >
      <button type="button">Row</button>
    </ReviewLayout>
  );
}

function renderReview() {
  const approve = vi.fn();
  renderWithProviders(<Review approve={approve} />);
  return approve;
}

it.each([
  [{}, 1],
  [{ repeat: true }, 0],
  [{ ctrlKey: true }, 0],
])('approves on A with %o %i times', async (eventFields, expectedCount) => {
  const approve = renderReview();

  fireEvent.keyDown(screen.getByText('Row'), { key: 'a', ...eventFields });
  await userEvent.tab();

  expect(approve).toHaveBeenCalledTimes(expectedCount);
});

it('does not approve on an A that is typed in a reason', async () => {
  const approve = renderReview();
  await userEvent.click(screen.getByText('Reject'));

  await userEvent.type(screen.getByLabelText('Reason'), 'a');

  expect(approve).not.toHaveBeenCalled();
});

it("keeps a row's dialog open when the row leaves the list", async () => {
  const { rerender } = renderWithProviders(<Review />);
  await userEvent.click(screen.getByText('Reject'));

  rerender(<Review rows={ROWS.slice(1)} />);

  expect(screen.getByText('Reject DPF-2027-000144?')).toBeDefined();
});

it('reviews the next row once the dialog of a removed row closes', async () => {
  const { rerender } = renderWithProviders(<Review />);
  await userEvent.click(screen.getByText('Reject'));
  rerender(<Review rows={ROWS.slice(1)} />);

  await userEvent.click(screen.getByText('Cancel'));
  await userEvent.click(screen.getByText('Reject'));

  expect(screen.getByText('Reject DPF-2027-000145?')).toBeDefined();
});

describe('when the selected row leaves the list', () => {
  /** Call `decide` on the first row, remove that row, and return the second row's `approve`. */
  async function removeFirstRow(decide?: () => Promise<void>) {
    const { rerender } = renderWithProviders(<Review />);
    await decide?.();
    const approve = vi.fn();
    rerender(<Review rows={ROWS.slice(1)} approve={approve} />);
    return approve;
  }

  function pressApproveKey() {
    return userEvent.type(screen.getByText('Row'), 'a');
  }

  it("refuses the first A after another admin's decision", async () => {
    const approve = await removeFirstRow();

    await pressApproveKey();

    expect(screen.getByText('The selection has changed')).toBeDefined();
    expect(approve).not.toHaveBeenCalled();
  });

  it("approves on the second A after another admin's decision", async () => {
    const approve = await removeFirstRow();

    await pressApproveKey();
    await pressApproveKey();

    expect(approve).toHaveBeenCalledOnce();
  });

  it("approves on the first A after this admin's approval", async () => {
    const approve = await removeFirstRow(pressApproveKey);

    await pressApproveKey();

    expect(approve).toHaveBeenCalledOnce();
  });

  it("approves on the first A after this admin's rejection", async () => {
    const approve = await removeFirstRow(async () => {
      await userEvent.click(screen.getByText('Reject'));
      await userEvent.type(screen.getByLabelText('Reason'), 'Blurred');
      await userEvent.click(screen.getByText('Reject job'));
      await screen.findByText('DPF-2027-000144 rejected');
    });

    await pressApproveKey();

    expect(approve).toHaveBeenCalledOnce();
  });
});
