import type { Analytics, FailureCount, StageTime } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarRow } from '@/components/bar-row';
import { Card, Column, StatTile, StatTileRow, Text } from '@/components/ui';
import { formatNumber } from '@/lib/format';
import { listStages } from '@/lib/job-stages';
import { formatReduction } from '@/lib/qc-result-text';
import { i18n } from '@/localization';

/** The stages whose duration the centre controls. */
const CENTRE_STAGES = listStages('CentreSelected', 'Delivery');

const HOURS_PER_DAY = 24;

function formatDays(dayCount: number): string {
  if (dayCount < 1) {
    return i18n.t('centre:figures.hours', { value: formatNumber(dayCount * HOURS_PER_DAY, 1) });
  }
  const value = formatNumber(dayCount, 1);
  return i18n.t('centre:figures.days', { count: Number(dayCount.toFixed(1)), value });
}

function formatPercent(percent: number): string {
  return i18n.t('centre:figures.percent', { value: formatNumber(percent, 1) });
}

interface FigureTileProps {
  label: string;
  /** Null means no data, which is not zero. */
  value: number | null;
  formatValue?: (value: number) => string;
}

function FigureTile({ label, value, formatValue = formatNumber }: FigureTileProps): ReactElement {
  const { t } = useTranslation('centre');
  if (value === null) {
    return <StatTile label={label} value={t('figures.noData')} color="textSecondary" />;
  }
  return <StatTile label={label} value={formatValue(value)} />;
}

function ResultTiles({ totals }: Pick<Analytics, 'totals'>): ReactElement {
  const { t } = useTranslation('centre', { keyPrefix: 'figures' });

  return (
    <>
      <StatTileRow>
        <FigureTile
          label={t('turnaround')}
          value={totals.turnaround_days}
          formatValue={formatDays}
        />
        <FigureTile
          label={t('reduction')}
          value={totals.back_pressure_reduction_percent}
          formatValue={formatReduction}
        />
      </StatTileRow>
      <StatTileRow>
        <FigureTile
          label={t('passRate')}
          value={totals.pass_rate_percent}
          formatValue={formatPercent}
        />
        <FigureTile
          label={t('firstRoundPassRate')}
          value={totals.first_round_pass_rate_percent}
          formatValue={formatPercent}
        />
      </StatTileRow>
      <StatTileRow>
        <FigureTile
          label={t('filters', { count: totals.filter_count })}
          value={totals.filter_count}
        />
        <FigureTile
          label={t('disputes', { count: totals.dispute_count })}
          value={totals.dispute_count}
        />
      </StatTileRow>
    </>
  );
}

function StageTimesCard({ stages }: { stages: StageTime[] }): ReactElement {
  const { t } = useTranslation(['centre', 'common']);
  const centreStages = stages.filter(({ status }) => CENTRE_STAGES.includes(status));
  const maxDayCount = Math.max(...centreStages.map(({ average_days }) => average_days ?? 0));

  return (
    <Card title={t('figures.stages')}>
      {centreStages.map(({ status, average_days }) => (
        <BarRow
          key={status}
          label={t(`common:status.${status}`)}
          value={average_days === null ? t('figures.noData') : formatDays(average_days)}
          fraction={average_days ? average_days / maxDayCount : 0}
        />
      ))}
    </Card>
  );
}

function FailureReasonsCard({ failures }: { failures: FailureCount[] }): ReactElement {
  const { t } = useTranslation(['centre', 'common', 'job']);
  const maxFilterCount = Math.max(...failures.map(({ filter_count }) => filter_count));

  return (
    <Card title={t('figures.failures')}>
      {failures.map(({ reason, filter_count }) => (
        <BarRow
          key={reason}
          label={t(`job:failureReason.${reason}`)}
          value={t('common:filterCount', { count: filter_count })}
          fraction={filter_count / maxFilterCount}
          color="danger"
        />
      ))}
    </Card>
  );
}

export function CentreFigures({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('centre', { keyPrefix: 'figures' });
  const { job_count, totals, stages, failure_reasons } = analytics;
  const hasDeliveries = totals.delivered_job_count > 0;

  return (
    <>
      <Card title={t('title')}>
        <Column gap="sm">
          <StatTileRow>
            <FigureTile label={t('submitted', { count: job_count })} value={job_count} />
            <FigureTile
              label={t('delivered', { count: totals.delivered_job_count })}
              value={totals.delivered_job_count}
            />
          </StatTileRow>
          {hasDeliveries && <ResultTiles totals={totals} />}
        </Column>
        <Text variant="caption" color="textSecondary">
          {t(hasDeliveries ? 'basis' : 'noDeliveries')}
        </Text>
      </Card>
      {hasDeliveries && <StageTimesCard stages={stages} />}
      {failure_reasons.length > 0 && <FailureReasonsCard failures={failure_reasons} />}
    </>
  );
}
