import type { ReactElement } from 'react';

import { AwaitingApprovalScreen } from '@/features/auth/awaiting-approval-screen';
import { JobsScreen } from '@/features/job-list/jobs-screen';
import { QueueScreen } from '@/features/job-list/queue-screen';
import { isAwaitingApproval, useCurrentUser } from '@/hooks/use-current-user';

/** Every account's stack starts at `/`, so Back leads somewhere valid after a status change. */
export function HomeScreen(): ReactElement {
  const user = useCurrentUser();
  if (isAwaitingApproval(user)) return <AwaitingApprovalScreen />;
  return user.role === 'oem' ? <JobsScreen /> : <QueueScreen />;
}
