import { cleanup, configure } from '@testing-library/react';
import { afterEach, vi } from 'vitest';

// The default of 1 s is too short for a first render on a busy CI machine.
configure({ asyncUtilTimeout: 15_000 });

// jsdom lacks these browser APIs, which Mantine calls.
vi.stubGlobal('matchMedia', (media: string) => ({
  media,
  matches: media.includes('min-width'),
  addEventListener: vi.fn(),
  removeEventListener: vi.fn(),
}));
vi.stubGlobal(
  'ResizeObserver',
  class {
    observe = vi.fn();
    unobserve = vi.fn();
    disconnect = vi.fn();
  },
);

afterEach(cleanup);
