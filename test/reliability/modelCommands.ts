import * as fc from 'fast-check';

import { findActiveGoal } from '@/domain/goals/goals';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/domain/time/localDate';
import { addMinutes, formatLocalTime } from '@/test/support/builders';
import { preferencesArbitrary, timeZoneArbitrary } from '@/test/support/nudgeArbitraries';
import type { TestDevice } from '@/test/support/testDevice';

/** What the app must hold, tracked without the session rules in domain/. */
export interface Model {
  /** `endMs` is set while the session runs, and `remainingMs` while it is paused. */
  session: { plannedMin: number; endMs?: number; remainingMs?: number } | null;
  credits: { localDate: string; creditedMin: number }[];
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

/** Applies what the app must do whenever it reads the clock in the foreground. */
function completeEndedSession(model: Model, device: TestDevice): void {
  const { endMs, plannedMin = 0 } = model.session ?? {};
  if (endMs === undefined || endMs > getNowMs(device)) return;
  const localDate = formatLocalTime(new Date(endMs), device.services.clock.timeZone).slice(0, 10);
  model.credits.push({ localDate, creditedMin: plannedMin });
  model.session = null;
}

function moveClock(model: Model, device: TestDevice, minuteCount: number): void {
  device.services.lifecycle.setForeground(false);
  device.setTime(addMinutes(device.services.clock.getNow(), minuteCount));
  completeEndedSession(model, device);
  device.services.lifecycle.setForeground(true);
}

const noInput = fc.constant(null);
const forwardMinutes = fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1200, max: 1700 }));
const title = fc.constantFrom('Study for exam', 'Tax return', '👩‍💻', '{{count}} <b>&</b> $t(x)');

export const commandArbitrary = fc.oneof(
  defineCommand('start', 6, fc.constantFrom(5, 25, 60, 180), (model, device, plannedMin) => {
    const goalId = findActiveGoal(device.state.goalList)?.id ?? device.actions.addGoal('New goal');
    device.actions.startTimer(goalId, plannedMin);
    model.session ??= { plannedMin, endMs: getNowMs(device) + plannedMin * MS_PER_MINUTE };
  }),
  defineCommand('pause', 1, noInput, (model, device) => {
    device.actions.pauseTimer();
    if (model.session?.endMs === undefined) return;
    const { plannedMin, endMs } = model.session;
    model.session = {
      plannedMin,
      remainingMs: Math.min(endMs - getNowMs(device), plannedMin * MS_PER_MINUTE),
    };
  }),
  defineCommand('resume', 2, noInput, (model, device) => {
    device.actions.resumeTimer();
    if (model.session?.remainingMs === undefined) return;
    model.session = {
      plannedMin: model.session.plannedMin,
      endMs: getNowMs(device) + model.session.remainingMs,
    };
  }),
  defineCommand('giveUp', 1, noInput, (model, device) => {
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
  defineCommand('moveClockForward', 5, forwardMinutes, moveClock),
  defineCommand('moveClockBack', 1, fc.integer({ min: -3 * MINUTES_PER_DAY, max: -1 }), moveClock),
  defineCommand('changeTimeZone', 1, timeZoneArbitrary, (model, device, timeZone) => {
    device.services.clock.timeZone = timeZone;
    moveClock(model, device, 0);
  }),
  defineCommand('relaunch', 2, forwardMinutes, async (model, device, minuteCount) => {
    await device.kill();
    device.setTime(addMinutes(device.services.clock.getNow(), minuteCount));
    completeEndedSession(model, device);
    await device.launch();
  }),
  defineCommand(
    'killDuringResume',
    3,
    fc.tuple(forwardMinutes, fc.nat(4)),
    async (model, device, [minuteCount, writeCount]) => {
      await device.flushTasks();
      device.process.writeBudget = writeCount;
      moveClock(model, device, minuteCount);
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
