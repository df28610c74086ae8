import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate } from '@/domain/time/localDate';

export type TabParams = {
  Home: undefined;
  /** `showsToday` resets the scroll positions and the selected day. */
  Stats: { showsToday: boolean } | undefined;
  Goals: undefined;
  Settings: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Main: NavigatorScreenParams<TabParams>;
  /** Opens on the review of the week of `weekStart`, or without it on the progress card. */
  Share: { weekStart: LocalDate } | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads its route types from this interface.
    interface RootParamList extends RootParams {}
  }
}
