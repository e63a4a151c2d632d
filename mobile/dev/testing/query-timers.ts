import { timeoutManager } from '@tanstack/react-query';

/**
 * Cancel TanStack Query's timeouts when the test file ends. A mutation that a test leaves pending
 * postpones its own garbage collection without end, which would keep the Jest worker alive.
 */
export function clearQueryTimeoutsAfterAll() {
  const timeoutIds = new Set<ReturnType<typeof setTimeout>>();

  timeoutManager.setTimeoutProvider({
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      timeoutIds.add(timeoutId);
      return timeoutId;
    },
    // Looked up at each call, so that `jest.useFakeTimers` applies.
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (intervalId) => clearInterval(intervalId),
  });

  afterAll(() => {
    jest.useRealTimers();
    timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  });
}
