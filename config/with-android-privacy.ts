import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludeAll = (section: string) => [
  `  <${section}>`,
  ...STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
  `  </${section}>`,
];

const EXTRACTION_RULES = [
  '<?xml version="1.0" encoding="utf-8"?>',
  '<data-extraction-rules>',
  ...excludeAll('cloud-backup'),
  ...excludeAll('device-transfer'),
  '</data-extraction-rules>',
].join('\n');

const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withPrivateManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    // From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // Android 8 and earlier allow cleartext by default. A debug build's manifest allows it again.
    application.$['android:usesCleartextTraffic'] = 'false';
    // expo-notifications brings Firebase's messaging library, which must never register the phone.
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });

/** Nothing leaves the phone through a backup, a transfer, cleartext or a push service. */
export const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPrivateManifest(withExtractionRulesFile(config));
