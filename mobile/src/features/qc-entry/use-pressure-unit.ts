import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PressureUnit } from '@/lib/pressure-units';
import { useAccountStorage } from '@/stores/account-context';
import { createPersistedStore } from '@/stores/persisted-store';

const PRESSURE_UNIT_KEY = 'pressure-unit/v1';

/** Return the unit that this account last chose, or null until it has loaded, and its setter. */
export function usePressureUnit(): [PressureUnit | null, (unit: PressureUnit) => void] {
  const storage = useAccountStorage();
  const [store] = useState(() =>
    createPersistedStore<PressureUnit>(storage, PRESSURE_UNIT_KEY, 'kpa'),
  );
  useEffect(() => void store.load(), [store]);
  const unit = useStore(store.state, ({ value, isLoaded }) => (isLoaded ? value : null));
  return [unit, (newUnit) => void store.update(() => newUnit)];
}
