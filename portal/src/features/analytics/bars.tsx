import type { ReactNode } from 'react';

import classes from './bars.module.css';

/** Illustrates a value that is also given as text. */
export function Bar({ fraction, color }: { fraction: number; color: string }): ReactNode {
  return (
    <div aria-hidden className={classes.track}>
      <div className={classes.fill} style={{ width: `${fraction * 100}%`, background: color }} />
    </div>
  );
}

interface BarListProps {
  items: { label: string; value: number | null; text: string }[];
  color: string;
}

/** Horizontal bars, scaled to the largest value. */
export function BarList({ items, color }: BarListProps): ReactNode {
  const maxValue = Math.max(...items.map(({ value }) => value ?? 0));
  return (
    <dl className={classes.list}>
      {items.map(({ label, value, text }) => (
        <div key={label} className={classes.row}>
          <dt>{label}</dt>
          <dd>
            <Bar fraction={value ? value / maxValue : 0} color={color} />
            <span className={classes.value}>{text}</span>
          </dd>
        </div>
      ))}
    </dl>
  );
}
