import * as fc from 'fast-check';

import { NOTIFICATION_KINDS, planNotifications } from '@/domain/nudges/notificationPlan';
import { buildStatistics } from '@/domain/progress/statistics';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { formatSituationFacts } from '@/locales/notificationFormat';
import { readUserData } from '@/store/persistence/readUserData';
import { buildStreakSessions } from '@/test/support/builders';
import { PROPERTY_SEED } from '@/test/support/nudgeArbitraries';
import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

import { getNowMs, type Model } from './model';
import { commandArbitrary, dismissScreens } from './modelCommands';

configureDeviceTests();

const RANK_THRESHOLDS = [3, 7, 14, 30, 60, 100];

function countEarnedRanks({ credits }: Model) {
  const focusedDays = new Set(credits.map((credit) => credit.localDate)).size;
  return RANK_THRESHOLDS.filter((threshold) => focusedDays >= threshold).length;
}

function formatCredits(credits: Model['credits']) {
  return credits.map(({ localDate, creditedMin }) => `${localDate} ${creditedMin}`).sort();
}

function expectSessionsToMatch(model: Model, device: TestDevice) {
  const sessions = device.listStoredSessions();
  const completedSessions = sessions.filter((session) => session.status === 'completed');
  expect(formatCredits(completedSessions)).toEqual(formatCredits(model.credits));
  expect(sessions.length - completedSessions.length).toBe(model.abandonedCount);
  expect(device.state.statistics).toEqual(buildStatistics(sessions));

  const { activeSession } = device.state.timer;
  expect(activeSession?.plannedMin).toBe(model.session?.plannedMin);
  expect(activeSession?.status === 'running' ? Date.parse(activeSession.endAt) : undefined).toBe(
    model.session?.endMs,
  );
}

async function expectBreakToMatch({ breakEndMs }: Model, device: TestDevice) {
  const { activeBreak } = device.state.timer;
  expect(activeBreak && Date.parse(activeBreak.endAt)).toBe(breakEndMs);
  const isRunning = breakEndMs !== null && breakEndMs > getNowMs(device);
  expect(await device.listPendingTimes('break')).toHaveLength(isRunning ? 1 : 0);
}

async function expectStorageToEqualState({ services, state }: TestDevice) {
  const { userData, corruptRecords } = await readUserData(services.storage);
  expect({ ...state, ...userData }).toEqual(state);
  expect(corruptRecords).toEqual([]);
}

async function expectPendingToEqualPlan({ services: { clock, notifier }, state }: TestDevice) {
  const script = CHARACTER_SCRIPTS[state.settings.characterId];
  const plan = planNotifications(state, {
    script,
    now: clock.getNow(),
    timeZone: clock.timeZone,
    allowedKinds: NOTIFICATION_KINDS,
    formatFacts: (facts) => formatSituationFacts(facts, state.formatters, clock.timeZone),
  });
  // The plan keeps the alert of a finished break, which the device has delivered.
  const upcomingNotifications = plan.notifications.filter(({ fireAt }) => new Date(fireAt) > clock.getNow());
  expect(await notifier.listPending()).toMatchObject(upcomingNotifications);
}

/**
 * Before the next command, a step either lets all tasks finish (null) or runs that many microtasks, so that
 * the next command meets a write or a synchronization in progress.
 */
const stepArbitrary = fc.tuple(commandArbitrary, fc.option(fc.nat(40), { freq: 2 }));

it('keeps its invariants through random sessions, breaks, kills, hanging calls, and changes of the clock, zone and day start', async () => {
  const totals = { creditCount: 0, abandonedCount: 0, breakCount: 0, celebrationCount: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 2, 5),
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      async (initialDayCount, steps) => {
        const sessions = buildStreakSessions('2027-03-11', initialDayCount);
        const device = await launchOnboardedDevice({ localTime: '2027-03-12 10:00', sessions });
        const model: Model = {
          session: null,
          completedMinutes: null,
          breakEndMs: null,
          breakCount: 0,
          rememberedMinutes: 25,
          credits: [...sessions],
          dayStartHour: 0,
          abandonedCount: 0,
          celebratedRankIndexes: [],
        };
        const initialRankIndex = countEarnedRanks(model);

        for (const [command, microtaskCount] of [...steps, [{ run: dismissScreens }, null] as const]) {
          const { bestStreak } = device.state.progress;
          await command.run(model, device);
          expect(device.state.progress.bestStreak).toBeGreaterThanOrEqual(bestStreak);
          // The model's credits only grow, so this also shows that the rank never falls.
          expect(device.state.progress.rankIndex).toBe(countEarnedRanks(model));

          for (let index = 0; index < (microtaskCount ?? 0); index += 1) await Promise.resolve();
          if (microtaskCount !== null) continue;
          await device.flushTasks();
          expectSessionsToMatch(model, device);
          await expectBreakToMatch(model, device);
          await expectStorageToEqualState(device);
          await expectPendingToEqualPlan(device);
        }

        expect(model.celebratedRankIndexes).toEqual(
          [1, 2, 3, 4, 5, 6].slice(initialRankIndex, countEarnedRanks(model)),
        );
        await device.kill();
        totals.creditCount += model.credits.length - initialDayCount;
        totals.abandonedCount += model.abandonedCount;
        totals.breakCount += model.breakCount;
        totals.celebrationCount += model.celebratedRankIndexes.length;
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 70 },
  );

  // Guards against generators that never reach the states under test.
  expect(Math.min(...Object.values(totals))).toBeGreaterThanOrEqual(5);
});
