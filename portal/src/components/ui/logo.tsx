import type { ReactNode } from 'react';

import logoUrl from '@/theme/logo.svg';

export function Logo({ size }: { size: number }): ReactNode {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}
