import { createContext, useContext } from 'react';

import { type Services } from '@/services/services';
import { type Stores } from '@/stores/create-stores';

interface App {
  services: Services;
  stores: Stores;
  /** Starts a call or a text message, or else shows the number large. */
  dial: (number: string, by?: 'call' | 'text') => void;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('The entry must wrap the screens in <AppProvider>.');
  return app;
}
