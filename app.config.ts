import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.ahem.timer';

const config: ExpoConfig = {
  name: 'Ahem',
  slug: 'ahem',
  scheme: 'ahem',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
  },
  android: { package: APPLICATION_ID },
};

export default config;
