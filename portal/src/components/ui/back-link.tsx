import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { Icon } from './icon';

/** Links to a list, with the filters that it had if a row of that list opened this page. */
export function BackLink({ label, path }: { label: string; path: string }): ReactNode {
  const listLocation: { pathname: string; search: string } | null = useLocation().state;
  return (
    <Anchor
      component={Link}
      to={listLocation?.pathname === path ? listLocation : path}
      display="inline-flex"
      ml={-6}
      size="sm"
      fw={600}
      c="dimmed"
    >
      <Icon name="chevronLeft" />
      {label}
    </Anchor>
  );
}
