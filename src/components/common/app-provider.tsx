import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { AppContext } from '@/hooks/use-app';
import { type Services } from '@/services/services';
import { createStores } from '@/stores/create-stores';

import { NumberDialog, type NumberToDial } from './number-dialog';

// Screens fall back on a cache or an estimate at once, and try again within the minute.
const QUERY_DEFAULTS = { staleTime: 15_000, retry: false, networkMode: 'always' } as const;

interface AppProviderProps extends PropsWithChildren {
  services: Services;
}

export function AppProvider({ services, children }: AppProviderProps) {
  const [undialled, setUndialled] = useState<NumberToDial | null>(null);
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } })
  );
  const [app] = useState(() => ({
    services,
    stores: createStores(services),
    dial: async (number: string, by: NumberToDial['by'] = 'call') => {
      if (!(await services.linking[by](number))) setUndialled({ number, by });
    },
  }));
  useEffect(() => app.stores.start(), [app]);

  return (
    <AppContext value={app}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
      {undialled ? <NumberDialog {...undialled} onClose={() => setUndialled(null)} /> : null}
    </AppContext>
  );
}
