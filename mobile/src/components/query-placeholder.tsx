import type { UseBaseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/localization';

import { EmptyState, FailedState, Notice, SkeletonTextCards } from './ui';

interface QueryFailureProps {
  query: UseBaseQueryResult;
  /** Names what did not load. The default is generic. */
  failureTitle?: string;
  /** The default refetches `query`. */
  onRetry?: () => void;
}

interface QueryPlaceholderProps extends QueryFailureProps {
  offlineTitle?: string;
  skeleton?: ReactElement;
}

/** The offline, failed or loading state of a query that has no data yet. */
export function QueryPlaceholder(props: QueryPlaceholderProps): ReactElement {
  const { query, failureTitle, offlineTitle, skeleton, onRetry = query.refetch } = props;
  const { t } = useTranslation('errors');
  const isOnline = useIsOnline();

  if (!isOnline) {
    const title = offlineTitle ?? t('notSaved.title');
    return <EmptyState icon="offline" title={title} message={t('notSaved.message')} />;
  }
  if (query.isError) {
    return <FailedState title={failureTitle} error={query.error} onRetry={onRetry} />;
  }
  return skeleton ?? <SkeletonTextCards />;
}

/** The error of a query whose earlier data is still on screen. Offline, the banner replaces it. */
export function RefetchWarning(props: QueryFailureProps): ReactElement | null {
  const { query, failureTitle, onRetry = query.refetch } = props;
  const { t } = useTranslation(['errors', 'common']);
  const isOnline = useIsOnline();

  if (!query.isError || query.data === undefined || !isOnline) return null;
  return (
    <Notice
      tone="warning"
      title={failureTitle ?? t('refreshFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common:actions.retry'), isBusy: query.isFetching, onPress: onRetry }}
    />
  );
}
