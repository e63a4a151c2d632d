import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  Button,
  Card,
  Column,
  FormTextField,
  Icon,
  Row,
  SwitchField,
  Text,
  useFontScale,
  useIsLargeText,
} from '@/components/ui';
import { formatNumber, joinDetails } from '@/lib/format';
import { spacing } from '@/theme';

import { useCurrentVehicle } from './current-vehicle-context';
import { parseVehicle, VEHICLE_FIELDS } from './job-form';
import type { JobForm } from './job-form';
import { VehicleSuggestions } from './vehicle-suggestions';

/** Two fields share a row while each has this width, at the default text size. */
const MIN_FIELD_WIDTH = 130;

interface VehicleSectionProps {
  form: JobForm;
  hasSuggestions: boolean;
}

function VehicleSummary(props: { form: JobForm; onEdit: () => void }): ReactElement | null {
  const { form, onEdit } = props;
  const { t } = useTranslation(['new-job', 'common']);
  const vehicle = useWatch({ control: form.control, compute: parseVehicle });
  const isLargeText = useIsLargeText();
  if (!vehicle) return null;
  const { odometerKm, engineHours } = vehicle;

  return (
    <Card>
      <Row gap="md" style={isLargeText && styles.stackedSummary}>
        {!isLargeText && <Icon name="checkCircle" size={24} color="primary" />}
        <Column gap="xs" style={!isLargeText && styles.summaryText}>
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

function VehicleFields(props: VehicleSectionProps & { onDone: () => void }): ReactElement {
  const { form, hasSuggestions, onDone } = props;
  const currentVehicle = useCurrentVehicle();
  const { t } = useTranslation(['new-job', 'common']);
  const { field: noOdometerField } = useController({
    control: form.control,
    name: 'hasNoOdometer',
  });
  const hasNoOdometer = noOdometerField.value;
  const halfFieldStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useFontScale(),
  };

  function getReadingHint(lastReading?: number | null): string | undefined {
    return lastReading ? t('vehicle.lastReading', { value: formatNumber(lastReading) }) : undefined;
  }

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
      {hasSuggestions && <VehicleSuggestions form={form} />}
      <Row wrap gap="md" style={styles.fieldRow}>
        <FormTextField
          form={form}
          name="make"
          nextField="model"
          label={t('vehicle.make')}
          autoCapitalize="words"
          autoCorrect={false}
          style={halfFieldStyle}
        />
        <FormTextField
          form={form}
          name="model"
          nextField="year"
          label={t('vehicle.model')}
          autoCapitalize="words"
          autoCorrect={false}
          style={halfFieldStyle}
        />
      </Row>
      <Row wrap gap="md" style={styles.fieldRow}>
        <FormTextField
          form={form}
          name="year"
          nextField={hasNoOdometer ? 'engineHours' : 'odometerKm'}
          label={t('vehicle.year')}
          inputMode="numeric"
          style={halfFieldStyle}
        />
        {!hasNoOdometer && (
          <FormTextField
            form={form}
            name="odometerKm"
            nextField="engineHours"
            label={t('vehicle.odometer')}
            suffix={t('vehicle.odometerUnit')}
            hint={getReadingHint(currentVehicle?.odometer_km)}
            inputMode="numeric"
            style={halfFieldStyle}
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
        hint={getReadingHint(currentVehicle?.engine_hours)}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={onDone}
      />
    </Card>
  );
}

/** A vehicle that is already valid starts as a summary. An error in it opens the fields. */
export function VehicleSection({ form, hasSuggestions }: VehicleSectionProps): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(() => Boolean(parseVehicle(form.getValues())));
  const { errors } = useFormState({ control: form.control, name: VEHICLE_FIELDS });
  if (isCollapsed && VEHICLE_FIELDS.some((name) => errors[name])) setIsCollapsed(false);

  async function collapseIfValid(): Promise<void> {
    setIsCollapsed(await form.trigger(VEHICLE_FIELDS, { shouldFocus: true }));
  }

  return isCollapsed ? (
    <Animated.View entering={FadeIn}>
      <VehicleSummary form={form} onEdit={() => setIsCollapsed(false)} />
    </Animated.View>
  ) : (
    <VehicleFields form={form} hasSuggestions={hasSuggestions} onDone={collapseIfValid} />
  );
}

const styles = StyleSheet.create({
  summaryText: { flex: 1 },
  stackedSummary: { flexDirection: 'column', alignItems: 'flex-start' },
  // The touch target reaches into the card's padding and gap.
  doneButton: { marginVertical: -spacing.md },
  fieldRow: { alignItems: 'flex-start', rowGap: spacing.md },
});
