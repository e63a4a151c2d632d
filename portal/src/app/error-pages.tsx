import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Card } from '@/components/ui/card';
import { MessageState } from '@/components/ui/message-state';
import { Page } from '@/components/ui/page';
import { StandalonePage } from '@/components/ui/standalone-page';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found" subtitle="The link may be old or mistyped">
      <Card>
        <MessageState
          icon="searchOff"
          title="There is nothing at this address"
          description="Choose a page from the menu, or start from the jobs that are waiting."
          action={
            <Button component={Link} to="/">
              Go to Job approvals
            </Button>
          }
        />
      </Card>
    </Page>
  );
}

/** Also shown when a page's chunk fails to load, as it does after a deployment. */
export function CrashPage(): ReactNode {
  return (
    <StandalonePage
      title="This page did not load"
      description="You may be offline, or Sootline may have been updated. Reload to carry on."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </StandalonePage>
  );
}
