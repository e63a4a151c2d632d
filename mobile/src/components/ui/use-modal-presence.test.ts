import { act, renderHook } from '@testing-library/react-native';

import { useModalPresence } from './use-modal-presence';

/** Render two modals, of which the first starts open. */
function renderModals() {
  return renderHook(
    (openName: string) => ({
      // The second is declared first: the order of the effects must not matter.
      second: useModalPresence(openName === 'second'),
      first: useModalPresence(openName === 'first'),
    }),
    { initialProps: 'first' },
  );
}

test('a closed modal stays presented for its exit animation', () => {
  const { result, rerender } = renderModals();

  rerender('none');

  expect(result.current.first.isPresented).toBe(true);
});

test('a reopened modal ignores the end of its earlier exit', () => {
  const { result, rerender } = renderModals();
  rerender('none');
  rerender('first');

  act(() => result.current.first.dismissModal());

  expect(result.current.first.isPresented).toBe(true);
});

test('a modal waits while another is exiting', () => {
  const { result, rerender } = renderModals();

  rerender('second');

  expect(result.current.second.isPresented).toBe(false);
});

test('a waiting modal replaces the one that has exited', () => {
  const { result, rerender } = renderModals();
  rerender('second');

  act(() => result.current.first.dismissModal());

  expect(result.current).toMatchObject({
    first: { isPresented: false },
    second: { isPresented: true },
  });
});
