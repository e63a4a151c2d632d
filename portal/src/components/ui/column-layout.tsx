import type { PropsWithChildren, ReactNode } from 'react';

import classes from './column-layout.module.css';

/** A wide and a narrow column, which stack on a narrow window. */
export function ColumnLayout({ children }: PropsWithChildren): ReactNode {
  return <div className={classes.columns}>{children}</div>;
}
