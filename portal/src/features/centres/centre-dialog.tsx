import { SimpleGrid, Switch, Textarea, TextInput } from '@mantine/core';
import { createCentre, listCities, updateCentre, type Centre } from '@sootline/api-client';
import type { ReactNode } from 'react';

import { FormDialog } from '@/components/ui/form-dialog';
import { RemoteSelect } from '@/components/ui/remote-select';
import { showSuccessToast } from '@/components/ui/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { formatPhone } from '@/lib/format';
import { useApiClient } from '@/stores/api-context';

import { centreSchema, formatCity, type CityChoice } from './centre-schema';

const DEFAULT_CAPACITY = 20;

interface CentreDialogProps {
  /** Omit to add a centre. */
  centre?: Centre;
  onClose: () => void;
}

function toCityOption(city: CityChoice) {
  return { value: `${city.name} ${city.latitude} ${city.longitude}`, label: formatCity(city) };
}

export function CentreDialog({ centre, onClose }: CentreDialogProps): ReactNode {
  const client = useApiClient();
  const initialCity: CityChoice | null = centre
    ? { name: centre.city, latitude: centre.latitude, longitude: centre.longitude }
    : null;
  const { form, submission } = useApiForm({
    initialValues: {
      name: centre?.name ?? '',
      city: initialCity,
      address: centre?.address ?? '',
      phone: formatPhone(centre?.phone ?? ''),
      capacity: String(centre?.capacity ?? DEFAULT_CAPACITY),
      is_accepting_jobs: centre?.is_accepting_jobs ?? true,
    },
    schema: centreSchema,
    send: (body) => (centre ? updateCentre(client, centre.id, body) : createCentre(client, body)),
    onSuccess: ({ name }) => {
      showSuccessToast(`${name} ${centre ? 'saved' : 'added'}`);
      onClose();
    },
  });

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
        fieldName="city"
        error={form.errors.city}
        queryKey={['cities']}
        searchItems={(search) => listCities(client, { search })}
        toOption={toCityOption}
        getEmptyMessage={(term) =>
          term ? 'No such town. Try the nearest larger one.' : 'Type a name.'
        }
        defaultItem={initialCity}
        onSelect={(city) => form.setFieldValue('city', city)}
      />
      <Textarea
        label="Address (optional)"
        rows={2}
        autoComplete="off"
        {...form.getInputProps('address')}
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
