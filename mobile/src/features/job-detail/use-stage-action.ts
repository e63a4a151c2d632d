import { hasErrorCode } from '@sootline/api-client';

import { showToast } from '@/components/ui';
import { useJobAction } from '@/hooks/job-queries';
import { getErrorMessage } from '@/localization';

interface StageAction<Body> {
  /** Resolve to true when the server applied the action. Never rejects. */
  sendAction: (body: Body, successMessage: string) => Promise<boolean>;
  isBusy: boolean;
  errorMessage: string | undefined;
}

/** `useJobAction` with the feedback that every action on a job screen gives. */
export function useStageAction<Body extends object>(
  ...parameters: Parameters<typeof useJobAction<Body>>
): StageAction<Body> {
  const { mutateAsync, isPending, error } = useJobAction(...parameters);

  async function sendAction(body: Body, successMessage: string): Promise<boolean> {
    try {
      await mutateAsync(body);
    } catch (caughtError) {
      // The refetched job replaces the control that would have shown `errorMessage`.
      if (hasErrorCode(caughtError, 'invalid_transition')) {
        showToast(getErrorMessage(caughtError), 'error');
      }
      return false;
    }
    showToast(successMessage);
    return true;
  }

  return {
    sendAction,
    isBusy: isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
