import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/theme';

const SIZE = 72;
const CELL_OFFSETS = [19.5, 31.5, 43.5];

/** A filter's cells, going from sooted to clean along the diagonal. */
export function Logo(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={20} fill={colors.accent} />
        {CELL_OFFSETS.flatMap((y, rowIndex) =>
          CELL_OFFSETS.map((x, columnIndex) => (
            <Rect
              key={`${x},${y}`}
              x={x}
              y={y}
              width={9}
              height={9}
              rx={2.5}
              fill={rowIndex + columnIndex < 3 ? colors.text : colors.surface}
            />
          )),
        )}
      </Svg>
    </View>
  );
}
