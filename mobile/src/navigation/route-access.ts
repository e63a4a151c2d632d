import type { Me } from '@sootline/api-client';

import { isAwaitingApproval } from '@/hooks/use-current-user';

/** Who may open the routes in each group directory under `app/(account)`. */
const GROUP_GUARDS: Partial<Record<string, (user: Me) => boolean>> = {
  '(oem)': (user) => user.role === 'oem',
  '(approved)': (user) => !isAwaitingApproval(user),
  '(unapproved)': isAwaitingApproval,
  '(owner)': (user) => user.is_owner,
  '(staff)': (user) => user.role === 'technician' || user.role === 'centre_manager',
  '(manager)': (user) => user.role === 'centre_manager',
};

/** Return the screen names of the route files, among `routeFiles`, that are in `directory`. */
export function listRouteNames(routeFiles: string[], directory: string): string[] {
  const prefix = `./${directory}/`;
  return routeFiles
    .filter((file) => file.startsWith(prefix))
    .map((file) => file.slice(prefix.length).replace(/\.tsx$/, ''));
}

/** Every group in `routeName` must admit `user`. A group without a guard admits nobody. */
export function canOpenRoute(user: Me, routeName: string): boolean {
  const groups = routeName.split('/').filter((segment) => segment.startsWith('('));
  return groups.every((group) => GROUP_GUARDS[group]?.(user) ?? false);
}
