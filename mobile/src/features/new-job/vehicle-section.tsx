import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, FormTextField, Icon, Column, Row, SwitchField, Text } from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { spacing } from '@/theme';

import { parseVehicle, VEHICLE_FIELDS } from './job-form';
import type { JobForm, Vehicle } from './job-form';

function VehicleSummary({
  vehicle,
  onEdit,
}: {
  vehicle: Vehicle;
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const { odometerKm, engineHours } = vehicle;

  return (
    <Card>
      <Row gap="md">
        <Icon name="checkCircle" size={24} color="primary" />
        <Column gap="xs" style={styles.summary}>
          <Text variant="heading">{vehicle.vehicleRegistration}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              `${vehicle.make} ${vehicle.model}`,
              String(vehicle.year),
              odometerKm !== null &&
                t('common:unit.kilometres', { value: formatNumber(odometerKm) }),
              engineHours !== null &&
                t('vehicle.engineHoursValue', { value: formatNumber(engineHours) }),
            )}
          </Text>
        </Column>
        <Button
          variant="text"
          label={t('common:actions.edit')}
          accessibilityLabel={t('vehicle.edit')}
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
}

function VehicleFields({ form, onDone }: { form: JobForm; onDone: () => void }): ReactElement {
  const { t } = useTranslation(['new-job', 'common']);
  const { field: noOdometerField } = useController({
    control: form.control,
    name: 'hasNoOdometer',
  });
  const hasNoOdometer = noOdometerField.value;

  function setHasNoOdometer(value: boolean): void {
    noOdometerField.onChange(value);
    form.clearErrors(['odometerKm', 'engineHours']);
  }

  return (
    <Card
      title={t('vehicle.title')}
      accessory={
        <Button
          variant="text"
          label={t('common:actions.done')}
          onPress={onDone}
          style={styles.doneButton}
        />
      }
    >
      <FormTextField
        form={form}
        name="vehicleRegistration"
        nextField="make"
        label={t('vehicle.registration')}
        hint={t('vehicle.registrationHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Row wrap gap="md" style={styles.fieldRow}>
        <FormTextField
          form={form}
          name="make"
          nextField="model"
          label={t('vehicle.make')}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.halfField}
        />
        <FormTextField
          form={form}
          name="model"
          nextField="year"
          label={t('vehicle.model')}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.halfField}
        />
      </Row>
      <Row wrap gap="md" style={styles.fieldRow}>
        <FormTextField
          form={form}
          name="year"
          nextField={hasNoOdometer ? 'engineHours' : 'odometerKm'}
          label={t('vehicle.year')}
          inputMode="numeric"
          style={styles.halfField}
        />
        {!hasNoOdometer && (
          <FormTextField
            form={form}
            name="odometerKm"
            nextField="engineHours"
            label={t('vehicle.odometer')}
            suffix={t('vehicle.odometerUnit')}
            inputMode="numeric"
            style={styles.halfField}
          />
        )}
      </Row>
      <SwitchField
        label={t('vehicle.noOdometer')}
        description={t('vehicle.noOdometerDescription')}
        value={hasNoOdometer}
        onChange={setHasNoOdometer}
      />
      <FormTextField
        form={form}
        name="engineHours"
        label={t(hasNoOdometer ? 'vehicle.engineHours' : 'vehicle.engineHoursOptional')}
        suffix={t('vehicle.engineHoursUnit')}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={onDone}
      />
    </Card>
  );
}

interface VehicleSectionProps {
  form: JobForm;
  /** When false, a vehicle that is already valid starts as a summary. */
  startsExpanded: boolean;
}

export function VehicleSection({ form, startsExpanded }: VehicleSectionProps): ReactElement {
  const [summary, setSummary] = useState(() =>
    startsExpanded ? undefined : parseVehicle(form.getValues()),
  );

  async function collapseIfValid(): Promise<void> {
    await form.trigger(VEHICLE_FIELDS, { shouldFocus: true });
    setSummary(parseVehicle(form.getValues()));
  }

  return summary ? (
    <VehicleSummary vehicle={summary} onEdit={() => setSummary(undefined)} />
  ) : (
    <VehicleFields form={form} onDone={collapseIfValid} />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  // The touch target reaches into the card's padding and gap.
  doneButton: { marginVertical: -spacing.md },
  fieldRow: { alignItems: 'flex-start', rowGap: spacing.md },
  halfField: { flexGrow: 1, flexBasis: 130 },
});
