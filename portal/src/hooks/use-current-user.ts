import type { Me } from '@sootline/api-client';
import { useOutletContext } from 'react-router';

/** Return the signed-in admin, whom the layout passes to each page. */
export function useCurrentUser(): Me {
  return useOutletContext<Me>();
}
