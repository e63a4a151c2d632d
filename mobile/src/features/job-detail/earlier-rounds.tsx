import type { JobDetail, JobFilter, QcRound } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { getAfterImages, getPhotoViewerHref } from '@/lib/job-images';
import { formatMeasurement, getVerdictLabel } from '@/lib/qc-result-text';

/** One row for each earlier round of `filter`. A row opens that round's after photos. */
export function EarlierRounds({ job, filter }: { job: JobDetail; filter: JobFilter }): ReactNode {
  const { t } = useTranslation(['job-detail', 'job', 'qc-entry']);
  const router = useRouter();

  function describeRound(round: QcRound) {
    const { back_pressure_before_kpa: before, back_pressure_after_kpa: after } = round;
    return joinDetails(
      before !== null &&
        after !== null &&
        !round.is_not_cleaned &&
        t('results.pressureRange', {
          before: formatMeasurement(before),
          after: formatMeasurement(after),
        }),
      round.cleaning_method && t(`qc-entry:method.${round.cleaning_method}`),
      round.failure_reason && t(`job:failureReason.${round.failure_reason}`),
    );
  }

  return filter.earlier_rounds.map((round) => {
    const [image] = getAfterImages(job, { id: filter.id, round_number: round.round_number });
    return (
      <Fragment key={round.round_number}>
        <Divider />
        <ListRow
          icon="rework"
          title={joinDetails(
            t('job:round', { number: round.round_number }),
            round.qc_pass !== null && getVerdictLabel(round),
          )}
          subtitle={describeRound(round) || t('results.noValues')}
          trailingIcon="gallery"
          onPress={image && (() => router.push(getPhotoViewerHref(job.id, image)))}
        />
      </Fragment>
    );
  });
}
