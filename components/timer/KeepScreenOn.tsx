import { useKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking for as long as it is mounted. */
export function KeepScreenOn(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
