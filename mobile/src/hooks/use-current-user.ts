import type { Me } from '@sootline/api-client';

import { useAccount } from '@/stores/account-context';

export function useCurrentUser(): Me {
  return useAccount().user;
}

/** For the screens that only OEM users reach. */
export function useCurrentOrganisation(): NonNullable<Me['organisation']> {
  const { organisation, role } = useCurrentUser();
  if (!organisation) throw new Error(`A user with role ${role} has no organisation.`);
  return organisation;
}

export function isAwaitingApproval(user: Me): boolean {
  return user.role === 'oem' && user.organisation?.status !== 'Approved';
}
