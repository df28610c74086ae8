// app.config.ts imports this file, and the Expo config loader does not resolve the `@/` alias.
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { widgetText } from '../locales/widgetText';
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME } from './widgetIdentifiers';

/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const { picker } = widgetText;

/** Options of the `expo-widgets` config plugin. The Live Activity needs no entry. */
export const IOS_WIDGET_PLUGIN_OPTIONS = {
  bundleIdentifier: 'app.ahem.timer.widgets',
  groupIdentifier: 'group.app.ahem.timer',
  widgets: [
    {
      name: IOS_WIDGET_NAME,
      displayName: picker.allFamilies.name,
      description: picker.allFamilies.description,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryInline', 'accessoryRectangular'] },
    },
  ],
};

/** Options of the `react-native-android-widget` config plugin. */
export const ANDROID_WIDGET_PLUGIN_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf',
  ],
  widgets: [
    {
      name: ANDROID_WIDGET_NAMES.small,
      label: picker.streak.name,
      description: picker.streak.description,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/widgets/small-preview.png',
      updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    },
    {
      name: ANDROID_WIDGET_NAMES.medium,
      label: picker.grid.name,
      description: picker.grid.description,
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/widgets/medium-preview.png',
      updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    },
  ],
};
