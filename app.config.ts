// Expo compiles this file alone; tsx lets it import other TypeScript files.
import 'tsx/cjs';

import path from 'node:path';

import { type ConfigContext, type ExpoConfig } from 'expo/config';

import { BLOCKED_PERMISSIONS, USED_PERMISSIONS } from './config/android-permissions';
import { readBuildSettings } from './config/build-settings';
import { FONT_PLUGIN_OPTIONS } from './config/fonts';
import { PRIVACY_MANIFEST } from './config/privacy-manifest';
import { withAndroidPrivacy } from './config/with-android-privacy';
import { withIosPrivacy } from './config/with-ios-privacy';
import { version } from './package.json';
import { PALETTES } from './src/lib/palette';

const { light, dark } = PALETTES;

const LOCATION_PURPOSE =
  'Balise utilise votre position pour calculer le trajet jusqu’à chaque service d’urgences. Elle n’est pas conservée.';
// Never shown. The App Store refuses a binary without it, since expo-location links Core Motion.
const MOTION_PURPOSE = 'Balise n’utilise pas les données de mouvement du téléphone.';

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(process.env);
  const isProduction = settings.APP_ENV === 'production';
  // Under its own identifier, a development build cannot be uploaded in place of the real app.
  const appId = isProduction ? settings.APP_ID : `${settings.APP_ID}.development`;
  const getImagePath = (name: string) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', `${name}.png`));

  const config: ExpoConfig = {
    name: 'Balise',
    slug: 'balise',
    scheme: 'balise',
    version,
    icon: getImagePath('icon'),
    primaryColor: light.primary,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    updates: { enabled: false },
    experiments: { typedRoutes: true },
    ios: {
      bundleIdentifier: appId,
      buildNumber: settings.BUILD_NUMBER,
      supportsTablet: true,
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: {
        CFBundleDevelopmentRegion: 'fr',
        CFBundleLocalizations: ['fr'],
        LSApplicationQueriesSchemes: ['tel'],
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isProduction,
        },
      },
    },
    android: {
      package: appId,
      versionCode: Number(settings.BUILD_NUMBER),
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('monochrome-icon'),
        backgroundColor: light.primary,
      },
      allowBackup: false,
      permissions: USED_PERMISSIONS,
      blockedPermissions: BLOCKED_PERMISSIONS,
      // Back goes to the previous question, which a preview of the previous screen would belie.
      predictiveBackGestureEnabled: false,
    },
    web: { output: 'single', lang: 'fr', favicon: getImagePath('favicon') },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-font', FONT_PLUGIN_OPTIONS],
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash-light'),
          imageWidth: 160,
          backgroundColor: light.ground,
          dark: { image: getImagePath('splash-dark'), backgroundColor: dark.ground },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_PURPOSE,
        },
      ],
      ['expo-notifications', { icon: getImagePath('notification-icon'), color: light.primary }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: {
      apiUrl: settings.API_URL,
      googleMaps: {
        android: settings.GOOGLE_MAPS_ANDROID_KEY !== undefined,
        ios: settings.GOOGLE_MAPS_IOS_KEY !== undefined,
      },
    },
  };
  return withAndroidPrivacy(withIosPrivacy(config));
}
