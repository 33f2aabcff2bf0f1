import { type Person } from '@balise/contract/person';
import { createStore } from 'zustand/vanilla';

import { type Vault } from '../storage/vault';

interface ProfileState {
  profile: Person | null;
  save(person: Person): Promise<boolean>;
  remove(): Promise<boolean>;
}

export function createProfileStore(vault: Vault) {
  return createStore<ProfileState>((set) => {
    const write = vault.attach({
      load: async (read) => set({ profile: await read('profile') }),
      forget: () => set({ profile: null }),
    });

    const replace = (profile: Person | null) =>
      vault.run(async () => {
        const stored = await write('profile', profile);
        if (stored) set({ profile });
        return stored;
      });

    return {
      profile: null,
      // A notice's details are a Person too, and their note must not outlive the notice.
      save: ({ firstName, lastName, birthDate, phone }) =>
        replace({ firstName, lastName, birthDate, phone }),
      remove: () => replace(null),
    };
  });
}
