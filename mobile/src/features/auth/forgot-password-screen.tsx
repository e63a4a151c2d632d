import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { ResetCodeStep } from './reset-code-step';
import { ResetEmailStep } from './reset-email-step';

export function ForgotPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [hasCode, setHasCode] = useState(false);

  function openCodeStep(confirmedEmail: string): void {
    setEmail(confirmedEmail);
    setHasCode(true);
  }

  return hasCode ? (
    <ResetCodeStep email={email} onRequestCode={() => setHasCode(false)} />
  ) : (
    <ResetEmailStep initialEmail={email} onContinue={openCodeStep} />
  );
}
