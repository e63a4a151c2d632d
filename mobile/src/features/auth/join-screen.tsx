import { useState } from 'react';
import type { ReactElement } from 'react';

import { JoinCodeStep } from './join-code-step';
import { JoinDetailsStep } from './join-details-step';
import type { CheckedInvitation } from './join-details-step';

export function JoinScreen(): ReactElement {
  const [invitation, setInvitation] = useState<CheckedInvitation | null>(null);

  return invitation ? (
    <JoinDetailsStep invitation={invitation} />
  ) : (
    <JoinCodeStep onContinue={setInvitation} />
  );
}
