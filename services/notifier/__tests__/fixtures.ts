import { createPortraitFiles } from '@/test/integration/portraitFiles';

import type { NotificationRequest } from '../notifier';
import { resetDevice } from './expoNotificationsMock';

export const NUDGE: NotificationRequest = {
  id: 'nudge-2027-02-10T16:00:00.000Z',
  kind: 'nudge',
  fireAt: '2027-02-10T16:00:00.000Z',
  title: 'Cold Boss',
  body: 'I was told there would be progress.',
  sound: true,
  characterId: 'boss',
  mood: 'nagging',
  localDate: '2027-02-10',
  minuteOfDay: 11 * 60,
  windowStart: '09:00',
  windowEnd: '22:00',
};

export const COMPLETION_ALERT: NotificationRequest = {
  id: 'completion-session-1',
  kind: 'completion',
  fireAt: '2027-02-10T15:25:00.000Z',
  title: 'Cold Boss',
  body: 'Adequate.',
  sound: true,
  characterId: 'boss',
  mood: 'proud',
};

/** Starts each test at 10:00 in New York, in the foreground, with permission and no notifications. */
export function registerDeviceHooks() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-02-10T15:00:00.000Z') });
    resetDevice();
    createPortraitFiles();
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}
