import type { JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Sheet, Text } from '@/components/ui';
import { formatTimestamp, joinDetails } from '@/lib/format';
import { formatMeasurement, getVerdictLabel } from '@/lib/qc-result-text';
import { colors, radii, spacing } from '@/theme';

import { MEASUREMENTS, type QcValues } from './qc-form';

interface ConflictSheetProps {
  values: QcValues;
  savedFilter: JobFilter;
  onKeepMine: () => void;
  onKeepSaved: () => void;
  onClose: () => void;
}

interface ComparedValue {
  label: string;
  /** Return an empty string when there is no value. */
  formatValue: (values: QcValues) => string;
}

export function ConflictSheet({
  values,
  savedFilter,
  onKeepMine,
  onKeepSaved,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation(['qc-entry', 'job']);
  const { checked_by_name: name, checked_at: savedAt } = savedFilter;

  const comparedValues: ComparedValue[] = [
    ...MEASUREMENTS.flatMap((measurement) =>
      (['before', 'after'] as const).map((side) => ({
        label: t(`${measurement.name}.${side}`),
        formatValue: ({ [measurement[`${side}Field`]]: value }: QcValues) =>
          value === null ? '' : `${formatMeasurement(value)} ${t(`${measurement.name}.unit`)}`,
      })),
    ),
    {
      label: t('result.title'),
      formatValue: (source) =>
        joinDetails(
          source.qc_pass !== null && getVerdictLabel(source),
          source.failure_reason && t(`job:failureReason.${source.failure_reason}`),
          source.failure_note,
        ),
    },
  ];

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('conflict.title')}
      description={
        name && savedAt
          ? t('conflict.savedBy', { name, time: formatTimestamp(savedAt) })
          : t('conflict.newRound')
      }
      footer={
        <>
          <Button label={t('conflict.keepMine')} onPress={onKeepMine} />
          <Button label={t('conflict.keepSaved')} variant="secondary" onPress={onKeepSaved} />
        </>
      }
    >
      <Column gap="xs">
        <Row aria-hidden style={styles.row}>
          <Text style={styles.cell} />
          <Text variant="label" style={styles.cell}>
            {t('conflict.mine')}
          </Text>
          <Text variant="label" style={styles.cell}>
            {t('conflict.saved')}
          </Text>
        </Row>
        {comparedValues.map(({ label, formatValue }) => {
          const mine = formatValue(values) || t('conflict.empty');
          const saved = formatValue(savedFilter) || t('conflict.empty');
          const variant = mine === saved ? 'detail' : 'label';
          return (
            <Row
              key={label}
              accessible
              aria-label={t('conflict.row', { label, mine, saved })}
              style={[styles.row, mine !== saved && styles.differentRow]}
            >
              <Text variant="caption" color="textSecondary" style={styles.cell}>
                {label}
              </Text>
              <Text variant={variant} isTabular style={styles.cell}>
                {mine}
              </Text>
              <Text variant={variant} isTabular style={styles.cell}>
                {saved}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm, borderRadius: radii.sm },
  differentRow: { backgroundColor: colors.warningSoft },
  cell: { flex: 1 },
});
