import type { JobStatus } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

const STAGE_COUNT = 8;

/** The index of each status's segment. A job that left the flow has none. */
const STAGE_INDEXES: Record<JobStatus, number | null> = {
  Submitted: 0,
  Approved: 1,
  CentreSelected: 2,
  Accepted: 3,
  Logistics: 3,
  Processing: 4,
  QualityCheck: 5,
  Delivery: 6,
  Delivered: 7,
  Disputed: 7,
  Closed: STAGE_COUNT,
  Rejected: null,
  Cancelled: null,
};

export function StageProgress({ status }: { status: JobStatus }): ReactElement | null {
  const { t } = useTranslation();
  const currentIndex = STAGE_INDEXES[status];
  if (currentIndex === null) {
    return null;
  }
  const stageNumber = Math.min(currentIndex + 1, STAGE_COUNT);
  const currentColor = status === 'Disputed' ? colors.danger : colors.accent;

  return (
    <View
      accessible
      role="img"
      aria-label={t('stageProgress', { stageNumber, stageCount: STAGE_COUNT })}
      style={styles.track}
    >
      {Array.from({ length: STAGE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex && { backgroundColor: colors.primary },
            index === currentIndex && { backgroundColor: currentColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: radii.full, backgroundColor: colors.disabled },
});
