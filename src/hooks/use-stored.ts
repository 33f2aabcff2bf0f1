import { type ExtractState, type StoreApi, useStore } from 'zustand';

import { type Stores } from '@/stores/create-stores';

import { useApp } from './use-app';

type States = {
  [Name in keyof Stores as Stores[Name] extends { getState: unknown } ? Name : never]: ExtractState<
    Stores[Name]
  >;
};

/** Reads one of the app's stores by selector. */
export function useStored<Name extends keyof States, Value>(
  name: Name,
  select: (state: States[Name]) => Value
): Value {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useApp().stores;
  return useStore<StoreApi<States[Name]>, Value>(stores[name], select);
}
