import { createExpoNotifier } from '../expoNotifier';
import { device } from './expoNotificationsMock';
import { COMPLETION_ALERT, NUDGE, registerDeviceHooks } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

registerDeviceHooks();

it('cannot show the prompt again after one denial', async () => {
  device.permission = 'deniedOnce';

  expect(await createExpoNotifier().getPermission()).toBe('denied');
});

it('schedules a fireAt within the current second, which truncation would make a past date', async () => {
  const notifier = createExpoNotifier();
  const request = { ...COMPLETION_ALERT, fireAt: '2027-02-10T15:00:00.400Z' };

  await notifier.schedule(request);

  expect(await notifier.listPending()).toEqual([request]);
});

it('lists only the 64 earliest requests that the system keeps', async () => {
  const notifier = createExpoNotifier();
  const requests = Array.from({ length: 70 }, (_, hourIndex) => ({
    ...NUDGE,
    id: `nudge-${hourIndex}`,
    fireAt: new Date(Date.UTC(2027, 1, 11, hourIndex)).toISOString(),
  }));

  for (const request of requests) await notifier.schedule(request);

  expect(await notifier.listPending()).toEqual(requests.slice(0, 64));
});
