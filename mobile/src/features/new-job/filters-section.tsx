import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  FormSelectField,
  FormTextField,
  IconButton,
  Row,
} from '@/components/ui';
import { useServices } from '@/services/services-context';
import { sizes } from '@/theme';

import { createFilterValues } from './form-values';
import { FILTER_TYPES, MAX_FILTER_COUNT } from './job-form';
import type { JobForm } from './job-form';
import { ScanSerialButton } from './scan-serial-button';
import { SerialNotes } from './serial-notes';

interface FiltersSectionProps {
  form: JobForm;
  /** The result of `findDuplicateSerials`. */
  duplicateOfIndexes: (number | null)[];
  /** The job being edited. */
  jobId?: string;
}

export function FiltersSection(props: FiltersSectionProps): ReactElement {
  const { form, duplicateOfIndexes, jobId } = props;
  const { t } = useTranslation(['new-job', 'common']);
  const { createId } = useServices();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'filters' });
  const typeOptions = FILTER_TYPES.map((value) => ({
    value,
    label: t(`common:filterType.${value}`),
  }));

  function getDuplicateError(index: number): string | undefined {
    const firstIndex = duplicateOfIndexes[index] ?? null;
    return firstIndex === null
      ? undefined
      : t('errors.duplicateSerial', { number: firstIndex + 1 });
  }

  function addFilter(): void {
    append(createFilterValues(createId()), { focusName: `filters.${fields.length}.serial` });
  }

  return (
    <Card
      title={t('filters.title')}
      accessory={t('countOfLimit', { current: fields.length, limit: MAX_FILTER_COUNT })}
    >
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          {index > 0 && <Divider />}
          <FormTextField
            form={form}
            name={`filters.${index}.serial`}
            nextField={index + 1 < fields.length ? `filters.${index + 1}.serial` : undefined}
            label={t('filters.serial', { number: index + 1 })}
            error={getDuplicateError(index)}
            isInvalid={duplicateOfIndexes.includes(index)}
            autoCapitalize="characters"
            autoCorrect={false}
            accessory={<ScanSerialButton form={form} index={index} />}
          />
          {!getDuplicateError(index) && <SerialNotes form={form} index={index} jobId={jobId} />}
          <Row style={styles.typeRow}>
            <View style={styles.typeField}>
              <FormSelectField
                form={form}
                name={`filters.${index}.type`}
                label={t('filters.type', { number: index + 1 })}
                options={typeOptions}
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                icon="delete"
                size={sizes.control}
                label={t('filters.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </Row>
        </Fragment>
      ))}
      {fields.length < MAX_FILTER_COUNT && (
        <Button variant="secondary" icon="add" label={t('filters.add')} onPress={addFilter} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  typeRow: { alignItems: 'flex-end' },
  typeField: { flex: 1 },
});
