import * as fc from 'fast-check';

import { findActiveGoal } from '@/domain/goals/goals';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/domain/time/localDate';
import { preferencesArbitrary, timeZoneArbitrary } from '@/test/support/nudgeArbitraries';
import { takeLoggedErrors, type TestDevice } from '@/test/support/testDevice';
import { type CallName, hangNextCall } from '@/test/support/hangNextCall';
import { DAY_START_HOURS } from '@/domain/time/userDate';

import { getNowMs, type Model, moveClock, observeClock, observeStart, resumeAfter } from './model';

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

function ensureActiveGoalId({ state, actions }: TestDevice): string {
  return findActiveGoal(state.goalList)?.id ?? actions.addGoal('New goal');
}

function startSession(model: Model, device: TestDevice, plannedMin: number): void {
  device.actions.startTimer(ensureActiveGoalId(device), plannedMin);
  if (model.session === null) model.rememberedMinutes = plannedMin;
  observeStart(model, device, plannedMin);
}

const BREAK_MINUTES_BY_SESSION_MINUTES: Record<number, number> = { 5: 5, 25: 5, 60: 10, 180: 15 };

/** First waits for the end of a running session, so that most calls start a break. */
function startBreak(model: Model, device: TestDevice): void {
  const endMs = model.session?.endMs;
  if (endMs !== undefined) resumeAfter(model, device, Math.ceil((endMs - getNowMs(device)) / MS_PER_MINUTE));
  device.actions.startBreak();
  if (model.completedMinutes === null) return;
  model.breakEndMs =
    getNowMs(device) + BREAK_MINUTES_BY_SESSION_MINUTES[model.completedMinutes]! * MS_PER_MINUTE;
  model.breakCount += 1;
  model.completedMinutes = null;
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
  defineCommand('startShortest', 1, noInput, (model, device) => {
    ensureActiveGoalId(device);
    device.actions.startShortestTimer();
    observeStart(model, device, 5);
  }),
  defineCommand('startNext', 2, noInput, (model, device) => {
    ensureActiveGoalId(device);
    device.actions.startNextTimer();
    observeStart(model, device, model.rememberedMinutes);
  }),
  defineCommand('startBreak', 5, noInput, startBreak),
  defineCommand('endBreak', 1, noInput, (model, device) => {
    device.actions.endBreak();
    model.breakEndMs = null;
  }),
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
  model.completedMinutes = null;
  const rankIndex = findUncelebratedRankIndex(device.state.progress);
  if (rankIndex === null) return;
  model.celebratedRankIndexes.push(rankIndex);
  device.actions.dismissCelebration(rankIndex);
  dismissScreens(model, device);
}
