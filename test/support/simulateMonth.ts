import type { CharacterId } from '@/domain/characters/characters';
import { computeHash } from '@/domain/hash';
import { listDates } from '@/domain/time/localDate';
import { toTimeOfDay } from '@/domain/time/timeOfDay';

import { addMinutes, parseLocalTime } from './builders';
import { launchOnboardedDevice, type TestDevice } from './testDevice';

const USER_ACTIONS = {
  open: () => {},
  start: (device: TestDevice) => device.startTimer(25),
  pause: (device: TestDevice) => device.actions.pauseTimer(),
  resume: (device: TestDevice) => device.actions.resumeTimer(),
  giveUp: (device: TestDevice) => device.actions.giveUpTimer(),
  dismissCompletion: (device: TestDevice) => device.actions.dismissCompletion(),
  promiseInOneHour: (device: TestDevice) => device.actions.makeCommitment(addMinutes(device.state.now, 60)),
  muteToday: (device: TestDevice) => device.actions.muteNudges(1),
};

/** Each kind of day with its share in percent, and its actions by the minutes since the first one. */
const DAY_KINDS: { percent: number; actions: Record<number, keyof typeof USER_ACTIONS> }[] = [
  { percent: 40, actions: { 0: 'start', 26: 'dismissCompletion' } },
  { percent: 8, actions: { 0: 'promiseInOneHour', 63: 'start', 89: 'dismissCompletion' } },
  { percent: 5, actions: { 0: 'start', 10: 'pause', 140: 'resume', 156: 'dismissCompletion' } },
  { percent: 24, actions: {} },
  { percent: 7, actions: { 0: 'open' } },
  { percent: 7, actions: { 0: 'start', 8: 'giveUp' } },
  { percent: 7, actions: { 0: 'promiseInOneHour' } },
  { percent: 2, actions: { 0: 'muteToday' } },
];
const ACTIONS_BY_PERCENTILE = DAY_KINDS.flatMap(({ percent, actions }) =>
  Array<typeof actions>(percent).fill(actions),
);

export interface MonthEvent {
  kind: 'action' | 'nudge';
  instant: Date;
  /** The action's name or the nudge's body. */
  text: string;
}

/**
 * Returns the first 30 days of a user with the default settings, whose first action of a day is between
 * 08:00 and 21:00. Every action is a cold start.
 */
export async function simulateMonth(characterId: CharacterId, seed: string): Promise<MonthEvent[]> {
  const device = await launchOnboardedDevice({
    localTime: '2027-04-01 07:00',
    settings: { characterId, nudgeSeed: seed },
  });
  const events: MonthEvent[] = [];

  async function deliverUntil(instant: Date): Promise<void> {
    await device.kill();
    for (const { kind, fireAt, body } of device.setTime(instant)) {
      if (kind === 'nudge') events.push({ kind, instant: new Date(fireAt), text: body });
    }
  }

  for (const date of listDates('2027-04-01', 30)) {
    const actions = ACTIONS_BY_PERCENTILE[computeHash(seed, date, 'kind') % 100]!;
    const startMinute = 8 * 60 + (computeHash(seed, date, 'minute') % (13 * 60));
    for (const [offsetMinutes, name] of Object.entries(actions)) {
      const instant = parseLocalTime(`${date} ${toTimeOfDay(startMinute + Number(offsetMinutes))}`);
      await deliverUntil(instant);
      await device.launch();
      await USER_ACTIONS[name](device);
      events.push({ kind: 'action', instant, text: name });
    }
  }
  await deliverUntil(parseLocalTime('2027-05-01 00:00'));
  return events;
}
