import { zodResolver } from '@hookform/resolvers/zod';
import { setFirstPassword } from '@sootline/api-client';
import type { LoginRequest } from '@sootline/api-client';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { newPasswordSchema } from '@/components/account/account-schemas';
import { NewPasswordField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Sheet } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';

import { useCredentialExchange } from './use-credential-exchange';

const firstPasswordSchema = z.object({ password: newPasswordSchema });

interface FirstPasswordSheetProps {
  /** The e-mail address, and the temporary password that the admin issued. Null closes the sheet. */
  credentials: LoginRequest | null;
  onClose: () => void;
}

export function FirstPasswordSheet({
  credentials,
  onClose,
}: FirstPasswordSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const exchangeCredentials = useCredentialExchange();
  const form = useForm({
    resolver: zodResolver(firstPasswordSchema),
    defaultValues: { password: '' },
  });
  const submit = useFormSubmit(form, savePassword, { new_password: 'password' });
  const isOpen = credentials !== null;

  useEffect(() => {
    if (isOpen) form.reset();
  }, [isOpen, form]);

  async function savePassword({ password }: { password: string }): Promise<void> {
    if (!credentials) return;
    const { email, password: temporary_password } = credentials;
    await exchangeCredentials({ email, password }, (client) =>
      setFirstPassword(client, { email, temporary_password, new_password: password }),
    );
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('firstPassword.title')}
      description={t('firstPassword.description')}
      footer={<SubmitButton label={t('firstPassword.action')} submit={submit} />}
    >
      <NewPasswordField form={form} name="password" onSubmitEditing={submit.submitForm} />
    </Sheet>
  );
}
