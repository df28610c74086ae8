import * as fc from 'fast-check';

import { findActiveGoal } from '@/domain/goals/goals';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/domain/time/localDate';
import { addMinutes, formatLocalTime } from '@/test/support/builders';
import { preferencesArbitrary, timeZoneArbitrary } from '@/test/support/nudgeArbitraries';
import { takeLoggedErrors, type TestDevice } from '@/test/support/testDevice';
import { type CallName, hangNextCall } from '@/test/support/hangNextCall';
import { DAY_START_HOURS } from '@/domain/time/userDate';

/** What the app must hold, tracked without the session rules in domain/. */
export interface Model {
  /** `endMs` and `endDate` are set while the session runs, and `remainingMs` while it is paused. */
  session: { plannedMin: number; endMs?: number; endDate?: string; remainingMs?: number } | null;
  credits: { localDate: string; creditedMin: number }[];
  dayStartHour: number;
  abandonedCount: number;
  celebratedRankIndexes: number[];
}

export interface Command {
  /** Shown in a counterexample. */
  toString(): string;
  run(model: Model, device: TestDevice): unknown;
}

function defineCommand<Input>(
  name: string,
  weight: number,
  inputArbitrary: fc.Arbitrary<Input>,
  run: (model: Model, device: TestDevice, input: Input) => unknown,
): fc.WeightedArbitrary<Command> {
  return {
    weight,
    arbitrary: inputArbitrary.map((input) => ({
      toString: () => `${name}(${JSON.stringify(input)})`,
      run: (model, device) => run(model, device, input),
    })),
  };
}

function getNowMs(device: TestDevice): number {
  return device.services.clock.getNow().getTime();
}

/** Returns the date that `epochMs` counts for, from its wall clock reading alone. */
function computeDate(model: Model, device: TestDevice, epochMs: number): string {
  const wallClock = formatLocalTime(new Date(epochMs), device.services.clock.timeZone);
  return addMinutes(`${wallClock.replace(' ', 'T')}Z`, -60 * model.dayStartHour)
    .toISOString()
    .slice(0, 10);
}

/** Applies what the app must do whenever it reads the clock in the foreground. */
function observeClock(model: Model, device: TestDevice): void {
  const { session } = model;
  if (session?.endMs === undefined) return;
  if (session.endMs > getNowMs(device)) {
    session.endDate = computeDate(model, device, session.endMs);
  } else {
    model.credits.push({ localDate: session.endDate!, creditedMin: session.plannedMin });
    model.session = null;
  }
}

/** A clock that is set back takes the end of a running session with it. */
function moveClock(model: Model, device: TestDevice, minuteCount: number): void {
  device.setTime(addMinutes(device.services.clock.getNow(), minuteCount));
  if (minuteCount < 0 && model.session?.endMs !== undefined)
    model.session.endMs += minuteCount * MS_PER_MINUTE;
  observeClock(model, device);
}

/** Leaves the app, and returns to it `minuteCount` minutes later in `timeZone`. */
function resumeAfter(
  model: Model,
  device: TestDevice,
  minuteCount: number,
  timeZone = device.services.clock.timeZone,
): void {
  device.services.lifecycle.setForeground(false);
  device.services.clock.timeZone = timeZone;
  moveClock(model, device, minuteCount);
  device.services.lifecycle.setForeground(true);
}

function startSession(model: Model, device: TestDevice, plannedMin: number): void {
  const goalId = findActiveGoal(device.state.goalList)?.id ?? device.actions.addGoal('New goal');
  device.actions.startTimer(goalId, plannedMin);
  model.session ??= { plannedMin, endMs: getNowMs(device) + plannedMin * MS_PER_MINUTE };
  observeClock(model, device);
}

/** Makes the next such call hang during a resume and a Start, then lets the timeout and the retry pass. */
async function runWithHangingCall(
  model: Model,
  device: TestDevice,
  [callName, minuteCount]: [CallName, number],
): Promise<void> {
  const spy = hangNextCall(device, callName);
  resumeAfter(model, device, minuteCount);
  startSession(model, device, 25);
  await device.advanceMinutes(1);
  observeClock(model, device);
  expect(takeLoggedErrors()).toHaveLength(Math.min(spy.mock.calls.length, 1));
  spy.mockRestore();
  // A failed synchronization step is repeated on the next resume.
  resumeAfter(model, device, 0);
}

const callName = fc.constantFrom<CallName>(
  'storage.getItem',
  'storage.setItem',
  'notifier.getPermission',
  'notifier.listPending',
  'notifier.schedule',
  'notifier.cancel',
  'notifier.dismissDelivered',
  'widgetBridge.publish',
  'lockScreenTimer.show',
);
const backwardMinutes = fc.integer({ min: -3 * MINUTES_PER_DAY, max: -1 });
const noInput = fc.constant(null);
const forwardMinutes = fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1200, max: 1700 }));
const title = fc.constantFrom('Study for exam', 'Tax return', '👩‍💻', '{{count}} <b>&</b> $t(x)');

export const commandArbitrary = fc.oneof(
  defineCommand('start', 9, fc.constantFrom(5, 25, 60, 180), startSession),
  defineCommand('pause', 1, noInput, (model, device) => {
    device.actions.pauseTimer();
    if (model.session?.endMs === undefined) return;
    const { plannedMin, endMs } = model.session;
    model.session = { plannedMin, remainingMs: endMs - getNowMs(device) };
  }),
  defineCommand('resume', 2, noInput, (model, device) => {
    device.actions.resumeTimer();
    if (model.session?.remainingMs === undefined) return;
    model.session = {
      plannedMin: model.session.plannedMin,
      endMs: getNowMs(device) + model.session.remainingMs,
    };
    observeClock(model, device);
  }),
  defineCommand('giveUp', 2, noInput, (model, device) => {
    device.actions.giveUpTimer();
    if (model.session !== null) model.abandonedCount += 1;
    model.session = null;
  }),
  defineCommand('dismissScreens', 2, noInput, dismissScreens),
  defineCommand(
    'editGoal',
    2,
    fc.tuple(fc.constantFrom('add', 'rename', 'archive', 'restore', 'delete'), fc.nat(9), title),
    (_, { actions, state }, [edit, goalIndex, newTitle]) => {
      const goal = state.goalList.goals[goalIndex % state.goalList.goals.length]!;
      if (edit === 'add') actions.addGoal(newTitle);
      else if (edit === 'rename') actions.renameGoal(goal.id, newTitle);
      else if (edit === 'delete') actions.deleteGoal(goal.id);
      else actions.setGoalArchived(goal.id, edit === 'archive');
    },
  ),
  defineCommand('updateSettings', 1, preferencesArbitrary, (_, device, preferences) =>
    device.actions.updateSettings(preferences),
  ),
  defineCommand('setDayStartHour', 2, fc.constantFrom(...DAY_START_HOURS), (model, device, dayStartHour) => {
    device.actions.updateSettings({ dayStartHour });
    model.dayStartHour = dayStartHour;
    observeClock(model, device);
  }),
  defineCommand('moveClockForward', 5, forwardMinutes, resumeAfter),
  defineCommand('moveClockBack', 1, backwardMinutes, resumeAfter),
  defineCommand('changeTimeZone', 1, timeZoneArbitrary, (model, device, timeZone) =>
    resumeAfter(model, device, 0, timeZone),
  ),
  defineCommand(
    'resumeInTimeZone',
    3,
    fc.tuple(forwardMinutes, timeZoneArbitrary),
    (model, device, [minuteCount, timeZone]) => resumeAfter(model, device, minuteCount, timeZone),
  ),
  defineCommand('hangCall', 2, fc.tuple(callName, forwardMinutes), runWithHangingCall),
  defineCommand(
    'relaunch',
    3,
    fc.oneof(forwardMinutes, backwardMinutes),
    async (model, device, minuteCount) => {
      await device.setForeground(false);
      await device.kill();
      moveClock(model, device, minuteCount);
      await device.setForeground(true);
      await device.launch();
    },
  ),
  defineCommand(
    'killDuringResume',
    3,
    fc.tuple(forwardMinutes, fc.nat(4)),
    async (model, device, [minuteCount, writeCount]) => {
      await device.flushTasks();
      device.process.writeBudget = writeCount;
      resumeAfter(model, device, minuteCount);
      await device.flushTasks();
      await device.launch();
    },
  ),
);

/** Dismisses the completion screen and each Celebration, and records the Celebrations. */
export function dismissScreens(model: Model, device: TestDevice): void {
  device.actions.dismissCompletion();
  const rankIndex = findUncelebratedRankIndex(device.state.progress);
  if (rankIndex === null) return;
  model.celebratedRankIndexes.push(rankIndex);
  device.actions.dismissCelebration(rankIndex);
  dismissScreens(model, device);
}
