// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

const { name, version, orientation, userInterfaceStyle, experiments } = appConfig;

const config: ExpoConfig = {
  name,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  slug: 'ahem-dev',
  platforms: ['web', 'ios', 'android'],
};

export default config;
