import type { ReactElement } from 'react';

import { AccountProvider } from '@/stores/account-context';
import { LiveUpdatesProvider } from '@/stores/live-updates-context';
import { getCacheScope } from '@/stores/query-cache/query-persistence';
import { useSession } from '@/stores/session-context';
import { SubmissionQueueProvider } from '@/stores/submission-queue-context';

import { AccountNavigator } from './account-navigator';

export function AccountLayout(): ReactElement | null {
  const session = useSession((state) => state.session);
  if (!session) return null;

  // A move to another centre starts with an empty cache, as another account does.
  return (
    <AccountProvider key={getCacheScope(session.user)} session={session}>
      <LiveUpdatesProvider>
        <SubmissionQueueProvider>
          <AccountNavigator />
        </SubmissionQueueProvider>
      </LiveUpdatesProvider>
    </AccountProvider>
  );
}
