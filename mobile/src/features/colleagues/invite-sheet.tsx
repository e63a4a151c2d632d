import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '@/components/account/account-schemas';
import { EmailField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Sheet } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { i18n } from '@/localization';

import { useInvite } from './colleague-queries';

const invitationSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('colleagues:invite.emailRequired') })
    .pipe(emailSchema),
});

interface InviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function InviteSheet({ isOpen, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('colleagues', { keyPrefix: 'invite' });
  const invite = useInvite();
  const form = useForm({ resolver: zodResolver(invitationSchema), defaultValues: { email: '' } });
  const submit = useFormSubmit(form, async ({ email }) => {
    await invite.mutateAsync(email);
    onClose();
  });

  useEffect(() => {
    if (isOpen) form.reset();
  }, [isOpen, form]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      description={t('description')}
      footer={<SubmitButton label={t('action')} submit={submit} />}
    >
      <EmailField
        form={form}
        name="email"
        label={t('email')}
        // Autofill would offer the owner's own address.
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit.submitForm}
      />
    </Sheet>
  );
}
