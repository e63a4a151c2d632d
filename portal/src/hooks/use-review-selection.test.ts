import { act, renderHook } from '@testing-library/react';
import { expect, it } from 'vitest';

import { useReviewSelection } from './use-review-selection';

function renderSelection(initialIds: string[]) {
  return renderHook((ids) => useReviewSelection(ids.map((id) => ({ id }))), {
    initialProps: initialIds,
  });
}

it('selects the first row by default', () => {
  const { result } = renderSelection(['a', 'b']);

  expect(result.current.selectedRow?.id).toBe('a');
});

it('keeps the default row when a refresh inserts another before it', () => {
  const { result, rerender } = renderSelection(['a', 'b']);

  rerender(['older', 'a', 'b']);

  expect(result.current.selectedRow?.id).toBe('a');
});

it('returns to the first row when the last row is selected and leaves the list', () => {
  const { result, rerender } = renderSelection(['a', 'b']);
  act(() => result.current.selectRow('b'));

  rerender(['a']);

  expect(result.current.selectedRow?.id).toBe('a');
});

it('selects the following row when the selected row leaves the list', () => {
  const { result, rerender } = renderSelection(['a', 'b', 'c']);
  act(() => result.current.selectRow('b'));

  rerender(['a', 'c']);

  expect(result.current.selectedRow?.id).toBe('c');
});
