import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPicker } from '@/components/photo-picker';
import { Column, FormTextField, Text } from '@/components/ui';

import type { ShipmentKind } from './shipment';
import type { ShipmentForm } from './use-shipment-form';

interface ShipmentFieldsProps {
  kind: ShipmentKind;
  shipmentForm: ShipmentForm;
}

export function ShipmentFields({ kind, shipmentForm }: ShipmentFieldsProps): ReactNode {
  const { t } = useTranslation('job-detail', { keyPrefix: 'shipment' });
  const { form, pickerProps } = shipmentForm;

  if (kind === 'receipt') {
    return (
      <>
        <FormTextField
          form={form}
          name="shipment.receiver_name"
          label={t('receiver')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Column gap="sm">
          <Text variant="label">{t('photo')}</Text>
          <PhotoPicker {...pickerProps} maxCount={1} />
        </Column>
      </>
    );
  }
  return (
    <>
      <FormTextField
        form={form}
        name="shipment.carrier"
        nextField="shipment.docket_number"
        label={t('carrier')}
        hint={t('carrierHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="shipment.docket_number"
        nextField="shipment.challan_number"
        label={t('docket')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="shipment.challan_number"
        nextField="shipment.eway_bill_number"
        label={t('challan')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="shipment.eway_bill_number"
        label={t('ewayBill')}
        keyboardType="number-pad"
        returnKeyType="done"
      />
    </>
  );
}
