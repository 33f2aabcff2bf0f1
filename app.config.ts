// Expo compiles this file alone; tsx lets it import other TypeScript files.
import 'tsx/cjs';

import { type ExpoConfig } from 'expo/config';

import { readBuildSettings } from './config/build-settings';
import { version } from './package.json';

export default function appConfig(): ExpoConfig {
  const settings = readBuildSettings(process.env);

  return {
    name: 'Balise',
    slug: 'balise',
    scheme: 'balise',
    version,
    userInterfaceStyle: 'automatic',
    experiments: { typedRoutes: true },
    web: { output: 'single', lang: 'fr' },
    plugins: ['expo-router'],
    extra: {
      apiUrl: settings.API_URL,
      googleMaps: {
        android: settings.GOOGLE_MAPS_ANDROID_KEY !== undefined,
        ios: settings.GOOGLE_MAPS_IOS_KEY !== undefined,
      },
    },
  };
}
