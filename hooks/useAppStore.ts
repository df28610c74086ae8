import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Formatters } from '@/locales/formatters';
import type { Services } from '@/services/services';
import type { Actions, AppStore } from '@/store/createAppStore';
import type { StoreState } from '@/store/storeState';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (store === null) throw new Error('useAppStore must be called inside AppStoreContext');
  return store;
}

/** `selector` runs on every state change, each timer tick included, so keep it cheap and its result stable. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useAppStore().state, selector);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useFormatters(): Formatters {
  return useStoreState((state) => state.formatters);
}

/** Returns a function that reads the current state, whose changes do not render the caller. */
export function useStateReader(): () => StoreState {
  return useAppStore().state.getState;
}
