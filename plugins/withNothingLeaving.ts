// Turns off what the template and the libraries would let leave the phone. List it first: mods run in reverse.
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  XML,
} from 'expo/config-plugins';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const ANDROID_FILES = {
  // From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
  'main/res/xml/data_extraction_rules.xml': {
    'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING },
  },
  // Covers a release build made from an android/ folder that was generated for development.
  'release/AndroidManifest.xml': {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    },
  },
};

const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, xml] of Object.entries(ANDROID_FILES)) {
        await XML.writeXMLAsync({ path: `${mod.modRequest.platformProjectRoot}/app/src/${name}`, xml });
      }
      return mod;
    },
  ]);

const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** expo-notifications asks for push, which local reminders do not need. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withNothingLeaving: ConfigPlugin = (config) =>
  withoutPush(withoutDeviceTransfer(withAndroidFiles(config)));

export default withNothingLeaving;
