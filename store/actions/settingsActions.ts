import { findWindowError, MIN_WINDOW_MINUTES, type NudgeWindow } from '@/domain/nudges/nudgeWindow';
import type { Settings } from '@/domain/settings';

import { applyElapsedTime } from '../elapsedTime';
import type { StoreContext } from '../storeState';
import type { GoalActions } from './goalActions';

export type Preferences = Omit<Settings, 'onboarded' | 'onboardedAt'>;

export interface SettingsActions {
  /** Throws for a window that `findWindowError` rejects. */
  updateSettings(changes: Partial<Preferences>): void;
  completeOnboarding(goalTitle: string, preferences: Partial<Preferences>): void;
}

function assertValidWindow(window: NudgeWindow): void {
  if (findWindowError(window) === null) return;
  throw new RangeError(
    `windowEnd must be at least ${MIN_WINDOW_MINUTES} minutes after windowStart; received ${window.windowStart}–${window.windowEnd}`,
  );
}

export function createSettingsActions(context: StoreContext, { addGoal }: GoalActions): SettingsActions {
  const { services, getState, setState } = context;

  function updateSettings(changes: Partial<Settings>): void {
    const settings = { ...getState().settings, ...changes };
    assertValidWindow(settings);
    if (settings.secondWindow !== null) assertValidWindow(settings.secondWindow);
    setState({ settings });
    // `today` depends on `dayStartHour`.
    applyElapsedTime(context);
  }

  return {
    updateSettings,
    completeOnboarding(goalTitle, preferences) {
      // The system prompt can answer after the user has skipped it.
      if (getState().settings.onboarded) return;
      addGoal(goalTitle);
      updateSettings({
        ...preferences,
        onboarded: true,
        onboardedAt: services.clock.getNow().toISOString(),
      });
    },
  };
}
