import { createStore } from 'zustand/vanilla';

import { type Assessment } from '@/models/assessment';

import { type Vault } from '../storage/vault';

interface AssessmentsState {
  /** Newest first. */
  saved: Assessment[];
  /** The latest result, in memory only. */
  unsaved: Assessment | null;
  hold(assessment: Assessment): void;
  /** False if it could not be stored: it then stays held. */
  save(id: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export function createAssessmentsStore(vault: Vault) {
  return createStore<AssessmentsState>((set, get) => {
    const write = vault.attach({
      load: async (read) => set({ saved: (await read('assessments')) ?? [] }),
      forget: () => set({ saved: [], unsaved: null }),
    });
    const isSaved = (id: string) => get().saved.some((assessment) => assessment.id === id);
    const heldExcept = (id: string) => (get().unsaved?.id === id ? null : get().unsaved);

    return {
      saved: [],
      unsaved: null,
      hold: (unsaved) => set({ unsaved }),
      save(id) {
        const { unsaved } = get();
        return vault.run(async () => {
          if (isSaved(id)) return true;
          if (unsaved?.id !== id) return false;
          const saved = [{ ...unsaved, saved: true }, ...get().saved];
          if (!(await write('assessments', saved))) return false;
          set({ saved, unsaved: heldExcept(id) });
          return true;
        });
      },
      remove: (id) =>
        vault.run(async () => {
          const saved = get().saved.filter((assessment) => assessment.id !== id);
          if (isSaved(id) && !(await write('assessments', saved))) return false;
          set({ saved, unsaved: heldExcept(id) });
          return true;
        }),
    };
  });
}
