import type { PropsWithChildren, ReactNode } from 'react';

import { CardSkeleton } from './card-skeleton';
import classes from './column-layout.module.css';

/** A wide and a narrow column, which stack on a narrow window. */
export function ColumnLayout({ children }: PropsWithChildren): ReactNode {
  return <div className={classes.columns}>{children}</div>;
}

export function ColumnLayoutSkeleton(): ReactNode {
  return (
    <ColumnLayout>
      <CardSkeleton lineCount={8} />
      <CardSkeleton lineCount={5} />
    </ColumnLayout>
  );
}
