import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Divider, FormTextField, SwitchField } from '@/components/ui';

import type { JobForm } from './job-form';

export function NotesSection({ form }: { form: JobForm }): ReactElement {
  const { t } = useTranslation('new-job');
  const { field } = useController({ control: form.control, name: 'isVehicleOffRoad' });

  return (
    <Card>
      <SwitchField
        label={t('offRoad.label')}
        description={t('offRoad.description')}
        value={field.value}
        onChange={field.onChange}
      />
      <Divider />
      <FormTextField
        form={form}
        name="notes"
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        multiline
      />
    </Card>
  );
}
