import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder, RefetchWarning } from '@/components/query-placeholder';
import { SkeletonTextCards, Text, useRefreshControl } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNextPageLoader } from '@/hooks/use-next-page-loader';
import { componentStyles, spacing } from '@/theme';

interface PagedListProps<Row> {
  /** Its `data` holds the rows of every loaded page. */
  query: UseInfiniteQueryResult<Row[]>;
  /** The result of a search in the cache, which replaces the query's rows, and a note on its scope. */
  offlineSearch?: { rows: Row[]; caption: string };
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Loading placeholders in the shape of the rows. */
  SkeletonRows?: ComponentType<{ count?: number }>;
  onRefresh: () => Promise<unknown>;
  failureTitles: { load: string; refresh: string; nextPage: string };
  emptyState: ReactElement | null;
  /** Shown above the first row. */
  header?: ReactNode;
  bottomPadding?: number;
}

/** A list of cards with paging, pull to refresh, and its loading, empty and failed states. */
export function PagedList<Row>({
  query,
  offlineSearch,
  getKey,
  renderRow,
  SkeletonRows = SkeletonTextCards,
  onRefresh,
  failureTitles,
  emptyState,
  header,
  bottomPadding = spacing.sm,
}: PagedListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const loadNextPage = useNextPageLoader(query, { getKey, isEnabled: isOnline });
  const rows = offlineSearch?.rows ?? query.data;
  const [hasShownRows, setHasShownRows] = useState(false);
  if (rows?.length && !hasShownRows) setHasShownRows(true);

  function renderPlaceholder() {
    if (rows) return emptyState;
    return (
      <QueryPlaceholder
        query={query}
        skeleton={<SkeletonRows />}
        failureTitle={failureTitles.load}
        onRetry={onRefresh}
      />
    );
  }

  function renderFailure(title: string, onRetry: () => void) {
    return (
      <View style={styles.row}>
        <RefetchWarning query={query} failureTitle={title} onRetry={onRetry} />
      </View>
    );
  }

  function renderFooter() {
    if (offlineSearch || !query.hasNextPage) return null;
    if (!isOnline) {
      return (
        <Text variant="caption" color="textSecondary" align="center">
          {t('offline.nextPage')}
        </Text>
      );
    }
    if (query.isFetchNextPageError) {
      return renderFailure(failureTitles.nextPage, query.fetchNextPage);
    }
    return <SkeletonRows count={1} />;
  }

  return (
    <FlashList
      // FlashList 2.0.2 sizes a new row by a running average. Rows on a hidden screen measure 0, and
      // rounding can take the average below 0: an emptied list then never renders a row again.
      // Remounting discards the average. FlashList 2.3.3 clamps it, and needs no key.
      key={hasShownRows && rows?.length === 0 ? 'emptied' : 'default'}
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={[componentStyles.content, styles.row]}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={
        <>
          {query.isRefetchError && isOnline && renderFailure(failureTitles.refresh, onRefresh)}
          {offlineSearch && offlineSearch.rows.length > 0 && (
            <Text variant="caption" color="textSecondary" align="center" style={styles.row}>
              {offlineSearch.caption}
            </Text>
          )}
          {header}
        </>
      }
      ListHeaderComponentStyle={componentStyles.content}
      ListEmptyComponent={<View style={componentStyles.content}>{renderPlaceholder()}</View>}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={componentStyles.content}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // By default the list would keep the old first row in view, and so hide a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
