import { hasErrorCode, type JobDetail } from '@sootline/api-client';
import type { UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { useJobAction, useJobUpdate } from '@/hooks/job-queries';
import { getErrorMessage } from '@/localization';

export interface JobWriteState {
  isBusy: boolean;
  isDone: boolean;
  errorMessage: string | undefined;
}

interface JobWrite<Body> extends JobWriteState {
  /** The body of the request in flight. */
  pendingBody: Body | undefined;
  /** Resolve to true when the server applied the action. Never rejects. */
  sendAction: (body: Body, successMessage: string) => Promise<boolean>;
}

function addFeedback<Body>(mutation: UseMutationResult<JobDetail, Error, Body>): JobWrite<Body> {
  const { mutateAsync, isPending, isSuccess, error, variables } = mutation;

  async function sendAction(body: Body, successMessage: string): Promise<boolean> {
    try {
      await mutateAsync(body);
    } catch (caughtError) {
      // The refetched job replaces the control that would have shown `errorMessage`.
      if (
        hasErrorCode(caughtError, 'invalid_transition') ||
        hasErrorCode(caughtError, 'job_locked')
      ) {
        showToast(getErrorMessage(caughtError), 'error');
      }
      return false;
    }
    showToast(successMessage);
    return true;
  }

  return {
    sendAction,
    pendingBody: isPending ? variables : undefined,
    isBusy: isPending,
    isDone: isSuccess,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}

/** `useJobAction` with the feedback that every action on a job screen gives. */
export function useStageAction<Body extends object>(
  ...parameters: Parameters<typeof useJobAction<Body>>
): JobWrite<Body> {
  return addFeedback(useJobAction(...parameters));
}

/** `useJobUpdate` with the same feedback, for a change that keeps the job's status. */
export function useJobChange<Body>(
  ...parameters: Parameters<typeof useJobUpdate<Body>>
): JobWrite<Body> {
  return addFeedback(useJobUpdate(...parameters));
}
