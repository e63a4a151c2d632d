import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, updateMe } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contactSchema } from '@/components/account/account-schemas';
import { ContactFields } from '@/components/account/contact-fields';
import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { SubmitButton } from '@/components/submit-button';
import { Card, Screen, showToast, useGoBack } from '@/components/ui';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useStoreUser } from '@/hooks/use-user-query';
import { useApiClient } from '@/stores/account-context';

export function ContactDetailsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const goBack = useGoBack();
  const client = useApiClient();
  const { name, phone, email } = useCurrentUser();
  const storeUser = useStoreUser();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { name, phone: formatPhone(phone) },
  });
  const submit = useFormSubmit(form, async (values) => {
    await storeUser(await updateMe(client, values));
    showToast(t('contact.saved'));
    goBack();
  });

  return (
    <Screen
      title={t('contact.title')}
      subtitle={email}
      onBack={goBack}
      footer={<SubmitButton label={t('common:actions.save')} submit={submit} />}
    >
      <FormProvider {...form}>
        <Card>
          <ContactFields />
        </Card>
      </FormProvider>
      <DiscardChangesDialog hasChanges={submit.hasUnsavedChanges} />
    </Screen>
  );
}
