import { type Stored } from './directory';
import { type Vault } from './vault';

/**
 * For state that shows at once and is stored afterward. Returns the function that changes it;
 * a change made before storage opens wins over what was stored.
 */
export function mirror<Key extends 'settings' | 'waits'>(
  vault: Vault,
  key: Key,
  defaults: Stored[Key],
  show: (state: Stored[Key]) => void
) {
  let stored: Stored[Key] | null = null;
  let changes: Partial<Stored[Key]> = {};
  const merged = (): Stored[Key] => ({ ...defaults, ...stored, ...changes });

  const write = vault.attach({
    async load(read) {
      stored = await read(key);
      show(merged());
    },
    forget() {
      stored = null;
      changes = {};
      show(defaults);
    },
  });

  return (change: Partial<Stored[Key]>) => {
    changes = { ...changes, ...change };
    show(merged());
    void vault.run(() => write(key, merged()));
  };
}
