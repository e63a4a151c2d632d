import type { Vehicle } from '@sootline/api-client';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListRow, Text } from '@/components/ui';
import { joinDetails } from '@/lib/format';
import { useServices } from '@/services/services-context';
import { colors, radii, spacing } from '@/theme';

import { copyFilterValues, getVehicleValues } from './form-values';
import type { JobForm } from './job-form';
import { useKnownVehicles } from './use-known-vehicles';

const MAX_SUGGESTION_COUNT = 3;

export function VehicleSuggestions({ form }: { form: JobForm }): ReactElement | null {
  const knownVehicles = useKnownVehicles(form);
  const { t } = useTranslation(['new-job', 'common']);
  const { createId, haptics } = useServices();
  const [suggestedSerials, setSuggestedSerials] = useState<string[]>([]);
  const hasMake = useWatch({ control: form.control, name: 'make', compute: Boolean });

  function fillVehicle(vehicle: Vehicle): void {
    const { hasNoOdometer, ...textValues } = getVehicleValues(vehicle);
    form.setValue('hasNoOdometer', hasNoOdometer);
    for (const name of ['vehicleRegistration', 'make', 'model', 'year'] as const) {
      form.setValue(name, textValues[name], { shouldValidate: true });
    }
    const hasTypedSerial = form
      .getValues('filters')
      .some(({ serial }) => serial.trim() !== '' && !suggestedSerials.includes(serial));
    if (!hasTypedSerial) {
      form.setValue('filters', copyFilterValues(vehicle, createId));
      form.clearErrors('filters');
      setSuggestedSerials(vehicle.filters.map(({ serial }) => serial));
    }
    haptics.notifySelection();
    form.setFocus(hasNoOdometer ? 'engineHours' : 'odometerKm');
  }

  if (knownVehicles.matches.length === 0 || (knownVehicles.current && hasMake)) return null;
  return (
    <Column style={styles.suggestions}>
      <Text variant="caption" color="textSecondary">
        {t('vehicle.suggestions')}
      </Text>
      {knownVehicles.matches.slice(0, MAX_SUGGESTION_COUNT).map((vehicle) => (
        <ListRow
          key={vehicle.last_job_id}
          icon="history"
          title={vehicle.vehicle_registration}
          subtitle={joinDetails(
            `${vehicle.make} ${vehicle.model}`,
            t('common:filterCount', { count: vehicle.filters.length }),
          )}
          onPress={() => fillVehicle(vehicle)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.background },
});
