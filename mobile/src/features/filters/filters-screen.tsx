import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListControls } from '@/components/list-controls';
import { PagedList } from '@/components/paged-list';
import { EmptyState, IconButton, Row, Screen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useListSelection } from '@/hooks/use-list-selection';

import { FilterCard } from './filter-card';
import { useFilterList, useOfflineFilterMatches } from './filter-queries';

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
  const selection = useListSelection<(typeof TABS)[number]>('all');
  const { tab, search } = selection;
  const query = useFilterList(search ? { search } : { is_due_soon: tab === 'dueSoon' });
  const offlineMatches = useOfflineFilterMatches(search);

  function showAllFilters(): void {
    selection.setSearchText('');
    selection.setTab('all');
  }

  const emptyState = search ? (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={t(offlineMatches ? 'offline.noMatch' : 'noMatch.message', { search })}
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
      <ListControls
        selection={selection}
        searchPlaceholder={t('search')}
        tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      />
      <PagedList
        key={selection.listKey}
        query={query}
        offlineSearch={offlineMatches && { rows: offlineMatches, caption: t('offline.search') }}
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
