import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, type Pickup } from '@sootline/api-client';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { contactSchema } from '@/components/account/account-schemas';
import { Button, Card, FormTextField, ListRow, Sheet } from '@/components/ui';
import { i18n } from '@/localization';

const MAX_ADDRESS_LENGTH = 500;
const MAX_NAME_LENGTH = 120;

const pickupSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('choose-centre:pickup.addressRequired') }),
  contact_name: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('choose-centre:pickup.nameRequired') }),
  contact_phone: contactSchema.shape.phone,
});

interface PickupEditorProps {
  pickup: Pickup;
  onChange: (pickup: Pickup) => void;
}

/** Shows the pickup address and contact that go with the job, and edits them in a sheet. */
export function PickupEditor({ pickup, onChange }: PickupEditorProps): ReactElement {
  const { t } = useTranslation('choose-centre', { keyPrefix: 'pickup' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const phone = formatPhone(pickup.contact_phone);
  const form = useForm({
    resolver: zodResolver(pickupSchema),
    values: { address: pickup.address, contact_name: pickup.contact_name, contact_phone: phone },
  });
  const applyPickup = form.handleSubmit((values) => {
    onChange(values);
    setIsSheetOpen(false);
  });

  return (
    <Card>
      <ListRow
        icon="truck"
        title={t('summary', { address: pickup.address })}
        subtitle={`${pickup.contact_name}\n${phone}`}
        trailingIcon="edit"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('title')}
        description={t('description')}
        footer={<Button label={t('submit')} onPress={applyPickup} />}
      >
        <FormTextField
          form={form}
          name="address"
          label={t('address')}
          maxLength={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
          multiline
        />
        <FormTextField
          form={form}
          name="contact_name"
          nextField="contact_phone"
          label={t('name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="name"
        />
        <FormTextField
          form={form}
          name="contact_phone"
          label={t('phone')}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
          onSubmitEditing={applyPickup}
        />
      </Sheet>
    </Card>
  );
}
