import { parseNudge } from '@/test/support/parseNudge';
import {
  addMinutes,
  buildStreakSessions,
  formatLocalTime,
  NEW_YORK,
  parseLocalTime,
} from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice, TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

const TODAY = '2027-02-10';

it('schedules 7 days of nudges when onboarding finishes', async () => {
  const device = new TestDevice('2027-02-10 08:00');
  await device.launch();
  expect(await device.listPendingTimes('nudge')).toEqual([]);

  device.actions.completeOnboarding('Study for exam', { frequency: 2 });

  expect(await device.listPendingTimes('nudge')).toHaveLength(14);
});

it('has no nudge pending for today after Start and a kill', async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);

  await device.kill();

  expect(await device.listPendingTimes('nudge', TODAY)).toEqual([]);
  expect(await device.listPendingTimes('nudge', '2027-02-11')).toHaveLength(4);
});

it('has no nudge pending for today after a completion', async () => {
  const device = await launchOnboardedDevice();

  await device.completeTimer(25);

  expect(await device.listPendingTimes('nudge', TODAY)).toEqual([]);
});

it.each(['pauseTimer', 'giveUpTimer'] as const)(
  'restores the nudges and cancels the alert on %s',
  async (action) => {
    const device = await launchOnboardedDevice();
    const initialRequests = await device.services.notifier.listPending();
    await device.startTimer(25);

    device.actions[action]();
    await device.flushTasks();

    expect(await device.services.notifier.listPending()).toEqual(
      initialRequests.map((request) => ({
        ...request,
        body: expect.any(String),
        isSessionPaused: action === 'pauseTimer',
      })),
    );
  },
);

it('schedules the alert at the new end on Resume', async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);
  device.actions.pauseTimer();
  await device.resumeAt('2027-02-10 10:05');

  device.actions.resumeTimer();

  expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:30']);
});

it('keeps the alert of a second session when the character changes', async () => {
  const device = await launchOnboardedDevice();
  await device.completeTimer(25);
  await device.resumeAt('2027-02-10 10:30');
  await device.startTimer(15);

  device.actions.updateSettings({ characterId: 'boss' });

  expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:45']);
});

it('rewrites every nudge for a new character', async () => {
  const device = await launchOnboardedDevice();

  device.actions.updateSettings({ characterId: 'boss' });
  await device.flushTasks();

  const requests = await device.services.notifier.listPending();
  expect(
    requests.filter(({ title, body }) => title === 'Cold Boss' && parseNudge(body, 'boss')),
  ).toHaveLength(28);
});

it('silences every pending notification when sound is turned off', async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);

  device.actions.updateSettings({ sound: false });
  await device.flushTasks();

  const requests = await device.services.notifier.listPending();
  expect(new Set(requests.map((request) => request.sound))).toEqual(new Set([false]));
});

it('moves the nudges into the window in New York after a plan made in London', async () => {
  const device = await launchOnboardedDevice({ timeZone: 'Europe/London' });
  device.services.clock.timeZone = NEW_YORK;

  await device.resumeAt('2027-02-10 08:00');

  const times = (await device.listPendingTimes('nudge')).map((localTime) => localTime.slice(11));
  expect(times.filter((time) => time < '09:00' || time > '22:00')).toEqual([]);
  expect(times).toHaveLength(28);
});

it.each(['10:55', '09:00'])('rejects the window 09:00–%s and keeps the old one', async (windowEnd) => {
  const device = await launchOnboardedDevice();

  expect(() => device.actions.updateSettings({ windowEnd })).toThrow(`received 09:00–${windowEnd}`);

  expect(device.state.settings.windowEnd).toBe('22:00');
});

it('repeats neither the slot nor the line of a nudge that fired a minute before a launch', async () => {
  const device = await launchOnboardedDevice();
  const [firedNudge, ...laterNudges] = await device.services.notifier.listPending();

  await device.relaunchAt(formatLocalTime(addMinutes(firedNudge!.fireAt, 1)));

  expect(await device.services.notifier.listPending()).toEqual(laterNudges);
});

it('dismisses delivered nudges on Start', async () => {
  const device = await launchOnboardedDevice();
  await device.resumeAt('2027-02-10 15:00');
  expect(device.services.notifier.delivered).toHaveLength(2);

  await device.startTimer(25);

  expect(device.services.notifier.delivered).toEqual([]);
});

it('keeps the delivered alert until the completion screen is dismissed', async () => {
  const device = await launchOnboardedDevice();
  await device.completeTimer(25);
  expect(device.services.notifier.delivered).toMatchObject([{ kind: 'completion' }]);

  device.actions.dismissCompletion();
  await device.flushTasks();

  expect(device.services.notifier.delivered).toEqual([]);
});

it('ends the streak on the widget while the app stays closed', async () => {
  const device = await launchOnboardedDevice({ sessions: buildStreakSessions(TODAY, 4) });

  await device.kill();

  const { widgetBridge } = device.services;
  expect(widgetBridge.getSnapshot(parseLocalTime('2027-02-11 12:00'))).toMatchObject({
    currentStreak: 4,
    todayDone: false,
  });
  expect(widgetBridge.getSnapshot(parseLocalTime('2027-02-12 12:00'))).toMatchObject({ currentStreak: 0 });
});
