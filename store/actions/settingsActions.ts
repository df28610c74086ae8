import { randomUUID } from 'expo-crypto';

import { findWindowError, MIN_WINDOW_MINUTES, type Settings } from '@/domain/settings';

import type { StoreContext } from '../storeState';
import type { GoalActions } from './goalActions';

export type Preferences = Omit<Settings, 'onboarded' | 'nudgeSeed'>;

export interface SettingsActions {
  /** Throws for a window that `findWindowError` rejects. */
  updateSettings(changes: Partial<Preferences>): void;
  completeOnboarding(goalTitle: string, preferences: Partial<Preferences>): void;
}

export function createSettingsActions(
  { getState, setState }: StoreContext,
  { addGoal }: GoalActions,
): SettingsActions {
  function updateSettings(changes: Partial<Settings>): void {
    const settings = { ...getState().settings, ...changes };
    if (findWindowError(settings) !== null) {
      throw new RangeError(
        `windowEnd must be at least ${MIN_WINDOW_MINUTES} minutes after windowStart; received ${settings.windowStart}–${settings.windowEnd}`,
      );
    }
    setState({ settings });
  }

  return {
    updateSettings,
    completeOnboarding(goalTitle, preferences) {
      addGoal(goalTitle);
      updateSettings({ ...preferences, onboarded: true, nudgeSeed: randomUUID() });
    },
  };
}
