/**
 * Returns a function that requests a run of `task` and resolves when no run is left. Runs never overlap,
 * and all requests during one run lead to one more. `isSuperseded` tells a run that another will follow.
 */
export function createSerialTask(task: (isSuperseded: () => boolean) => Promise<void>): () => Promise<void> {
  let isRequested = false;
  let currentRuns: Promise<void> | null = null;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await task(() => isRequested);
      }
    } finally {
      currentRuns = null;
    }
  }

  return () => {
    isRequested = true;
    // The first run starts in a microtask, so all state changes of one action share it.
    currentRuns ??= Promise.resolve().then(runWhileRequested);
    return currentRuns;
  };
}
