import { zodResolver } from '@hookform/resolvers/zod';
import { parseGstin, resubmitOrganisation, updateOrganisation } from '@sootline/api-client';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { companySchema } from '@/components/account/account-schemas';
import type { CompanyValues } from '@/components/account/account-schemas';
import { CompanyFields } from '@/components/account/company-fields';
import { DiscardChangesDialog } from '@/components/discard-changes-dialog';
import { SubmitButton } from '@/components/submit-button';
import { Card, ConfirmDialog, Notice, Screen, showToast, useGoBack } from '@/components/ui';
import { useCurrentOrganisation, useCurrentUser } from '@/hooks/use-current-user';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useStoreUser } from '@/hooks/use-user-query';
import { useApiClient } from '@/stores/account-context';

export function CompanyDetailsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const goBack = useGoBack();
  const client = useApiClient();
  const user = useCurrentUser();
  const { id, name, gstin, state_code, address, status, reject_reason } = useCurrentOrganisation();
  const storeUser = useStoreUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: { company_name: name, gstin, state_code, address },
  });
  const submit = useFormSubmit(form, saveCompany, { name: 'company_name' });
  const typedGstin = parseGstin(useWatch({ control: form.control, name: 'gstin' }));
  const willLoseApproval = status === 'Approved' && typedGstin.ok && typedGstin.value !== gstin;
  const isRejected = status === 'Rejected';

  async function saveCompany({ company_name, ...fields }: CompanyValues): Promise<void> {
    let organisation = await updateOrganisation(client, id, { name: company_name, ...fields });
    if (organisation.status === 'Rejected' && isRejected) {
      organisation = await resubmitOrganisation(client, id);
    }
    await storeUser({ ...user, organisation });
    showToast(t(organisation.status === status ? 'company.saved' : 'company.resubmitted'));
    goBack();
  }

  async function confirmOrSubmit(): Promise<void> {
    if (willLoseApproval && (await form.trigger())) setIsConfirming(true);
    else await submit.submitForm();
  }

  return (
    <Screen
      title={t('company.title')}
      onBack={goBack}
      footer={
        <SubmitButton
          label={t(isRejected ? 'company.resubmit' : 'common:actions.save')}
          submit={{ ...submit, submitForm: confirmOrSubmit }}
        />
      }
    >
      {isRejected && reject_reason && (
        <Notice tone="danger" title={t('auth:approval.reason')} message={reject_reason} />
      )}
      <FormProvider {...form}>
        <Card>
          <CompanyFields />
        </Card>
      </FormProvider>
      {status === 'Approved' && <Notice message={t('company.gstinHint')} />}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('company.gstinChange.title')}
        message={t('company.gstinChange.message')}
        confirmLabel={t('company.gstinChange.confirm')}
        onConfirm={() => {
          setIsConfirming(false);
          void submit.submitForm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
      <DiscardChangesDialog hasChanges={submit.hasUnsavedChanges} />
    </Screen>
  );
}
