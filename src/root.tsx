import './global.css';

import { ExpoRoot } from 'expo-router';

import { AppProvider } from '@/components/common/app-provider';
import { type Services } from '@/services/services';

// Named here and not by Expo's configuration, so that an entry in another folder gets them too.
const routes = require.context('./app');

interface RootProps {
  services: Services;
}

export function Root({ services }: RootProps) {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
