import type { CharacterId } from './characters/characters';
import type { NudgeWindow, SecondWindow } from './nudges/nudgeWindow';
import type { LocalDate } from './time/localDate';
import type { DayStartHour } from './time/userDate';

export const FREQUENCIES = [2, 4, 8] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings extends NudgeWindow {
  characterId: CharacterId;
  frequency: Frequency;
  secondWindow: SecondWindow | null;
  /** The first date with nudges after the latest mute. */
  muteEndDate: LocalDate | null;
  sound: boolean;
  keepScreenOn: boolean;
  appearance: (typeof APPEARANCES)[number];
  dayStartHour: DayStartHour;
  onboarded: boolean;
  /** Null before onboarding, and for data of format 1. */
  onboardedAt: string | null;
  /** Set once at onboarding. Makes jitter and line order stable for one install. */
  nudgeSeed: string;
}

export const DEFAULT_SETTINGS: Settings = {
  characterId: 'default',
  frequency: 4,
  windowStart: '09:00',
  windowEnd: '22:00',
  secondWindow: null,
  muteEndDate: null,
  sound: true,
  keepScreenOn: false,
  appearance: 'system',
  dayStartHour: 0,
  onboarded: false,
  onboardedAt: null,
  nudgeSeed: '',
};
