import type { ReactNode } from 'react';

import { tones, type Tone } from '@/theme/tokens';

import classes from './chip.module.css';

interface ChipProps {
  tone: Tone;
  children: ReactNode;
}

export function Chip({ tone, children }: ChipProps): ReactNode {
  return (
    <span
      className={classes.chip}
      style={{ color: tones[tone].text, background: tones[tone].background }}
    >
      {children}
    </span>
  );
}
