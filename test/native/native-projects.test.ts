import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import tailwindConfig from '../../tailwind.config';
import { ROOT, runExpo, runPrebuild } from './prebuild';

const API_URL = 'https://balise.example.org';
const KEYS = { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' };
const MAIN = 'android/app/src/main';
const FONT_FAMILIES = Object.values(tailwindConfig.theme.fontFamily);

let project;

beforeAll(async () => {
  project = await runPrebuild({ API_URL, BUILD_NUMBER: '7', ...KEYS });
}, 300_000);

afterAll(() => project?.remove());

describe('the settings of a build', () => {
  const readPublicConfig = async (settings) =>
    JSON.parse(await runExpo(['config', '--type', 'public', '--json'], settings));

  test('production refuses a server address without HTTPS', async () => {
    await expect(runExpo(['config'], { API_URL: 'http://balise.example.org' })).rejects.toThrow(
      'production requires HTTPS'
    );
  });

  test('the app learns its server, and which platform has a map key', async () => {
    const { extra } = await readPublicConfig({ API_URL, GOOGLE_MAPS_IOS_KEY: 'ios-key' });
    expect(extra).toMatchObject({ apiUrl: API_URL, googleMaps: { android: false, ios: true } });
  });

  test('a development build cannot pass for the real app', async () => {
    const { android, ios } = await readPublicConfig({ APP_ENV: 'development' });
    expect([android.package, ios.bundleIdentifier]).toEqual([
      'ch.balise.app.development',
      'ch.balise.app.development',
    ]);
  });
});

describe('Android', () => {
  const { readAndroidManifestAsync, getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
  const nameOf = (element) => element.$['android:name'];
  const permissionsOf = ({ manifest }) => manifest['uses-permission'] ?? [];
  const metaData = (name) => getMainApplicationMetaDataValue(manifest, name);
  let manifest, application;

  beforeAll(async () => {
    manifest = await readAndroidManifestAsync(project.path(`${MAIN}/AndroidManifest.xml`));
    [application] = manifest.manifest.application;
  });

  test('asks for the network, foreground location and local notifications only', () => {
    const kept = permissionsOf(manifest).filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(nameOf).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('keeps or removes each permission that an installed package would merge in', async () => {
    const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
    const files = Object.keys(packages)
      .map((directory) => path.join(ROOT, directory, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file));
    const manifests = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
    const merged = manifests.flatMap(permissionsOf).map(nameOf);

    expect(merged).toContain('android.permission.ACCESS_WIFI_STATE');
    expect(permissionsOf(manifest).map(nameOf)).toEqual(expect.arrayContaining(merged));
  });

  test('keeps the store and the secure store out of backups and transfers', async () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await XML.readXMLAsync({
      path: project.path(`${MAIN}/res/xml/data_extraction_rules.xml`),
    });
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [{ include, exclude }] = rules['data-extraction-rules'][section];
      expect(include).toBeUndefined();
      expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
      expect(exclude).toContainEqual({ $: { domain: 'sharedpref', path: '.' } });
    }
  });

  test('sends nothing in cleartext, and contacts no update or push service', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
    expect(metaData('expo.modules.updates.ENABLED')).toBe('false');
    expect(metaData('firebase_messaging_auto_init_enabled')).toBe('false');
  });

  test('turns with the phone, and leaves the back gesture to the screens', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('carries its map key and its build number', () => {
    expect(metaData('com.google.android.geo.API_KEY')).toBe('android-key');
    expect(project.read('android/app/build.gradle')).toMatch(/versionCode 7\n/);
  });

  test('registers exactly the font families that the styles use', () => {
    const source = project.read(`${MAIN}/java/ch/balise/app/MainApplication.kt`);
    const registrations = [...source.matchAll(/addCustomFont\(this, "(.+?)"/g)];
    expect(registrations.map(([, fontFamily]) => fontFamily)).toEqual(FONT_FAMILIES);
  });

  test.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the image %s', (file) => {
    expect(existsSync(project.path(`${MAIN}/res/${file}`))).toBe(true);
  });
});

describe('iOS', () => {
  const read = (file) => ({ ...plist.parse(project.read(`ios/Balise/${file}`)) });

  test('speaks French, and asks for location only while in use', () => {
    const info = read('Info.plist');
    const purposes = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

    expect(info).toMatchObject({ CFBundleDevelopmentRegion: 'fr', CFBundleLocalizations: ['fr'] });
    expect(Object.fromEntries(purposes)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Balise utilise votre position/),
      NSMotionUsageDescription: expect.stringMatching(/^Balise n’utilise pas/),
    });
  });

  test('has no background mode, no entitlement and no remote update', () => {
    expect(read('Info.plist').UIBackgroundModes).toBeUndefined();
    expect(read('Balise.entitlements')).toEqual({});
    expect(read('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('makes no exception to transport security', () => {
    expect(read('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('may ask whether the device can call, and turns with the phone', () => {
    const info = read('Info.plist');
    expect(info.LSApplicationQueriesSchemes).toEqual(['tel']);
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test('leaves the directory that MMKV uses out of backups, before the app starts', () => {
    const mmkv = readFileSync(
      path.join(ROOT, 'node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift'),
      'utf8'
    );
    expect(mmkv).toMatch(/\.documentDirectory.*appendingPathComponent\("mmkv"/s);
    expect(project.read('ios/Balise/AppDelegate.swift')).toMatch(
      /\.documentDirectory.*"mmkv".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s
    );
  });

  test('declares what it collects, none of it for tracking', () => {
    const privacy = read('PrivacyInfo.xcprivacy');
    const collected = privacy.NSPrivacyCollectedDataTypes;
    const types = (linked) =>
      collected
        .filter((entry) => entry.NSPrivacyCollectedDataTypeLinked === linked)
        .map((entry) => entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''));

    expect(types(true).sort()).toEqual([
      'DeviceID',
      'Health',
      'Name',
      'OtherDataTypes',
      'OtherUserContent',
      'PhoneNumber',
    ]);
    expect(types(false).sort()).toEqual(['PhysicalAddress', 'PreciseLocation']);
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(collected.filter((entry) => entry.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
    });
    expect(project.read('ios/Balise.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources'
    );
  });

  test('embeds one font for each family that the styles use, under its PostScript name', () => {
    const xcodeProject = project.read('ios/Balise.xcodeproj/project.pbxproj');
    const fontPaths = [...xcodeProject.matchAll(/path = "(.+?\.ttf)"/g)].map(([, file]) => file);
    expect(read('Info.plist').UIAppFonts).toEqual(fontPaths.map((file) => path.basename(file)));

    // A TrueType name table stores its strings as UTF-16BE.
    const postScriptNames = fontPaths.map((file) => {
      const font = readFileSync(project.path(`ios/${file}`));
      return FONT_FAMILIES.find((name) => font.includes(Buffer.from(name, 'utf16le').swap16()));
    });
    expect(postScriptNames).toEqual(FONT_FAMILIES);
  });

  test('carries Google’s map with its key, and its build number', () => {
    expect(project.read('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
    expect(project.read('ios/Balise/AppDelegate.swift')).toContain('provideAPIKey("ios-key")');
    expect(read('Info.plist').CFBundleVersion).toBe('7');
  });
});
