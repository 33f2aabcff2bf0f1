import { createContext, type Dispatch, type SetStateAction, useContext } from 'react';

import { type Check } from '@/triage/types';

/** A check as far as it has got. It lives as long as its screens and is never stored. */
export type DraftCheck = Partial<Check> & Pick<Check, 'answers'>;

export const CheckContext = createContext<
  [DraftCheck, Dispatch<SetStateAction<DraftCheck>>] | null
>(null);

export function useCheck() {
  const state = useContext(CheckContext);
  if (!state) throw new Error('Only the screens under /check have a check.');
  return state;
}
