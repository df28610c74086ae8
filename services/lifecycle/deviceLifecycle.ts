import { AppState } from 'react-native';

import type { Lifecycle } from './lifecycle';

export const deviceLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
