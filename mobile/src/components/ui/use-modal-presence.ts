import { useEffect, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

const exitingModalCount = createStore<number>(() => 0);

interface ModalPresence {
  isPresented: boolean;
  /** Call this when the exit animation has ended. */
  dismissModal: () => void;
}

/**
 * Keep a modal presented after `isOpen` turns false, for its exit animation. A modal that opens
 * meanwhile waits, because iOS refuses to present a second modal from the same screen.
 */
export function useModalPresence(isOpen: boolean): ModalPresence {
  const [isPresented, setIsPresented] = useState(false);
  const isExiting = isPresented && !isOpen;

  // A layout effect, so that it precedes the effect of a modal that opens in the same commit.
  useLayoutEffect(() => {
    if (!isExiting) return undefined;
    exitingModalCount.setState((count) => count + 1);
    return () => exitingModalCount.setState((count) => count - 1);
  }, [isExiting]);

  useEffect(() => {
    if (!isOpen) return undefined;
    function presentUnlessBlocked() {
      if (exitingModalCount.getState() === 0) setIsPresented(true);
    }
    presentUnlessBlocked();
    return exitingModalCount.subscribe(presentUnlessBlocked);
  }, [isOpen]);

  function dismissModal() {
    // The modal can reopen before the animation's end has reached the JavaScript thread.
    if (!isOpen) setIsPresented(false);
  }

  return { isPresented, dismissModal };
}
