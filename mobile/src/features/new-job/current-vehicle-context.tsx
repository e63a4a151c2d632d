import type { Vehicle } from '@sootline/api-client';
import { createContext, use } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import type { JobForm } from './job-form';
import { useKnownVehicles } from './use-known-vehicles';

const CurrentVehicleContext = createContext<Vehicle | undefined>(undefined);

/** Watch the registration here, so that typing it renders `children` only when the match changes. */
export function CurrentVehicleProvider(props: PropsWithChildren<{ form: JobForm }>): ReactElement {
  const { current } = useKnownVehicles(props.form);
  return <CurrentVehicleContext value={current}>{props.children}</CurrentVehicleContext>;
}

/** Return the known vehicle with the typed registration. Without a provider there is none. */
export function useCurrentVehicle(): Vehicle | undefined {
  return use(CurrentVehicleContext);
}
