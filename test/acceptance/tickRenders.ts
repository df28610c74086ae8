import * as storeHooks from '@/hooks/useAppStore';

import { advanceTime } from './renderedApp';

/** Lets `durationMs` pass, and returns each value that a component selected from the store in a re-render. */
export async function listRenderedValues(durationMs: number): Promise<unknown[]> {
  // A tick can re-render only a component that calls this hook.
  const useStoreState = jest.spyOn(storeHooks, 'useStoreState');
  await advanceTime(durationMs);
  const selectedValues = useStoreState.mock.results.map((result) => result.value);
  useStoreState.mockRestore();
  return selectedValues;
}
