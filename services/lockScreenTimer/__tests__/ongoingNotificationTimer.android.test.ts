import { AppState } from 'react-native';

import { getAlertId } from '@/domain/nudges/notificationPlan';
import { createBreak } from '@/domain/sessions/breaks';
import {
  completeSession,
  createSession,
  type Interval,
  pauseSession,
  resumeSession,
} from '@/domain/sessions/session';
import {
  advanceTo,
  device,
  killProcess,
  tapNotification,
} from '@/services/notifier/__tests__/expoNotificationsMock';
import { COMPLETION_ALERT, NUDGE, registerDeviceHooks } from '@/services/notifier/__tests__/fixtures';
import { createExpoNotifier } from '@/services/notifier/expoNotifier';

import { createOngoingNotificationTimer } from '../ongoingNotificationTimer';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/services/notifier/__tests__/expoNotificationsMock'),
);

registerDeviceHooks();

const session = createSession(
  { id: 'session-1', goalId: 'goal-1', plannedMin: 25 },
  new Date('2027-02-10T15:00:00.000Z'),
);
const pausedSession = pauseSession(session, new Date('2027-02-10T15:10:30.000Z'));
const alertId = getAlertId(session);

function showTimer(interval: Interval, timeZone = 'America/New_York') {
  return createOngoingNotificationTimer().show({
    interval,
    characterId: 'boss',
    now: new Date(),
    timeZone,
  });
}

/** Schedules the completion alert and then shows the timer, in the order of the synchronization. */
async function startTimer(runningSession = session) {
  const notifier = createExpoNotifier();
  const alert = {
    ...COMPLETION_ALERT,
    id: getAlertId(runningSession),
    fireAt: runningSession.endAt,
  };
  await notifier.schedule(alert);
  await showTimer(runningSession);
  return { notifier, alert };
}

function listDeliveredText() {
  return [...device.delivered.values()].map(({ request: { content } }) =>
    `${content.title} | ${content.body}`.replace(/\s/g, ' '),
  );
}

const RUNNING_TEXT = 'Focus until 10:25 AM | 25 min session. Tap to open Ahem.';
const ALERT_TEXT = `${COMPLETION_ALERT.title} | ${COMPLETION_ALERT.body}`;

describe('show', () => {
  it('shows the end time of a running session', async () => {
    await startTimer();

    expect(listDeliveredText()).toEqual([RUNNING_TEXT]);
  });

  it('posts a silent ongoing notification', async () => {
    await startTimer();

    const { content, trigger } = device.delivered.get(alertId)!.request;
    expect(content).toMatchObject({ sticky: true, sound: false });
    expect(device.channels.get(trigger!.channelId!)).toMatchObject({ sound: null, enableVibrate: false });
  });

  it('counts down to endAt', async () => {
    await startTimer();

    expect(device.delivered.get(alertId)!.request.content.data.countdownEndMs).toBe(
      Date.parse(session.endAt),
    );
  });

  it('does not count down while paused', async () => {
    await startTimer();

    await showTimer(pausedSession);

    expect(device.delivered.get(alertId)!.request.content.data).not.toHaveProperty('countdownEndMs');
  });

  it('shows the watching character', async () => {
    await startTimer();

    expect(device.delivered.get(alertId)!.request.content.data.largeIconName).toContain('boss-watching');
  });

  it('updates the one notification for a new time zone', async () => {
    await startTimer();

    await showTimer(session, 'Asia/Kolkata');

    expect(listDeliveredText()).toEqual([expect.stringContaining('until 8:55 PM')]);
  });

  it('shows the remaining minutes of a paused session, rounded up', async () => {
    const { notifier } = await startTimer();
    await notifier.cancel(alertId);

    await showTimer(pausedSession);

    expect(listDeliveredText()).toEqual(['Session paused | 15 min left. Tap to get back to it.']);
  });

  it('shows the new end time after a resume', async () => {
    createExpoNotifier();
    await showTimer(pausedSession);
    await advanceTo('2027-02-10T15:30:30.000Z');

    await startTimer(resumeSession(pausedSession, new Date()));

    expect(listDeliveredText()).toEqual([expect.stringContaining('until 10:45 AM')]);
  });

  it('removes the timer of an earlier session', async () => {
    await startTimer();

    await startTimer({ ...session, id: 'session-2' });

    expect([...device.delivered.keys()]).toEqual([getAlertId({ ...session, id: 'session-2' })]);
  });

  it('keeps the completion alert pending', async () => {
    const { notifier, alert } = await startTimer();

    expect(await notifier.listPending()).toEqual([alert]);
  });

  it('shows no running timer without a pending alert to replace it', async () => {
    createExpoNotifier();

    await showTimer(session);

    expect(listDeliveredText()).toEqual([]);
  });

  it('shows no timer in the last seconds, when it could overwrite the alert', async () => {
    await advanceTo('2027-02-10T15:24:58.000Z');

    await startTimer();

    expect(listDeliveredText()).toEqual([]);
  });
});

describe('at the end of the session', () => {
  async function finishWhileClosed() {
    await startTimer();
    killProcess();
    await advanceTo(session.endAt);
  }

  it('is replaced by the completion alert without the app', async () => {
    await finishWhileClosed();

    expect(listDeliveredText()).toEqual([ALERT_TEXT]);
  });

  it('keeps the delivered alert on show', async () => {
    await finishWhileClosed();

    await showTimer(session);

    expect(listDeliveredText()).toEqual([ALERT_TEXT]);
  });

  it('keeps the delivered alert on hide', async () => {
    await finishWhileClosed();

    await createOngoingNotificationTimer().hide();

    expect(listDeliveredText()).toEqual([ALERT_TEXT]);
  });

  it('is removed by show after the alert was suppressed in the foreground', async () => {
    await startTimer();
    await advanceTo(session.endAt);
    AppState.currentState = 'background';

    await showTimer(session);

    expect(listDeliveredText()).toEqual([]);
  });
});

describe('a break', () => {
  const activeBreak = createBreak(completeSession(session, '2027-02-10'), new Date(session.startedAt));
  const BREAK_ALERT_TEXT = 'Cold Boss | Back to work.';

  async function startBreak() {
    await createExpoNotifier().schedule({
      ...COMPLETION_ALERT,
      id: getAlertId(activeBreak),
      kind: 'break',
      fireAt: activeBreak.endAt,
      body: 'Back to work.',
    });
    await showTimer(activeBreak);
  }

  it('shows its end time', async () => {
    await startBreak();

    expect(listDeliveredText()).toEqual(['Break until 10:05 AM | 5 min break. Tap to open Ahem.']);
  });

  it('is replaced by its alert without the app', async () => {
    await startBreak();
    killProcess();

    await advanceTo(activeBreak.endAt);

    expect(listDeliveredText()).toEqual([BREAK_ALERT_TEXT]);
  });

  it('is replaced by its alert in the foreground', async () => {
    await startBreak();

    await advanceTo(activeBreak.endAt);

    expect(listDeliveredText()).toEqual([BREAK_ALERT_TEXT]);
  });

  it("is replaced by the next session's timer", async () => {
    await startBreak();

    await startTimer({ ...session, id: 'session-2' });

    expect(listDeliveredText()).toEqual([RUNNING_TEXT]);
  });
});

describe('hide', () => {
  it('removes the timer of an earlier launch and no other notification', async () => {
    const { notifier } = await startTimer();
    await notifier.present(NUDGE);
    killProcess();

    await createOngoingNotificationTimer().hide();

    expect([...device.delivered.keys()]).toEqual([NUDGE.id]);
  });

  it('keeps the completion alert pending', async () => {
    const { notifier, alert } = await startTimer();

    await createOngoingNotificationTimer().hide();

    expect(await notifier.listPending()).toEqual([alert]);
  });
});

describe('with the Notifier', () => {
  it.each(['nudge', 'completion'] as const)('survives dismissDelivered(%s)', async (kind) => {
    const { notifier, alert } = await startTimer();

    await notifier.dismissDelivered(kind);

    expect(listDeliveredText()).toEqual([RUNNING_TEXT]);
    expect(await notifier.listPending()).toEqual([alert]);
  });

  it('stays after a tap, which is not reported as a response', async () => {
    const { notifier } = await startTimer();
    const listener = jest.fn();
    notifier.subscribeToResponses(listener);

    tapNotification(alertId);

    expect(listDeliveredText()).toEqual([RUNNING_TEXT]);
    expect(listener).not.toHaveBeenCalled();
  });
});
