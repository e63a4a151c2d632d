import type { JobFilter } from '@sootline/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Notice, Row, Sheet, Text, useIsLargeText } from '@/components/ui';
import { formatTimestamp } from '@/lib/format';
import type { QcInput } from '@/lib/qc-values';
import { colors, radii, spacing } from '@/theme';

import { toQcInput } from './qc-form';
import { listSummaryRows } from './qc-summary';

interface ConflictSheetProps {
  isOpen: boolean;
  input: QcInput;
  savedFilter: JobFilter;
  /** True when `input` was entered for an earlier round than that of `savedFilter`. */
  isNewRound: boolean;
  warning: string | undefined;
  onKeepMine: () => void;
  onKeepSaved: () => void;
  onClose: () => void;
}

export function ConflictSheet({
  isOpen,
  input,
  savedFilter,
  isNewRound,
  warning,
  onKeepMine,
  onKeepSaved,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation('qc-entry');
  const isLargeText = useIsLargeText();
  const { checked_by_name: name, checked_at: savedAt } = savedFilter;
  const savedRows = listSummaryRows(toQcInput(savedFilter, input.pressureUnit));

  function getDescription() {
    if (isNewRound) return t('conflict.newRound', { number: savedFilter.round_number });
    return name && savedAt
      ? t('conflict.savedBy', { name, time: formatTimestamp(savedAt) })
      : t('refusal.version_conflict');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('conflict.title')}
      description={getDescription()}
      footer={
        <>
          <Button label={t('conflict.keepMine')} onPress={onKeepMine} />
          <Button
            label={t(isNewRound ? 'discard.action' : 'conflict.keepSaved')}
            variant="secondary"
            onPress={onKeepSaved}
          />
        </>
      }
    >
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      <Column gap="xs">
        <Row aria-hidden style={styles.row}>
          {!isLargeText && <Text style={styles.cell} />}
          <Text variant="label" style={styles.cell}>
            {t('conflict.mine')}
          </Text>
          <Text variant="label" style={styles.cell}>
            {t('conflict.saved')}
          </Text>
        </Row>
        {listSummaryRows(input).map(({ label, text: mine }, index) => {
          const saved = savedRows[index]?.text ?? '';
          const variant = mine === saved ? 'detail' : 'label';
          return (
            <Row
              key={label}
              wrap={isLargeText}
              accessible
              aria-label={t('conflict.row', { label, mine, saved })}
              style={[styles.row, mine !== saved && styles.differentRow]}
            >
              <Text
                variant="caption"
                color="textSecondary"
                style={isLargeText ? styles.stackedLabel : styles.cell}
              >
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
  stackedLabel: { width: '100%' },
});
