import { isCleaningOverdue, type FilterSummary, type NextCleaning } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { componentStyles } from '@/theme';

import { describeFilter, formatFullDate, formatReading } from './filter-text';

function FilterStatusChip({ filter }: { filter: FilterSummary }): ReactElement | null {
  const { t } = useTranslation(['filters', 'job']);
  const { qc_pass, next_cleaning } = filter;

  if (!qc_pass) return <Chip tone="danger" label={t('job:verdict.failed')} />;
  if (!next_cleaning?.is_due_soon) return null;
  return (
    <Chip tone="warning" label={t(isCleaningOverdue(next_cleaning) ? 'due.overdue' : 'due.soon')} />
  );
}

function NextCleaningRow({ nextCleaning }: { nextCleaning: NextCleaning }): ReactElement {
  const { t } = useTranslation('filters');
  const { due_reading, unit, due_date, is_due_soon } = nextCleaning;
  const color = is_due_soon ? 'warning' : 'info';

  return (
    <Row>
      <Icon name="calendarDue" size={20} color={color} />
      <Row justify="space-between" wrap style={styles.nextCleaning}>
        <Text variant="label" color={color}>
          {t('due.short', { reading: formatReading(due_reading, unit) })}
        </Text>
        {due_date !== null && (
          <Text variant="caption" color={color}>
            {formatFullDate(due_date)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

export function FilterCard({ filter }: { filter: FilterSummary }): ReactElement {
  const { t } = useTranslation('filters');
  const router = useRouter();
  const { role } = useCurrentUser();
  const { serial, next_cleaning } = filter;

  return (
    <Touchable style={componentStyles.card} onPress={() => router.push(`/filters/${serial}`)}>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="heading">{serial}</Text>
          <FilterStatusChip filter={filter} />
        </Row>
        <Text variant="detail" color="textSecondary">
          {describeFilter(filter)}
        </Text>
        {role !== 'oem' && (
          <Text variant="detail" color="textSecondary">
            {filter.organisation_name}
          </Text>
        )}
      </Column>
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {t('cleaningCount', { count: filter.cleaning_count })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('lastCleaned', { date: formatFullDate(filter.last_delivered_at) })}
        </Text>
      </Row>
      {next_cleaning && (
        <>
          <Divider />
          <NextCleaningRow nextCleaning={next_cleaning} />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nextCleaning: { flex: 1, rowGap: 0 },
});
