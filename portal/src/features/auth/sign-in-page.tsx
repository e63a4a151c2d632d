import type { LoginRequest } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';

import { FirstPasswordForm } from './first-password-form';
import { SignInForm } from './sign-in-form';

export default function SignInPage(): ReactNode {
  const [temporaryLogin, setTemporaryLogin] = useState<LoginRequest>();

  return temporaryLogin ? (
    <FirstPasswordForm
      temporaryLogin={temporaryLogin}
      onBack={() => setTemporaryLogin(undefined)}
    />
  ) : (
    <SignInForm onPasswordChangeRequired={setTemporaryLogin} />
  );
}
