import { getNotificationPreferences, updateNotificationPreferences } from '@sootline/api-client';
import type { NotificationPreferences } from '@sootline/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { getErrorMessage } from '@/localization';
import { useApiClient } from '@/stores/account-context';

const PREFERENCES_KEY = ['notification-preferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const client = useApiClient();
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => getNotificationPreferences(client) });
}

export function useUpdatePreference(
  name: keyof NotificationPreferences,
): UseMutationResult<NotificationPreferences, Error, boolean> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Quick taps reach the server in order.
    scope: { id: 'notification-preferences' },
    mutationFn: (isEnabled: boolean) =>
      updateNotificationPreferences(client, { [name]: isEnabled }),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      queryClient.setQueryData(PREFERENCES_KEY, preferences);
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
