import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScanSearchField } from '@/components/scanning/scan-search-field';
import { Column, SegmentedTabs } from '@/components/ui';
import type { ListSelection } from '@/hooks/use-list-selection';
import { componentStyles, spacing } from '@/theme';

interface ListControlsProps<Tab extends string> {
  selection: ListSelection<Tab>;
  tabs: { value: Tab; label: string; count?: number }[];
  /** Omit it to hide the search field. */
  searchPlaceholder?: string;
}

/** A list's search field and tabs. A search covers every tab, so it hides them. */
export function ListControls<Tab extends string>({
  selection,
  tabs,
  searchPlaceholder,
}: ListControlsProps<Tab>): ReactElement {
  return (
    <Column style={styles.controls}>
      {searchPlaceholder !== undefined && (
        <ScanSearchField
          value={selection.searchText}
          onChangeText={selection.setSearchText}
          placeholder={searchPlaceholder}
        />
      )}
      {selection.search === '' && (
        <SegmentedTabs options={tabs} value={selection.tab} onChange={selection.setTab} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { ...componentStyles.content, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
