import type { LoginRequest } from '@sootline/api-client';
import { useState, type ReactNode } from 'react';

import { FirstPasswordForm } from './first-password-form';
import { ResetCodeForm, ResetRequestForm } from './reset-password-forms';
import { SignInForm } from './sign-in-form';

type Step =
  | { name: 'sign-in' }
  | { name: 'first-password'; temporaryLogin: LoginRequest }
  | { name: 'reset-request' | 'reset-code'; email: string };

export default function SignInPage(): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'sign-in' });
  const showSignIn = () => setStep({ name: 'sign-in' });
  const showResetRequest = (email: string) => setStep({ name: 'reset-request', email });

  switch (step.name) {
    case 'sign-in':
      return (
        <SignInForm
          onPasswordChangeRequired={(temporaryLogin) =>
            setStep({ name: 'first-password', temporaryLogin })
          }
          onForgotPassword={showResetRequest}
        />
      );
    case 'first-password':
      return <FirstPasswordForm temporaryLogin={step.temporaryLogin} onBack={showSignIn} />;
    case 'reset-request':
      return (
        <ResetRequestForm
          email={step.email}
          onSent={(email) => setStep({ name: 'reset-code', email })}
          onBack={showSignIn}
        />
      );
    case 'reset-code':
      return <ResetCodeForm email={step.email} onBack={() => showResetRequest(step.email)} />;
  }
}
