import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { LinkButton } from '@/components/ui/link-button';
import { MessageState } from '@/components/ui/message-state';
import { Page } from '@/components/ui/page';
import { StandalonePage } from '@/components/ui/standalone-page';

const LOAD_ERROR_TEXT = {
  title: 'This page did not load',
  description: 'You may be offline, or Sootline may have been updated. Reload to carry on.',
};

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found" subtitle="The link may be old or mistyped">
      <Card>
        <MessageState
          icon="searchOff"
          title="There is nothing at this address"
          description="Choose a page from the menu, or start from the jobs that are waiting."
          action={<LinkButton to="/">Go to Job approvals</LinkButton>}
        />
      </Card>
    </Page>
  );
}

/** Replaces a page that throws, or whose chunk fails to load offline or after a deployment. */
export function LoadErrorPage(): ReactNode {
  return (
    <Page title="Page not loaded">
      <Card>
        <MessageState icon="cloudOff" {...LOAD_ERROR_TEXT} action={<ReloadButton />} />
      </Card>
    </Page>
  );
}

/** The same for an error outside the sidebar's layout, such as at sign-in. */
export function CrashPage(): ReactNode {
  return (
    <StandalonePage {...LOAD_ERROR_TEXT}>
      <ReloadButton />
    </StandalonePage>
  );
}

function ReloadButton() {
  return <Button onClick={() => window.location.reload()}>Reload</Button>;
}
