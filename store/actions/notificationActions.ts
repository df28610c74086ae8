import { randomUUID } from 'expo-crypto';

import { listNudgeTexts, selectLine } from '@/domain/characters/characterLines';
import { findActiveGoal } from '@/domain/goals/goals';
import { getTone } from '@/domain/nudges/nudgeLines';
import { MIN_DURATION_MINUTES } from '@/domain/sessions/session';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { i18n } from '@/locales/i18n';
import { logError } from '@/services/logError';
import type { NotificationResponse } from '@/services/notifier/notifier';

import { refreshPermission } from '../deviceState';
import type { StoreContext } from '../storeState';
import { advanceTime, type SessionActions, updateFocus } from './sessionActions';

const MAX_HANDLED_RESPONSE_IDS = 50;

export interface NotificationActions {
  requestPermission(): Promise<void>;
  /** Shows the system prompt if the app can still ask, else opens the system settings. */
  enableNotifications(): Promise<void>;
  sendTestNudge(): Promise<'sent' | 'denied' | 'failed'>;
  handleNotificationResponse(response: NotificationResponse): void;
}

export function createNotificationActions(
  context: StoreContext,
  sessionActions: SessionActions,
): NotificationActions {
  const { services, getState, setState } = context;
  const { notifier } = services;

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission().catch((error: unknown) => logError('Requesting permission', error));
    await refreshPermission(context);
  }

  function startFromNudge(): void {
    const { goalList, focus } = getState();
    const goal = findActiveGoal(goalList);
    if (goal === null) {
      sessionActions.openSetupSheet();
      return;
    }
    setState({ isSetupSheetOpen: false });
    sessionActions.dismissCompletion();
    sessionActions.startTimer(goal.id, MIN_DURATION_MINUTES);
    // The action's fixed length is not the user's choice, so the setup sheet keeps the previous one.
    updateFocus(context, { lastPlannedMin: focus.lastPlannedMin });
  }

  return {
    requestPermission,
    async enableNotifications() {
      if (getState().permission === 'undetermined') return requestPermission();
      await notifier
        .openSystemSettings()
        .catch((error: unknown) => logError('Opening system settings', error));
    },
    async sendTestNudge() {
      const { settings, permission, minuteOfDay } = getState();
      if (permission !== 'granted') return 'denied';
      const texts = listNudgeTexts(CHARACTER_SCRIPTS[settings.characterId], getTone(minuteOfDay));
      try {
        await notifier.present({
          id: 'test-nudge',
          kind: 'nudge',
          title: i18n.t(`characters.${settings.characterId}`),
          body: selectLine(texts, { seed: randomUUID(), lineIndex: 0, goalTitle: null }),
          sound: settings.sound,
        });
        return 'sent';
      } catch (error) {
        logError('Presenting the test nudge', error);
        return 'failed';
      }
    },
    handleNotificationResponse({ id, kind, action }) {
      const { settings, focus } = getState();
      if (kind !== 'nudge' || !settings.onboarded || focus.handledResponseIds.includes(id)) return;
      updateFocus(context, {
        handledResponseIds: [...focus.handledResponseIds, id].slice(-MAX_HANDLED_RESPONSE_IDS),
      });
      if (advanceTime(context) !== null) return;
      if (action === 'quickStart') {
        startFromNudge();
      } else {
        sessionActions.openSetupSheet();
      }
    },
  };
}
