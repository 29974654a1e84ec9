import { create } from 'zustand';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import { onSignOut, useSession } from '@/stores/session';
import { filtersSchema, NO_FILTERS, type Filters } from './filters';

const STORED_AS = 'filters';

export const useFilters = create(() => NO_FILTERS);

onSignOut(() => useFilters.setState(NO_FILTERS, true));

export const readStoredFilters = () => readForAccount(STORED_AS, filtersSchema);

export function changeFilters(change: Partial<Filters>) {
  const isProfileRadius = change.radiusKm === useSession.getState().me?.profile?.radiusKm;
  useFilters.setState(isProfileRadius ? { ...change, radiusKm: null } : change);
  writeForAccount(STORED_AS, useFilters.getState());
}
