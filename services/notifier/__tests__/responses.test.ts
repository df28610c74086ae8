import { AppState } from 'react-native';

import { createExpoNotifier } from '../expoNotifier';
import { QUICK_START_ACTION_ID } from '../nudgeActions';
import * as library from './expoNotificationsMock';
import { COMPLETION_ALERT, NUDGE, registerDeviceHooks } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

registerDeviceHooks();

const { advanceTo, device, emitResponse, killProcess, tapNotification } = library;

beforeEach(async () => {
  const notifier = createExpoNotifier();
  await notifier.schedule(COMPLETION_ALERT);
  await notifier.schedule(NUDGE);
  AppState.currentState = 'background';
  await advanceTo(NUDGE.fireAt);
});

function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createExpoNotifier().subscribeToResponses(listener);
  return { listener, unsubscribe };
}

it.each([NUDGE, COMPLETION_ALERT])('reports a tap on a $kind notification as open', ({ id, kind }) => {
  const { listener } = subscribeListener();

  tapNotification(id);

  expect(listener.mock.calls).toEqual([
    [{ id: expect.any(String), kind, deliveredAt: NUDGE.fireAt, action: 'open' }],
  ]);
});

it.each(['quickStart', 'postpone'])('reports the %s action that launched the app', (action) => {
  killProcess();
  tapNotification(NUDGE.id, action);

  const { listener } = subscribeListener();

  expect(listener.mock.calls).toEqual([
    [{ id: expect.any(String), kind: 'nudge', deliveredAt: NUDGE.fireAt, action }],
  ]);
});

it('dismisses the notification whose action was tapped', () => {
  subscribeListener();

  tapNotification(NUDGE.id, QUICK_START_ACTION_ID);

  expect([...device.delivered.keys()]).toEqual([COMPLETION_ALERT.id]);
});

it('reports the action even if the dismissal fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(library, 'dismissNotificationAsync').mockRejectedValueOnce(new Error('Failed to dismiss'));
  const { listener } = subscribeListener();

  tapNotification(NUDGE.id, QUICK_START_ACTION_ID);
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining(NUDGE.id), new Error('Failed to dismiss'));
});

it('gives a response that is replayed after process death the same id', async () => {
  const { listener: firstListener } = subscribeListener();
  const response = tapNotification(NUDGE.id, QUICK_START_ACTION_ID);
  killProcess();
  await advanceTo('2027-02-11T09:00:00.000Z');

  emitResponse(response);
  const { listener: secondListener } = subscribeListener();

  expect(secondListener.mock.calls).toEqual([firstListener.mock.calls[0]]);
});

it('gives two deliveries of one identifier different response ids', async () => {
  const { listener } = subscribeListener();

  for (const time of ['2027-02-10T17:00:00.000Z', '2027-02-10T17:00:02.000Z']) {
    await advanceTo(time);
    await createExpoNotifier().present({ ...NUDGE, id: 'test-nudge' });
    tapNotification('test-nudge');
  }

  expect(new Set(listener.mock.calls.map(([response]) => response.id)).size).toBe(2);
});

it('does not repeat a reported response to a later subscriber', () => {
  subscribeListener();
  tapNotification(NUDGE.id);

  const { listener } = subscribeListener();

  expect(listener).not.toHaveBeenCalled();
});

it('stops reporting after unsubscribe', () => {
  const { listener, unsubscribe } = subscribeListener();

  unsubscribe();
  tapNotification(NUDGE.id);

  expect(listener).not.toHaveBeenCalled();
});
