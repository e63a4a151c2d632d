import type { ReactNode } from 'react';

import { formatNumber } from '@/lib/format';

import choiceClasses from './choice.module.css';
import classes from './filter-controls.module.css';

interface SegmentedFilterProps<Value> {
  label: string;
  segments: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedFilter<Value extends string>(
  props: SegmentedFilterProps<Value>,
): ReactNode {
  const { label, segments, value, onChange } = props;
  return (
    <div role="group" aria-label={label} className={classes.segments}>
      {segments.map((segment) => (
        <button
          key={segment.value}
          type="button"
          className={`${choiceClasses.choice} ${classes.segment} mantine-focus-auto`}
          aria-pressed={segment.value === value}
          onClick={() => onChange(segment.value)}
        >
          {segment.label}{' '}
          {segment.count !== undefined && <span>{formatNumber(segment.count)}</span>}
        </button>
      ))}
    </div>
  );
}
