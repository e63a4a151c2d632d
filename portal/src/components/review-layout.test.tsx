import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { useReviewSelection } from '@/hooks/use-review-selection';
import { renderWithProviders } from '@/testing/render';

import { DecisionButtons } from './decision-buttons';
import { ReviewLayout } from './review-layout';

function Review({ approve }: { approve: () => Promise<unknown> }) {
  return (
    <ReviewLayout
      panelLabel="Review job"
      hasDecisions
      selection={useReviewSelection([{ id: 'DPF-2027-000144' }])}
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
