import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function LinkButton({ to, children }: { to: string; children: string }): ReactNode {
  return (
    <Button component={Link} to={to}>
      {children}
    </Button>
  );
}
