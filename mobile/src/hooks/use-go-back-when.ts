import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/components/ui';

/**
 * Go back after the render in which `isDone` turns true, so a discard dialog is off by then. A
 * covered screen goes back when it is focused again.
 */
export function useGoBackWhen(isDone: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) goBack();
  }, [isDone, isFocused]);
}
