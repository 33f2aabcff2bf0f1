import { createStore } from 'zustand/vanilla';

interface DeviceState {
  /** Storage has been opened, or has failed to. */
  ready: boolean;
  storageFailed: boolean;
  online: boolean;
  foreground: boolean;
}

export function createDeviceStore() {
  return createStore<DeviceState>(() => ({
    ready: false,
    storageFailed: false,
    online: true,
    foreground: true,
  }));
}
