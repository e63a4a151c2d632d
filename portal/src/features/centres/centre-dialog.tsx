import { Checkbox, SimpleGrid, Switch, Textarea, TextInput } from '@mantine/core';
import {
  createCentre,
  formatPhone,
  hasGstinChecksumWarning,
  listCities,
  updateCentre,
  type Centre,
} from '@sootline/api-client';
import type { ReactNode } from 'react';

import { FormDialog } from '@/components/ui/form-dialog';
import { RemoteSelect } from '@/components/ui/remote-select';
import { showSuccessToast } from '@/components/ui/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { useApiClient } from '@/stores/api-context';

import { centreSchema, formatCity, getCentreChanges, type CityChoice } from './centre-schema';

const DEFAULT_CAPACITY = 20;

interface CentreDialogProps {
  /** Omit to add a centre. */
  centre?: Centre;
  onClose: () => void;
}

function toCityOption(city: CityChoice) {
  return { value: `${city.name} ${city.latitude} ${city.longitude}`, label: formatCity(city) };
}

export default function CentreDialog({ centre, onClose }: CentreDialogProps): ReactNode {
  const client = useApiClient();
  const initialCity: CityChoice | null = centre
    ? { name: centre.city, latitude: centre.latitude, longitude: centre.longitude }
    : null;
  const { form, submission } = useApiForm({
    initialValues: {
      name: centre?.name ?? '',
      city: initialCity,
      has_typed_location: false,
      town: centre?.city ?? '',
      coordinates: centre?.latitude ? `${centre.latitude}, ${centre.longitude}` : '',
      address: centre?.address ?? '',
      phone: formatPhone(centre?.phone ?? ''),
      gstin: centre?.gstin ?? '',
      capacity: String(centre?.capacity ?? DEFAULT_CAPACITY),
      is_accepting_jobs: centre?.is_accepting_jobs ?? true,
    },
    schema: centreSchema,
    send: (body) =>
      centre
        ? updateCentre(client, centre.id, getCentreChanges(body, centre))
        : createCentre(client, body),
    onSuccess: ({ name }) => {
      showSuccessToast(`${name} ${centre ? 'saved' : 'added'}`);
      onClose();
    },
  });
  const { has_typed_location: hasTypedLocation, gstin } = form.values;

  return (
    <FormDialog
      title={centre ? 'Edit centre' : 'Add centre'}
      submitLabel={centre ? 'Save changes' : 'Add centre'}
      submission={submission}
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <RemoteSelect<CityChoice>
        label="City"
        placeholder="Search for a city or town"
        description="Customers see their distance from it."
        // Hidden rather than unmounted, so that the choice survives switching back.
        display={hasTypedLocation ? 'none' : undefined}
        fieldName="city"
        error={form.errors.city}
        queryKey={['cities']}
        searchItems={(search) => listCities(client, { search })}
        toOption={toCityOption}
        getEmptyMessage={(term) =>
          term ? 'No such town. Type its coordinates instead.' : 'Type a name.'
        }
        defaultItem={initialCity}
        onSelect={(city) => form.setFieldValue('city', city)}
      />
      {hasTypedLocation && (
        <SimpleGrid cols={2} spacing="sm">
          <TextInput label="Town" autoComplete="off" {...form.getInputProps('town')} />
          <TextInput
            label="Latitude, longitude"
            placeholder="18.7606, 73.8636"
            autoComplete="off"
            {...form.getInputProps('coordinates')}
          />
        </SimpleGrid>
      )}
      <Checkbox
        label="Type the town and its coordinates instead"
        {...form.getInputProps('has_typed_location', { type: 'checkbox' })}
      />
      <Textarea
        label="Address (optional)"
        rows={2}
        autoComplete="off"
        {...form.getInputProps('address')}
      />
      <TextInput
        label="GSTIN (optional)"
        description={
          hasGstinChecksumWarning(gstin)
            ? 'This may have a typo: its last character does not match the rest.'
            : 'Printed on this centre’s reports.'
        }
        autoComplete="off"
        spellCheck={false}
        {...form.getInputProps('gstin')}
      />
      <SimpleGrid cols={2} spacing="sm">
        <TextInput
          label="Phone (optional)"
          type="tel"
          autoComplete="off"
          {...form.getInputProps('phone')}
        />
        <TextInput
          label="Capacity"
          description="Busy from this many open jobs."
          inputMode="numeric"
          autoComplete="off"
          {...form.getInputProps('capacity')}
        />
      </SimpleGrid>
      <Switch
        label="Accepting jobs"
        description="When off, customers cannot choose this centre."
        {...form.getInputProps('is_accepting_jobs', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
