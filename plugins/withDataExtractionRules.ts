import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const RULES = {
  'data-extraction-rules': {
    'cloud-backup': { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
    // Only AsyncStorage's database. The shared preferences describe the old phone's alarms and widgets.
    'device-transfer': { include: [{ $: { domain: 'database', path: '.' } }] },
  },
};

/**
 * Keeps all app data out of cloud backup, and lets a device-to-device transfer copy the history.
 * On Android 12+, that transfer ignores `allowBackup: false`.
 */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
        xml: RULES,
      });
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withDataExtractionRules;
