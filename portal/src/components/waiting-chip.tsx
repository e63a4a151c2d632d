import { useInterval } from '@mantine/hooks';
import { differenceInHours } from 'date-fns';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { formatElapsedTime } from '@/lib/format';

const HIGHLIGHT_AFTER_HOURS = 4;
const TICK_INTERVAL_MS = 30_000;

/** The time since `since`, highlighted once it reaches half a working day. */
export function WaitingChip({ since }: { since: string }): ReactNode {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), TICK_INTERVAL_MS, { autoInvoke: true });

  return (
    <Chip tone={differenceInHours(now, since) >= HIGHLIGHT_AFTER_HOURS ? 'warning' : 'neutral'}>
      {formatElapsedTime(since, now)}
    </Chip>
  );
}
