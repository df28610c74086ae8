import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { INITIAL_USER_DATA } from '@/domain/userData';
import { createFormatters } from '@/locales/formatters';
import { readRegionalSettings } from '@/services/regionalSettings';
import type { Services } from '@/services/services';
import { addTimeouts } from '@/services/timeouts';

import { type CommitmentActions, createCommitmentActions } from './actions/commitmentActions';
import { createDataActions, type DataActions } from './actions/dataActions';
import { createGoalActions, type GoalActions } from './actions/goalActions';
import { createHistoryActions, type HistoryActions } from './actions/historyActions';
import { createLineActions, type LineActions } from './actions/lineActions';
import { createNotificationActions, type NotificationActions } from './actions/notificationActions';
import { createSessionActions, type SessionActions } from './actions/sessionActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { connectStore } from './connectStore';
import { readTimeState, refreshPermission } from './deviceState';
import { createWriter } from './persistence/writer';
import { INITIAL_UI_STATE, type StoreContext, type StoreState } from './storeState';
import { createSynchronization } from './synchronization/synchronization';
import { startTicker } from './ticker';

export type Actions = CommitmentActions &
  DataActions &
  GoalActions &
  HistoryActions &
  LineActions &
  NotificationActions &
  SessionActions &
  SettingsActions & {
    /** Reads the permission again, and repeats each device update that failed. */
    retrySynchronization(): Promise<void>;
  };

export interface AppStore {
  services: Services;
  state: StoreApi<StoreState>;
  actions: Actions;
  /** Loads the data and follows the device. Returns the function that stops all timers and listeners. */
  connect(): () => void;
}

function createInitialState({ clock }: Services): StoreState {
  const regionalSettings = readRegionalSettings();
  return {
    ...INITIAL_USER_DATA,
    ...INITIAL_UI_STATE,
    ...readTimeState(clock, INITIAL_USER_DATA.settings.dayStartHour),
    loadStatus: 'loading',
    isForeground: false,
    regionalSettings,
    formatters: createFormatters(regionalSettings),
    permission: null,
    blockedKinds: [],
  };
}

export function createAppStore(deviceServices: Services): AppStore {
  const services = addTimeouts(deviceServices);
  const state = createStore<StoreState>(() => createInitialState(services));
  const context: StoreContext = {
    services,
    getState: state.getState,
    setState: state.setState,
    subscribe: (selectValues, listener) =>
      state.subscribe((current, previous) => {
        if (!shallow(selectValues(current), selectValues(previous))) listener();
      }),
  };
  const writer = createWriter(context);
  const synchronize = createSynchronization(context);
  startTicker(context);

  const goalActions = createGoalActions(context);
  const commitmentActions = createCommitmentActions(context);
  const sessionActions = createSessionActions(context);
  const actions: Actions = {
    ...commitmentActions,
    ...goalActions,
    ...sessionActions,
    ...createSettingsActions(context, goalActions),
    ...createNotificationActions(context, sessionActions, commitmentActions),
    ...createDataActions(context, writer),
    ...createHistoryActions(context),
    ...createLineActions(context),
    async retrySynchronization() {
      await refreshPermission(context);
      await synchronize();
    },
  };

  return { services, state, actions, connect: () => connectStore(context, actions) };
}
