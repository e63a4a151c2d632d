import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScanSearchField } from '@/components/scanning/scan-search-field';
import { Column, SegmentedTabs } from '@/components/ui';
import { componentStyles, spacing } from '@/theme';

import type { JobListState, JobTab } from './use-job-list-state';

type JobListControlsProps = {
  state: JobListState;
  tabs: { value: JobTab; count?: number }[];
  /** Omit it to hide the search field. */
  searchPlaceholder?: string;
};

export function JobListControls({
  state,
  tabs,
  searchPlaceholder,
}: JobListControlsProps): ReactElement {
  const { t } = useTranslation('job-list');

  return (
    <Column style={styles.controls}>
      {searchPlaceholder !== undefined && (
        <ScanSearchField
          value={state.searchText}
          onChangeText={state.setSearchText}
          placeholder={searchPlaceholder}
        />
      )}
      {state.search === '' && (
        <SegmentedTabs
          options={tabs.map((tab) => ({ ...tab, label: t(`tabs.${tab.value}`) }))}
          value={state.tab}
          onChange={state.setTab}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { ...componentStyles.content, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
