import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createHttpBackend } from '@/api/http-backend';
import { GoogleMap } from '@/components/map/google-map';
import { SketchMap } from '@/components/map/sketch-map';
import { Root } from '@/root';
import { createDeviceServices } from '@/services/device/create-device-services';

const { apiUrl, googleMaps } = Constants.expoConfig?.extra ?? {};

const services = {
  ...createDeviceServices(),
  backend: createHttpBackend(apiUrl),
  // Google's map crashes Android without a key.
  Map: googleMaps[Platform.OS] ? GoogleMap : SketchMap,
};

registerRootComponent(() => createElement(Root, { services }));
