import type { MouseEventHandler } from 'react';

/** For a button that can appear under the pointer between the two clicks of a double click. */
export function ignoreDoubleClick(onClick: () => void): MouseEventHandler {
  return (event) => {
    if (event.detail <= 1) onClick();
  };
}
