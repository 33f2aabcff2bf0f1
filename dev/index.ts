import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createHttpBackend } from '@/api/http-backend';
import { SketchMap } from '@/components/map/sketch-map';
import { Root } from '@/root';
import { createDeviceServices } from '@/services/device/create-device-services';

import { loadBrowserFonts } from './browser-fonts';
import { DemoFrame } from './demo-frame';
import { createBrowserServices } from './stand-ins/browser-services';
import { addLocalPush } from './stand-ins/push-relay';

const isBrowser = Platform.OS === 'web';

// The host of this bundle proxies /api to the server.
const origin = isBrowser ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;

const services = {
  ...(isBrowser ? createBrowserServices() : createDeviceServices()),
  ...addLocalPush(createHttpBackend(`${origin}/api`)),
  Map: SketchMap,
};

if (isBrowser) void loadBrowserFonts();

registerRootComponent(() => createElement(DemoFrame, null, createElement(Root, { services })));
