import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/components/ui';

/** Go back after the render in which `isDone` turns true, so a discard dialog is off by then. */
export function useGoBackWhen(isDone: boolean): void {
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);
}
