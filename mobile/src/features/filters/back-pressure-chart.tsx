import type { FilterCleaning } from '@sootline/api-client';
import { format } from 'date-fns/format';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Column, Row, Text } from '@/components/ui';
import { formatNumber } from '@/lib/format';
import { colors, spacing } from '@/theme';

const BAR_COLORS = { before: 'textSecondary', after: 'primary' } as const;
const BAR_WIDTH = 30;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 76;

type Phase = keyof typeof BAR_COLORS;

function Bar({ phase, kpa, maxKpa }: { phase: Phase; kpa: number; maxKpa: number }): ReactElement {
  const height = Math.max(MIN_BAR_HEIGHT, (kpa / maxKpa) * MAX_BAR_HEIGHT);

  return (
    <View style={styles.barColumn}>
      <Text variant="caption" color="textSecondary">
        {formatNumber(kpa, 1)}
      </Text>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect width={BAR_WIDTH} height={height} rx={BAR_RADIUS} fill={colors[BAR_COLORS[phase]]} />
      </Svg>
    </View>
  );
}

function CleaningBars({
  cleaning,
  maxKpa,
}: {
  cleaning: FilterCleaning;
  maxKpa: number;
}): ReactElement {
  const { t } = useTranslation('filters', { keyPrefix: 'chart' });
  const { back_pressure_before_kpa: before, back_pressure_after_kpa: after } = cleaning;
  const month = format(cleaning.delivered_at, 'MMM yyyy');
  const label = t(cleaning.is_not_cleaned ? 'notCleaned' : 'cleaned', {
    month,
    before: formatNumber(before, 1),
    after: formatNumber(after, 1),
  });

  return (
    <Column accessible role="img" aria-label={label} gap="xs" style={styles.cleaning}>
      <View style={styles.bars}>
        <Bar phase="before" kpa={before} maxKpa={maxKpa} />
        {!cleaning.is_not_cleaned && <Bar phase="after" kpa={after} maxKpa={maxKpa} />}
      </View>
      <Text variant="caption" color="textSecondary">
        {month}
      </Text>
    </Column>
  );
}

function LegendItem({ phase }: { phase: Phase }): ReactElement {
  const { t } = useTranslation('filters');

  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[BAR_COLORS[phase]] }]} />
      <Text variant="caption" color={BAR_COLORS[phase]}>
        {t(`chart.${phase}`)}
      </Text>
    </Row>
  );
}

/** `cleanings` are newest first. The chart runs oldest first, and scrolls to the newest. */
export function BackPressureChart({ cleanings }: { cleanings: FilterCleaning[] }): ReactElement {
  const { t } = useTranslation('filters');
  const scrollRef = useRef<ScrollView>(null);
  const maxKpa = Math.max(
    ...cleanings.flatMap((row) => [row.back_pressure_before_kpa, row.back_pressure_after_kpa]),
  );

  return (
    <Column>
      <Row justify="space-between" wrap>
        <Text variant="heading" role="heading">
          {t('chart.title')}
        </Text>
        <Row>
          <LegendItem phase="before" />
          <LegendItem phase="after" />
        </Row>
      </Row>
      <ScrollView
        ref={scrollRef}
        horizontal
        contentContainerStyle={styles.cleanings}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {[...cleanings].reverse().map((cleaning) => (
          <CleaningBars key={cleaning.job_id} cleaning={cleaning} maxKpa={maxKpa} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  cleanings: { flexGrow: 1, justifyContent: 'space-around', gap: spacing.xl },
  cleaning: { alignItems: 'center', justifyContent: 'flex-end' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  barColumn: { alignItems: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
