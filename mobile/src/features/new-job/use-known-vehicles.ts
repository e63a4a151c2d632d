import { listVehicles } from '@sootline/api-client';
import type { Vehicle } from '@sootline/api-client';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { useDebouncedSearch } from '@/hooks/use-debounced-search';
import { matchesSearch, toSearchKey } from '@/lib/search-key';
import { useApiClient } from '@/stores/account-context';

import type { JobForm } from './job-form';

interface KnownVehicles {
  /** The vehicles whose registration contains the typed text, the latest submitted first. */
  matches: Vehicle[];
  /** The vehicle with exactly the typed registration. */
  current: Vehicle | undefined;
}

function useVehicleSearch(search: string): Vehicle[] | undefined {
  const client = useApiClient();
  return useQuery({
    queryKey: ['jobs', 'vehicles', search],
    queryFn: async () => (await listVehicles(client, { search })).results,
    meta: { isPersisted: search === '' },
  }).data;
}

/** Look up the form's registration among the vehicles of the organisation's earlier jobs. */
export function useKnownVehicles(form: JobForm): KnownVehicles {
  const registration = useWatch({ control: form.control, name: 'vehicleRegistration' });
  const recentVehicles = useVehicleSearch('');
  const foundVehicles = useVehicleSearch(useDebouncedSearch(registration));

  // The recent vehicles answer while a search is pending, and offline.
  const matches = (foundVehicles ?? recentVehicles ?? []).filter((vehicle) =>
    matchesSearch(vehicle.vehicle_registration, registration),
  );
  const current = matches.find(
    (vehicle) => toSearchKey(vehicle.vehicle_registration) === toSearchKey(registration),
  );
  return { matches, current };
}
