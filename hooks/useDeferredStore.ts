import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { AppStore } from '@/store/createAppStore';

import { useAppStore } from './useAppStore';

/** Returns a copy of the store. While `isDeferred`, a change reaches it only after the frame that shows it. */
export function useDeferredStore(isDeferred: boolean): AppStore {
  const store = useAppStore();
  const [stateCopy] = useState(() => createStore(store.state.getState));

  useLayoutEffect(() => {
    const updateCopy = (): void => stateCopy.setState(store.state.getState());
    const handleChange = isDeferred ? () => requestIdleCallback(updateCopy) : updateCopy;
    handleChange();
    return store.state.subscribe(handleChange);
  }, [isDeferred, stateCopy, store]);

  return { ...store, state: stateCopy };
}
