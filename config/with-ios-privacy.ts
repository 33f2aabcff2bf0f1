import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist,
} from 'expo/config-plugins';

// iOS has no setting for this: the flag is set on the folder, at each launch, before MMKV opens it.
const EXCLUDE_STORE_FROM_BACKUPS = `    var localStore = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: localStore, withIntermediateDirectories: true)
    try? localStore.setResourceValues(noBackup)`;

const withoutBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'balise-no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_STORE_FROM_BACKUPS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

// expo-notifications asks for remote push, and Balise's notifications are all local.
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Apply it before the libraries' plugins: the first one applied has the last word. */
export const withIosPrivacy: ConfigPlugin = (config) => withoutRemotePush(withoutBackup(config));
