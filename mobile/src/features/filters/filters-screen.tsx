import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/paged-list';
import { ScanSearchField } from '@/components/scanning/scan-search-field';
import { Column, EmptyState, IconButton, Row, Screen, SegmentedTabs } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { componentStyles, spacing } from '@/theme';

import { FilterCard } from './filter-card';
import { useFilterList } from './filter-queries';

const TABS = ['all', 'dueSoon'] as const;

function OrganisationActions(): ReactElement {
  const { t } = useTranslation('filters');
  const router = useRouter();

  return (
    <Row>
      <IconButton
        icon="settings"
        label={t('interval.title')}
        onPress={() => router.push('/cleaning-interval')}
      />
      <IconButton
        icon="download"
        label={t('export.title')}
        onPress={() => router.push('/export-history')}
      />
    </Row>
  );
}

export function FiltersScreen(): ReactElement {
  const { t } = useTranslation('filters');
  const { organisation, centre } = useCurrentUser();
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  // A search covers every filter, whichever tab was selected.
  const query = useFilterList(search ? { search } : { is_due_soon: tab === 'dueSoon' });

  function showAllFilters(): void {
    setSearchText('');
    setTab('all');
  }

  const emptyState = search ? (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={t('noMatch.message', { search })}
      action={{
        label: t('noMatch.action'),
        variant: 'secondary',
        onPress: showAllFilters,
      }}
    />
  ) : (
    <EmptyState
      icon={tab === 'all' ? 'history' : 'calendarDue'}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={(organisation ?? centre)?.name}
      headerAccessory={organisation && <OrganisationActions />}
      hasLargeTitle
      isTab
      isScrollable={false}
    >
      <Column style={styles.controls}>
        <ScanSearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search')}
        />
        {!search && (
          <SegmentedTabs
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )}
      </Column>
      <PagedList
        // Another tab or search starts at its top.
        key={`${tab}:${search}`}
        query={query}
        getKey={({ organisation_id, serial }) => `${organisation_id}/${serial}`}
        renderRow={(filter) => <FilterCard filter={filter} />}
        onRefresh={query.refetch}
        failureTitles={{
          load: t('loadFailed'),
          refresh: t('refreshFailed'),
          nextPage: t('nextPageFailed'),
        }}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { ...componentStyles.content, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
