import type { ReactNode } from 'react';

import { Screen, SkeletonTextCards, useGoBack } from '@/components/ui';
import { useEditableDraftIds } from '@/stores/submission-queue-context';

interface DraftsLoaderProps {
  /** The header's title until the drafts have loaded. */
  title: string;
  children: (editableDraftIds: string[]) => ReactNode;
}

/** Wait for the stored drafts, so that a form never starts over one that it has not read. */
export function DraftsLoader({ title, children }: DraftsLoaderProps): ReactNode {
  const goBack = useGoBack();
  const editableDraftIds = useEditableDraftIds();

  if (editableDraftIds) return children(editableDraftIds);
  return (
    <Screen title={title} onBack={goBack}>
      <SkeletonTextCards />
    </Screen>
  );
}
