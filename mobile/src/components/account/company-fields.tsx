import { getGstinStateCode, hasGstinChecksumWarning } from '@sootline/api-client';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField, FormTextField, Notice } from '@/components/ui';
import { useStateOptions } from '@/hooks/use-state-options';

import type { CompanyValues } from './account-schemas';

/** The fields of `companySchema`, bound to the nearest FormProvider. */
export function CompanyFields(): ReactElement {
  const { t } = useTranslation('auth');
  const form = useFormContext<CompanyValues>();
  const stateOptions = useStateOptions();
  const gstin = useWatch({ control: form.control, name: 'gstin' });

  function selectStateOfGstin(input: string): void {
    const stateCode = getGstinStateCode(input);
    if (stateCode) form.setValue('state_code', stateCode, { shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        form={form}
        name="company_name"
        nextField="gstin"
        label={t('fields.companyName')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
      />
      <FormTextField
        form={form}
        name="gstin"
        nextField="address"
        label={t('fields.gstin')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onChangeText={selectStateOfGstin}
      />
      {hasGstinChecksumWarning(gstin) && (
        <Notice tone="warning" title={t('checksum.title')} message={t('checksum.message')} />
      )}
      <FormSelectField
        form={form}
        name="state_code"
        label={t('fields.state')}
        options={stateOptions}
      />
      <FormTextField
        form={form}
        name="address"
        label={t('fields.address')}
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
      />
    </>
  );
}
