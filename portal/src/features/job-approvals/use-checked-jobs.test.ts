import { act, renderHook } from '@testing-library/react';
import { expect, it } from 'vitest';

import { useCheckedJobs } from './use-checked-jobs';

const FIRST_JOB = { id: 'a', version: 1 };
const SECOND_JOB = { id: 'b', version: 1 };

function renderAllChecked(initialProps: (typeof FIRST_JOB)[]) {
  const view = renderHook((rows) => useCheckedJobs(rows), { initialProps });
  act(() => view.result.current.toggleAll());
  return view;
}

it('unchecks a job that the customer edits', () => {
  const { result, rerender } = renderAllChecked([FIRST_JOB, SECOND_JOB]);

  rerender([{ ...FIRST_JOB, version: 2 }, SECOND_JOB]);

  expect(result.current.jobs).toEqual([SECOND_JOB]);
});

it('does not check a job that arrives later', () => {
  const { result, rerender } = renderAllChecked([FIRST_JOB]);

  rerender([FIRST_JOB, SECOND_JOB]);

  expect(result.current.jobs).toEqual([FIRST_JOB]);
});

it('checks at most 100 jobs', () => {
  const rows = Array.from({ length: 125 }, (_, index) => ({ id: String(index), version: 1 }));

  expect(renderAllChecked(rows).result.current.jobs).toHaveLength(100);
});
