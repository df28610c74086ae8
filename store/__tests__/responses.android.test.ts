import { GOAL_ID } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice } from '@/test/support/testDevice';

configureDeviceTests();

/** Returns a device at 15:00, with the two nudges that it has delivered by then. */
async function launchAndDeliverNudges(options: Parameters<typeof launchOnboardedDevice>[0] = {}) {
  const device = await launchOnboardedDevice(options);
  const [nudge, secondNudge] = device.setTime('2027-02-10 15:00');
  return { device, notifier: device.services.notifier, nudge: nudge!, secondNudge: secondNudge! };
}

it('opens the setup sheet on a tap', async () => {
  const { device, notifier, nudge } = await launchAndDeliverNudges();

  notifier.respond(nudge, 'open');

  expect(device.state).toMatchObject({ openSheet: 'setup', timer: { activeSession: null } });
});

it('opens the setup sheet on a tap that launches the app', async () => {
  const { device, notifier, nudge } = await launchAndDeliverNudges();
  await device.kill();

  notifier.respond(nudge, 'open');
  await device.launch();

  expect(device.state.openSheet).toBe('setup');
});

it('credits today after a tap on a nudge from two days ago', async () => {
  const { device, notifier, nudge } = await launchAndDeliverNudges({ localTime: '2027-02-08 10:00' });

  notifier.respond(nudge, 'open');
  await device.completeTimer(25);

  expect(nudge.fireAt).toMatch(/^2027-02-08/);
  expect(Object.keys(device.state.statistics.dayStats)).toEqual(['2027-02-10']);
});

it('opens no sheet on a tap on the completion alert', async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);
  await device.kill();
  const [alert] = device.setTime('2027-02-10 10:30');

  device.services.notifier.respond(alert!, 'open');
  await device.launch();

  expect(device.state).toMatchObject({
    openSheet: null,
    timer: { pendingCompletion: { creditedMin: 25 } },
  });
});

describe('Start 5 min', () => {
  it('starts a session on the active goal', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();

    notifier.respond(nudge, 'quickStart');

    expect(device.state.timer.activeSession).toMatchObject({ goalId: GOAL_ID, plannedMin: 5 });
  });

  it("leaves the setup sheet's preselected duration unchanged", async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();

    notifier.respond(nudge, 'quickStart');

    expect(device.state.timer.lastPlannedMinutes).toBe(25);
  });

  it('dismisses the completion screen of an earlier session', async () => {
    const device = await launchOnboardedDevice();
    await device.completeTimer(25);
    const [nudge] = device.setTime('2027-02-11 12:00');

    device.services.notifier.respond(nudge!, 'quickStart');

    expect(device.state.timer).toMatchObject({ activeSession: { plannedMin: 5 }, pendingCompletion: null });
  });

  it('starts a session from a cold start', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();
    await device.kill();

    notifier.respond(nudge, 'quickStart');
    await device.launch();

    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 15:05']);
  });

  it('starts no second session when the response is replayed after a kill', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();
    notifier.respond(nudge, 'quickStart');

    await device.relaunchAt('2027-02-10 16:00');

    expect(device.state.timer.activeSession).toBeNull();
    expect(device.listStoredSessions()).toHaveLength(1);
  });

  it('starts no second session when the response is replayed after a later one', async () => {
    const { device, notifier, nudge, secondNudge } = await launchAndDeliverNudges();
    notifier.respond(nudge, 'quickStart');
    device.actions.giveUpTimer();
    notifier.respond(secondNudge, 'open');
    await device.kill();

    notifier.respond(nudge, 'quickStart');
    await device.launch();

    expect(device.state.timer.activeSession).toBeNull();
  });

  it('opens the setup sheet when there is no goal', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges({ goals: [] });

    notifier.respond(nudge, 'quickStart');

    expect(device.state).toMatchObject({ openSheet: 'setup', timer: { activeSession: null } });
  });

  it('resumes a paused session', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();
    await device.startTimer(25);
    device.actions.pauseTimer();

    notifier.respond(nudge, 'quickStart');

    expect(device.state).toMatchObject({
      openSheet: null,
      timer: { activeSession: { status: 'running', plannedMin: 25 } },
    });
  });

  it('starts nothing when the response is replayed after Erase, onboarding and a kill', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();
    notifier.respond(nudge, 'quickStart');
    await device.actions.eraseAllData();
    device.actions.completeOnboarding('Tax return', {});

    await device.relaunchAt('2027-02-10 16:00');

    expect(device.state).toMatchObject({ openSheet: null, timer: { activeSession: null } });
  });

  it('starts nothing when the response is replayed after Erase', async () => {
    const { device, notifier, nudge } = await launchAndDeliverNudges();
    notifier.respond(nudge, 'quickStart');

    await device.actions.eraseAllData();

    expect(device.state).toMatchObject({ openSheet: null, timer: { activeSession: null } });
  });
});

it.each([
  ['open', 'running'],
  ['open', 'paused'],
  ['quickStart', 'running'],
] as const)('on the action %s leaves a %s session unchanged and opens no sheet', async (action, status) => {
  const { device, notifier, nudge } = await launchAndDeliverNudges();
  await device.startTimer(25);
  if (status === 'paused') device.actions.pauseTimer();

  notifier.respond(nudge, action);

  expect(device.state).toMatchObject({
    openSheet: null,
    timer: { activeSession: { status, plannedMin: 25 } },
  });
});
