import { create } from 'zustand';
import { currentMe } from '@/api/me';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import { onSignOut } from '@/stores/session';
import { filtersSchema, NO_FILTERS, type Filters } from './filters';

const STORED_AS = 'filters';

export const useFilters = create(() => NO_FILTERS);

onSignOut(() => useFilters.setState(NO_FILTERS, true));

export const readStoredFilters = () => readForAccount(STORED_AS, filtersSchema);

export function changeFilters(change: Partial<Filters>) {
  const isProfileRadius = change.radiusKm === currentMe()?.profile?.radiusKm;
  useFilters.setState(isProfileRadius ? { ...change, radiusKm: null } : change);
  writeForAccount(STORED_AS, useFilters.getState());
}
