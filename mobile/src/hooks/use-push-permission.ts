import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

const PERMISSION_QUERY_KEY = ['push-permission'];
const WAS_REQUESTED_KEY = 'push-permission-requested';

/** Read again on return to the foreground, which follows a visit to the system settings. */
export function useIsPushDenied(): boolean {
  const { push } = useServices();
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.hasPermission(),
    meta: { isPersisted: false },
  });
  return hasPermission === false;
}

/** Show the system's prompt once for each installation. Android would repeat it after a refusal. */
export function usePushPermissionPrompt(): void {
  const { push, storage } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function requestOnce(): Promise<void> {
      if (await storage.getItem(WAS_REQUESTED_KEY)) return;
      await push.requestPermission();
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
      await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    }
    void requestOnce();
  }, [push, storage, queryClient]);
}
