import { type NotificationAction, setNotificationCategoryAsync } from 'expo-notifications';

import { i18n } from '@/locales/i18n';

export const NUDGE_CATEGORY_ID = 'nudge';
export const PAUSED_NUDGE_CATEGORY_ID = 'pausedNudge';
export const QUICK_START_ACTION_ID = 'quickStart';
const POSTPONE_ACTION_ID = 'postpone';
export const ACTION_IDS = [QUICK_START_ACTION_ID, POSTPONE_ACTION_ID] as const;

function buildAction(identifier: string, buttonTitle: string): NotificationAction {
  return { identifier, buttonTitle, options: { opensAppToForeground: true } };
}

export async function registerNudgeActions(): Promise<void> {
  const postponeAction = buildAction(POSTPONE_ACTION_ID, i18n.t('commitment.notNow'));
  await setNotificationCategoryAsync(NUDGE_CATEGORY_ID, [
    buildAction(QUICK_START_ACTION_ID, i18n.t('notifications.quickStartAction')),
    postponeAction,
  ]);
  await setNotificationCategoryAsync(PAUSED_NUDGE_CATEGORY_ID, [
    buildAction(QUICK_START_ACTION_ID, i18n.t('notifications.resumeAction')),
    postponeAction,
  ]);
}
