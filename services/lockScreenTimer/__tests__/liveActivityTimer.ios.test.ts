import { createBreak } from '@/domain/sessions/breaks';
import { completeSession, createSession, pauseSession } from '@/domain/sessions/session';

import { createLiveActivityTimer } from '../liveActivityTimer';

/** The activities that ActivityKit holds. They outlive each timer, as they outlive a launch. */
let mockActivities = [];

jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({
    getInstances: () => mockActivities,
    start(props, url, staleDate) {
      const activity = {
        props,
        staleDate,
        update: async (nextProps, nextStaleDate) =>
          Object.assign(activity, { props: nextProps, staleDate: nextStaleDate }),
        async end(dismissalPolicy) {
          if (dismissalPolicy === 'immediate')
            mockActivities = mockActivities.filter((other) => other !== activity);
        },
      };
      mockActivities.push(activity);
    },
  }),
}));
jest.mock('../../widgetBridge/characterImages', () => ({
  exportCharacterImages: async () => ({ nagging: 'file:///nagging.png', proud: 'file:///proud.png' }),
}));

const NOW = new Date('2027-02-10T19:00:00Z');
const SESSION = createSession({ id: 'session', goalId: 'goal', plannedMin: 25 }, NOW);
const STATE = { interval: SESSION, characterId: 'default', now: NOW, timeZone: 'America/New_York' };

beforeEach(() => {
  mockActivities = [];
});

it('starts an activity that becomes stale at endAt', async () => {
  await createLiveActivityTimer().show(STATE);

  expect(mockActivities).toMatchObject([{ staleDate: new Date(SESSION.endAt) }]);
});

it('reuses the activity of an earlier launch', async () => {
  await createLiveActivityTimer().show(STATE);

  await createLiveActivityTimer().show(STATE);

  expect(mockActivities).toHaveLength(1);
});

it('removes the stale date on pause, so a paused session never shows as finished', async () => {
  const timer = createLiveActivityTimer();
  await timer.show(STATE);

  await timer.show({ ...STATE, interval: pauseSession(SESSION, NOW) });

  expect(mockActivities).toMatchObject([
    { staleDate: undefined, props: { activeState: { title: 'Paused' } } },
  ]);
});

it('starts no activity for a session that has already ended', async () => {
  await createLiveActivityTimer().show({ ...STATE, now: new Date(SESSION.endAt) });

  expect(mockActivities).toEqual([]);
});

it('removes the activity of an earlier launch at once', async () => {
  await createLiveActivityTimer().show(STATE);

  await createLiveActivityTimer().hide();

  expect(mockActivities).toEqual([]);
});

describe('a break', () => {
  const activeBreak = createBreak(completeSession(SESSION, '2027-02-10'), NOW);

  beforeEach(() => createLiveActivityTimer().show({ ...STATE, interval: activeBreak }));

  it('has an activity that becomes stale at its endAt', () => {
    expect(mockActivities).toMatchObject([{ staleDate: new Date('2027-02-10T19:05:00Z') }]);
  });

  it('is replaced by the next session in the same activity', async () => {
    await createLiveActivityTimer().show(STATE);

    expect(mockActivities).toMatchObject([
      { staleDate: new Date(SESSION.endAt), props: { activeState: { title: 'Focusing' } } },
    ]);
  });
});
