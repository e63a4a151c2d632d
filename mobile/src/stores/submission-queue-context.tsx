import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '@/lib/use-required-context';
import { useServices } from '@/services/services-context';

import { useAccount } from './account-context';
import type { QueueItem } from './submission-queue/queue-item';
import { createSubmissionStores } from './submission-queue/submission-stores';
import type { SubmissionStores } from './submission-queue/submission-stores';

const SubmissionQueueContext = createContext<SubmissionStores | null>(null);
SubmissionQueueContext.displayName = 'SubmissionQueueContext';

/** Provide one account's unsent work, and send it at launch, on reconnect and on foreground. */
export function SubmissionQueueProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { user, client, storage } = useAccount();
  const queryClient = useQueryClient();
  const [stores] = useState(() =>
    createSubmissionStores({ ...services, accountId: user.id, client, queryClient, storage }),
  );

  useEffect(() => {
    const { queue, drafts, qcDrafts, formDrafts, photoImports } = stores;
    void queue.load();
    void drafts.load();
    void qcDrafts.load();
    void formDrafts.deleteExpiredDrafts();
    void photoImports.recoverPhotos();

    const followConnection = (): void =>
      onlineManager.isOnline() ? queue.resume() : queue.pause();
    const unsubscribeFromNetwork = onlineManager.subscribe(followConnection);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) followConnection();
    });
    followConnection();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      queue.pause();
    };
  }, [stores]);

  return <SubmissionQueueContext value={stores}>{children}</SubmissionQueueContext>;
}

export function useSubmissionStores(): SubmissionStores {
  return useRequiredContext(SubmissionQueueContext);
}

export function useQueuedJobs(): QueueItem<'job'>[] {
  const items = useStore(useSubmissionStores().queue.state, (state) => state.value);
  return items.filter((item) => item.kind === 'job');
}

export function useQueuedComments(): QueueItem<'comment'>[] {
  const items = useStore(useSubmissionStores().queue.state, (state) => state.value);
  return items.filter((item) => item.kind === 'comment');
}

/** Return the ids of the drafts whose jobs are not queued, newest first, or null until loaded. */
export function useEditableDraftIds(): string[] | null {
  const stores = useSubmissionStores();
  const queuedIds = useStore(
    stores.queue.state,
    useShallow(({ isLoaded, value }) => (isLoaded ? value.map((item) => item.id) : null)),
  );
  const draftIds = useStore(
    stores.drafts.state,
    useShallow(({ isLoaded, value }) => (isLoaded ? value.map((draft) => draft.localId) : null)),
  );
  return queuedIds && draftIds && draftIds.filter((id) => !queuedIds.includes(id));
}

export function useIsImportingPhotos(): boolean {
  return useStore(useSubmissionStores().photoImports.activity, (state) => state.pendingCount > 0);
}

/** Count the jobs that exist only on this phone. A queued job keeps its draft, so it is counted. */
export function useUnsentJobCount(): number {
  return useStore(useSubmissionStores().drafts.state, (state) => state.value.length);
}

/** Count the jobs, QC entries and comments that exist only on this phone. */
export function useUnsentWorkCount(): number {
  const qcCount = useStore(useSubmissionStores().qcDrafts.state, (state) => state.value.length);
  return useUnsentJobCount() + qcCount + useQueuedComments().length;
}
