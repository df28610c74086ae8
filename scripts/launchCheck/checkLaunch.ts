import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import { createViewManager } from './createViewManager';
import { createNativeGlobals } from './nativeGlobals';

const CONTROL_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

/** From a first launch through a session, the card and each tab. */
const CONTROL_LABELS = [
  ...['Do taxes', 'Next', 'Next', 'Next', 'Allow notifications'],
  ...['Start now', 'Start', 'Pause', 'Give up', 'Give up'],
  ...['Stats', 'Share card', 'Close', 'Goals', 'Add goal', 'Cancel', 'Settings', 'Erase all data', 'Cancel'],
];

/**
 * Runs the release JavaScript at `bundlePath` on stubs of all native code, and returns one message for each
 * violation. Jest and the preview run no release bundle, so only this finds code that tree shaking removed wrongly.
 */
export async function checkLaunch(bundlePath: string): Promise<string[]> {
  const violations: string[] = [];
  const viewManager = createViewManager();
  const context = createContext(
    createNativeGlobals(viewManager.nativeRenderer, (error) =>
      violations.push(`${bundlePath} must run without an error; received ${error.stack}`),
    ),
  );
  runInContext(readFileSync(bundlePath, 'utf8'), context, bundlePath);
  if (violations.length > 0) return violations;
  context.RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true });

  for (const label of CONTROL_LABELS) {
    const deadlineMs = Date.now() + CONTROL_TIMEOUT_MS;
    do {
      await sleep(POLL_INTERVAL_MS);
      if (Date.now() > deadlineMs) {
        return [...violations, `${bundlePath} must show "${label}" within ${CONTROL_TIMEOUT_MS} ms`];
      }
    } while (!viewManager.hasControl(label));
    viewManager.pressControl(label);
  }
  return violations;
}
