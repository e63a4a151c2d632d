import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { OUTDATED_QUERIES, useOutdatedState } from '@/hooks/use-outdated-state';
import { formatTimestamp } from '@/lib/format';

import { RetryNotice } from './retry-notice';

/** One notice for all of a page's queries whose refresh failed. */
export function OutdatedNotice(): ReactNode {
  const queryClient = useQueryClient();
  const state = useOutdatedState();
  if (!state) return null;

  const time = formatTimestamp(new Date(state.dataUpdatedAt).toISOString());
  return (
    <RetryNotice
      title={`This page may be out of date · Last updated ${time}`}
      error={state.error}
      onRetry={() => queryClient.refetchQueries(OUTDATED_QUERIES)}
    />
  );
}
