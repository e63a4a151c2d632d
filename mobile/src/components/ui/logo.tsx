import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

const CELL_INDEXES = [0, 1, 2];
const CELL_GAP = 3;

/** A filter's cells, going from sooted to clean along the diagonal. */
export function Logo(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      {CELL_INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {CELL_INDEXES.map((columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.cell,
                rowIndex + columnIndex < CELL_INDEXES.length && styles.sootedCell,
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: CELL_GAP,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
  },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: { width: 9, height: 9, borderRadius: 2.5, backgroundColor: colors.surface },
  sootedCell: { backgroundColor: colors.text },
});
