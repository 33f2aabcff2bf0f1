import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { type Check } from '@/triage/types';

/** A check as far as it has got. It lives as long as its screens and is never stored. */
export type DraftCheck = Partial<Check> & Pick<Check, 'answers'>;

export const CheckContext = createContext<StoreApi<DraftCheck> | null>(null);

/** Reads by selector, so that an answer does not render the screens under the questionnaire. */
export function useCheck<Value>(select: (check: DraftCheck) => Value) {
  const store = useContext(CheckContext);
  if (!store) throw new Error('useCheck: CheckContext is provided only under /check.');
  const setCheck = (check: DraftCheck) => store.setState(check, true);
  return [useStore(store, select), setCheck] as const;
}
