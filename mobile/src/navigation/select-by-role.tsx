import type { ComponentType, ReactElement } from 'react';

import { useCurrentUser } from '@/hooks/use-current-user';

/** Create a route that has one URL for both roles, so that a link works for whoever opens it. */
export function selectByRole(screens: { oem: ComponentType; staff: ComponentType }): ComponentType {
  return function RoleRoute(): ReactElement {
    return useCurrentUser().role === 'oem' ? <screens.oem /> : <screens.staff />;
  };
}
