/** Placed widgets are bound to these names, so renaming one removes it from users' home screens. */
export const IOS_WIDGET_NAME = 'StreakWidget';
export const ANDROID_WIDGET_NAMES = { small: 'StreakWidget', medium: 'StreakGridWidget' } as const;

/** The Xcode target that expo-widgets creates for the widget extension. */
export const IOS_WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

export const LIVE_ACTIVITY_NAME = 'SessionActivity';

/** The deep link that a tap on a widget opens. */
export const HOME_URL = 'ahem://home';
