import type { FilterSummary } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { joinDetails } from '@/lib/format';
import { componentStyles } from '@/theme';

import { describeFilter, formatFullDate, formatReading, isOverdue } from './filter-text';

function FilterStatusChip({ filter }: { filter: FilterSummary }): ReactElement | null {
  const { t } = useTranslation(['filters', 'job']);
  const { qc_pass, next_cleaning } = filter;

  if (!qc_pass) return <Chip tone="danger" label={t('job:verdict.failed')} />;
  if (!next_cleaning?.is_due_soon) return null;
  return <Chip tone="warning" label={t(isOverdue(next_cleaning) ? 'due.overdue' : 'due.soon')} />;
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
          {joinDetails(describeFilter(filter), role !== 'oem' && filter.organisation_name)}
        </Text>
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
          <Row>
            <Icon name="calendarDue" size={20} color="info" />
            <Text variant="label" color="info">
              {joinDetails(
                t('due.short', {
                  reading: formatReading(next_cleaning.due_reading, next_cleaning.unit),
                }),
                next_cleaning.due_date && formatFullDate(next_cleaning.due_date),
              )}
            </Text>
          </Row>
        </>
      )}
    </Touchable>
  );
}
