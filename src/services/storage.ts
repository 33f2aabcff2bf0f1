/** An encrypted database, which the system removes with the app. Failures throw. */
export interface LocalStorage {
  /** Whether this installation has ever opened it. */
  exists(): boolean;
  open(encryptionKey: string): void;
  /** Leaves it open and empty, under a new key. */
  reset(encryptionKey: string): void;
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
}

/** The keychain, for values under 2 KB. It outlives the app on iOS, and rejects while locked. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
