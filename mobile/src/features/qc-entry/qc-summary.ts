import { joinDetails } from '@/lib/format';
import { getVerdictLabel } from '@/lib/qc-result-text';
import type { QcInput } from '@/lib/qc-values';
import { i18n } from '@/localization';

import { applyResult, getUnit, MEASUREMENTS, type Measurement } from './qc-form';

interface QcSummaryRow {
  label: string;
  text: string;
}

/** Return the verdict with its reason and note, or an empty string when there is no verdict. */
export function formatResult(input: QcInput): string {
  return joinDetails(
    input.qc_pass !== null && getVerdictLabel(input),
    input.failure_reason && i18n.t(`job:failureReason.${input.failure_reason}`),
    input.failure_note,
  );
}

/** Ask the user to check each of `measurements`, whose after value is above its before value. */
export function describeIncreases(input: QcInput, measurements: Measurement[]): string {
  const t = i18n.getFixedT(null, 'qc-entry');
  const sentences = measurements.map((measurement) =>
    t('increase.line', {
      title: t(`${measurement.name}.title`),
      before: input[measurement.beforeField],
      after: input[measurement.afterField],
      unit: t(`unit.${getUnit(measurement, input.pressureUnit)}`),
    }),
  );
  return [...sentences, t('increase.advice')].join(' ');
}

/** Return one row for each field, in the form's order. Numbers are exactly as typed. */
export function listSummaryRows(typedInput: QcInput): QcSummaryRow[] {
  const t = i18n.getFixedT(null, 'qc-entry');
  const input = applyResult(typedInput);
  const rows = [
    ...MEASUREMENTS.flatMap((measurement) =>
      (['before', 'after'] as const).map((side) => {
        const text = input[measurement[`${side}Field`]].trim();
        const unit = t(`unit.${getUnit(measurement, input.pressureUnit)}`);
        return { label: t(`${measurement.name}.${side}`), text: text && `${text}\u00a0${unit}` };
      }),
    ),
    {
      label: t('method.title'),
      text: input.cleaning_method && t(`method.${input.cleaning_method}`),
    },
    { label: t('result.title'), text: formatResult(input) },
  ];
  return rows.map(({ label, text }) => ({ label, text: text || t('empty') }));
}
