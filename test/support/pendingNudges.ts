import { formatLocalTime } from './builders';
import { parseNudge } from './parseNudge';
import type { TestDevice } from './testDevice';

/** Returns the pending nudges whose local time starts with `date`, each with what it states. */
export async function listPendingNudges(device: TestDevice, date = '') {
  await device.flushTasks();
  const { notifier, clock } = device.services;
  return (await notifier.listPending())
    .filter(({ kind }) => kind === 'nudge')
    .map((request) => ({
      ...request,
      ...parseNudge(request.body, request.characterId),
      localTime: formatLocalTime(request.fireAt, clock.timeZone),
    }))
    .filter(({ localTime }) => localTime.startsWith(date));
}
