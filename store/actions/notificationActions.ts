import { randomUUID } from 'expo-crypto';

import { findLeastRecentLine } from '@/domain/characters/lines';
import { getTone, listNudgeTexts } from '@/domain/nudges/nudgeLines';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { getNotificationTitle } from '@/locales/notificationFormat';
import { logError } from '@/services/logError';
import type { NotificationResponse } from '@/services/notifier/notifier';

import { getDeliveryStatus } from '../deliveryStatus';
import { refreshPermission } from '../deviceState';
import type { StoreContext, StoreState } from '../storeState';
import type { CommitmentActions } from './commitmentActions';
import type { SessionActions } from './sessionActions';

const MAX_HANDLED_RESPONSE_IDS = 50;

export interface NotificationActions {
  requestPermission(): Promise<void>;
  /** Shows the system prompt if the app can still ask, else opens the system settings. */
  enableNotifications(): Promise<void>;
  sendTestNudge(): Promise<'sent' | 'denied' | 'failed'>;
  handleNotificationResponse(response: NotificationResponse): void;
}

/** Erase forgets the handled ids, so a notification from before this onboarding also counts as a replay. */
function isReplayedResponse({ id, deliveredAt }: NotificationResponse, state: StoreState): boolean {
  const { onboarded, onboardedAt } = state.settings;
  if (!onboarded || state.handledResponseIds.includes(id)) return true;
  // An `onboardedAt` in the future comes from a wrong clock.
  return onboardedAt !== null && deliveredAt <= onboardedAt && onboardedAt <= state.now.toISOString();
}

export function createNotificationActions(
  context: StoreContext,
  sessionActions: SessionActions,
  { openCommitmentSheet }: CommitmentActions,
): NotificationActions {
  const { services, getState, setState } = context;
  const { notifier } = services;

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission().catch((error: unknown) => logError('Requesting permission', error));
    await refreshPermission(context);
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
      const { settings, minuteOfDay } = getState();
      const status = getDeliveryStatus(getState(), 'nudge');
      if (status === 'off') return 'denied';
      if (status === 'unknown') return 'failed';
      const texts = listNudgeTexts(CHARACTER_SCRIPTS[settings.characterId], getTone(minuteOfDay));
      try {
        await notifier.present({
          id: 'test-nudge',
          kind: 'nudge',
          title: getNotificationTitle(settings.characterId),
          body: findLeastRecentLine(texts, [], randomUUID()),
          characterId: settings.characterId,
          mood: 'nagging',
          sound: settings.sound,
        });
        return 'sent';
      } catch (error) {
        logError('Presenting the test nudge', error);
        return 'failed';
      }
    },
    handleNotificationResponse(response) {
      if (response.kind !== 'nudge' || isReplayedResponse(response, getState())) return;
      setState(({ handledResponseIds }) => ({
        handledResponseIds: [...handledResponseIds, response.id].slice(-MAX_HANDLED_RESPONSE_IDS),
      }));
      if (response.action === 'open') {
        sessionActions.openSetupSheet();
      } else if (response.action === 'postpone') {
        openCommitmentSheet();
      } else if (getState().timer.activeSession?.status === 'paused') {
        sessionActions.closeSheet();
        sessionActions.resumeTimer();
      } else {
        sessionActions.startShortestTimer();
      }
    },
  };
}
