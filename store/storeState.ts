import type { StoreApi } from 'zustand/vanilla';

import type { NotificationKind } from '@/domain/nudges/notificationPlan';
import type { LocalDate } from '@/domain/time/localDate';
import type { RegionalSettings } from '@/domain/time/regionalSettings';
import type { UserData } from '@/domain/userData';
import type { Formatters } from '@/locales/formatters';
import type { NotificationPermission } from '@/services/notifier/notifier';
import type { Services } from '@/services/services';

import type { RecordName } from './persistence/recordDefinitions';

export type LoadFailure = 'readFailed' | 'unreadableData' | 'newerFormat' | 'eraseUnfinished';

/** The clock as state: React Compiler would memoize a clock read during render. */
export interface TimeState {
  now: Date;
  timeZone: string;
  today: LocalDate;
  minuteOfDay: number;
}

/** State that is never stored, and that each load resets. */
interface UiState {
  writeFailure: 'writeFailed' | 'newerFormat' | null;
  /** What the recovery notice names. */
  corruptRecordNames: readonly RecordName[];
  /** The kinds of which a planned notification could not be scheduled. */
  unscheduledKinds: readonly NotificationKind[];
  /** The sheets that a notification can open. */
  openSheet: 'setup' | 'commitment' | null;
  /** The title typed in the setup sheet. It outlives the sheet, so a swipe loses no text. */
  goalTitleDraft: string;
  /** The date of the session just dismissed. Its cell pops into Home's grid. */
  newlyCreditedDate: LocalDate | null;
}

export const INITIAL_UI_STATE: UiState = {
  writeFailure: null,
  corruptRecordNames: [],
  unscheduledKinds: [],
  openSheet: null,
  goalTitleDraft: '',
  newlyCreditedDate: null,
};

export interface StoreState extends UserData, TimeState, UiState {
  loadStatus: 'loading' | 'ready' | LoadFailure;
  isForeground: boolean;
  regionalSettings: RegionalSettings;
  formatters: Formatters;
  /** Null until the first read succeeds. */
  permission: NotificationPermission | null;
  blockedKinds: readonly NotificationKind[];
}

export interface StoreContext extends Pick<StoreApi<StoreState>, 'getState' | 'setState'> {
  services: Services;
  /** Calls `listener` whenever one of the selected values changes. Returns the function that unsubscribes. */
  subscribe(selectValues: (state: StoreState) => unknown[], listener: () => void): () => void;
}
