import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/localization';

import { EmptyState, FailedState, Notice, SkeletonCards } from './ui';

/** The offline, failed or loading state of a query that has no data yet. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation('errors');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState icon="offline" title={t('notSaved.title')} message={t('notSaved.message')} />
    );
  }
  if (query.isError) return <FailedState error={query.error} onRetry={query.refetch} />;
  return <SkeletonCards count={2} />;
}

/** Says that the data on screen is from before a failed refetch. Offline, the banner does. */
export function RefetchWarning({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation(['errors', 'common']);
  const isOnline = useIsOnline();

  if (!query.isRefetchError || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      title={t('refreshFailed')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('common:actions.retry'),
        isBusy: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
