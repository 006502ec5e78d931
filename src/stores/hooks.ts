import { useMemo } from 'react';
import { useStore } from 'zustand';

import { OFFICIAL_RATES } from '@/data/rates';
import {
  formatRupees,
  mergeRates,
  type AccountSummary,
  type AppData,
  type IsoDate,
  type Rate,
  type Rupees,
  type Settings,
} from '@/domain';

import type { DataState } from './dataStore';
import { useStores } from './StoresProvider';

/** `selector` must return a stable value: filter or map its result in `useMemo`. */
export function useDataState<T>(selector: (state: DataState) => T): T {
  return useStore(useStores().dataStore, selector);
}

export function useCollection<Name extends keyof AppData>(name: Name): AppData[Name] {
  return useDataState((state) => state.data[name]);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useDataState((state) => state.data.settings[key]);
}

export function useToday(): IsoDate {
  return useStore(useStores().todayStore, (state) => state.today);
}

/** Returns the official rate history merged with the user's entries, oldest first. */
export function useRates(): Rate[] {
  const rateEntries = useCollection('rateEntries');
  return useMemo(() => mergeRates(OFFICIAL_RATES, rateEntries), [rateEntries]);
}

export function useAccounts(): readonly AccountSummary[] {
  const { selectSummaries } = useStores();
  const today = useToday();
  return useDataState((state) => selectSummaries(state.data, today));
}

export function useAccount(profileId: string | undefined): AccountSummary | undefined {
  const { selectSummaries } = useStores();
  const today = useToday();
  return useDataState((state) =>
    selectSummaries(state.data, today).find(({ profile }) => profile.id === profileId),
  );
}

function maskAmount(): string {
  return '₹••••';
}

/** Returns `formatRupees`, or a mask while the user hides the family's amounts. */
export function usePrivateAmountFormatter(): (amount: Rupees) => string {
  return useSetting('amountsHidden') ? maskAmount : formatRupees;
}
