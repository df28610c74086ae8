import { AppState } from 'react-native';

import { createExpoNotifier } from '../expoNotifier';
import * as library from './expoNotificationsMock';
import { COMPLETION_ALERT, NUDGE, registerDeviceHooks } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

registerDeviceHooks();

const { advanceTo, device, killProcess } = library;

describe('schedule', () => {
  it('lists each request exactly as it was passed, also after a relaunch', async () => {
    const silentAlert = { ...COMPLETION_ALERT, fireAt: '2027-02-10T15:25:00.437Z', sound: false };
    const notifier = createExpoNotifier();
    await notifier.schedule(silentAlert);
    await notifier.schedule(NUDGE);

    killProcess();

    expect(await createExpoNotifier().listPending()).toEqual([silentAlert, NUDGE]);
  });

  it('lists a request of an earlier app version, which has no character or mood', async () => {
    const { characterId, mood, ...data } = COMPLETION_ALERT;
    const trigger = { type: 'date', date: Date.parse(data.fireAt) };
    await library.scheduleNotificationAsync({ identifier: data.id, content: { data }, trigger });

    expect(await createExpoNotifier().listPending()).toMatchObject([data]);
  });

  it('replaces the pending request with the same id', async () => {
    const notifier = createExpoNotifier();
    const laterAlert = { ...COMPLETION_ALERT, fireAt: '2027-02-10T15:40:00.000Z' };

    await notifier.schedule(COMPLETION_ALERT);
    await notifier.schedule(laterAlert);

    expect(await notifier.listPending()).toEqual([laterAlert]);
  });

  it('rounds fireAt up to a second, so nothing arrives early', async () => {
    await createExpoNotifier().schedule({ ...COMPLETION_ALERT, fireAt: '2027-02-10T16:00:00.001Z' });

    expect(device.pending.get(COMPLETION_ALERT.id)?.fireAtMs).toBe(Date.parse('2027-02-10T16:00:01.000Z'));
  });

  it.each(['2027-02-10T14:59:00.000Z', '2027-02-10T15:00:00.000Z'])(
    'ignores the past date %s',
    async (fireAt) => {
      const notifier = createExpoNotifier();
      await notifier.schedule(NUDGE);

      await notifier.schedule({ ...NUDGE, fireAt });

      expect(await notifier.listPending()).toEqual([NUDGE]);
    },
  );

  it('does nothing without permission', async () => {
    device.permission = 'denied';

    await createExpoNotifier().schedule(NUDGE);

    expect(device.pending.size).toBe(0);
  });

  it('passes on a rejected call and still schedules the next request', async () => {
    const notifier = createExpoNotifier();
    jest.spyOn(library, 'scheduleNotificationAsync').mockRejectedValueOnce(new Error('Failed to schedule'));

    await expect(notifier.schedule(COMPLETION_ALERT)).rejects.toThrow('Failed to schedule');
    await notifier.schedule(NUDGE);

    expect(await notifier.listPending()).toEqual([NUDGE]);
  });

  it('repeats a failed configuration on the next call', async () => {
    const notifier = createExpoNotifier();
    jest
      .spyOn(library, 'setNotificationCategoryAsync')
      .mockRejectedValueOnce(new Error('Failed to register'));

    await expect(notifier.schedule(NUDGE)).rejects.toThrow('Failed to register');
    await notifier.schedule(NUDGE);

    expect([...device.categories.keys()]).toEqual(['nudge', 'pausedNudge']);
  });
});

describe('content', () => {
  async function getScheduledContent(request: typeof NUDGE) {
    await createExpoNotifier().schedule(request);
    return device.pending.get(request.id)!.request.content;
  }

  it('shows the title and body of the request', async () => {
    expect(await getScheduledContent(NUDGE)).toMatchObject({ title: NUDGE.title, body: NUDGE.body });
  });

  it.each([
    ['nudge.wav', NUDGE],
    ['completion.wav', COMPLETION_ALERT],
    [false, { ...NUDGE, sound: false }],
  ])('sets the sound to %s', async (expectedSound, request) => {
    expect((await getScheduledContent(request)).sound).toBe(expectedSound);
  });

  it('gives a nudge Start 5 min and Not now actions that open the app', async () => {
    const { categoryIdentifier } = await getScheduledContent(NUDGE);

    expect(device.categories.get(categoryIdentifier!)).toMatchObject([
      { buttonTitle: 'Start 5 min', options: { opensAppToForeground: true } },
      { buttonTitle: 'Not now', options: { opensAppToForeground: true } },
    ]);
  });

  it('gives a nudge a Resume action while a session is paused', async () => {
    const { categoryIdentifier } = await getScheduledContent({ ...NUDGE, isSessionPaused: true });

    expect(device.categories.get(categoryIdentifier!)).toMatchObject([
      { buttonTitle: 'Resume' },
      { buttonTitle: 'Not now' },
    ]);
  });

  it('gives the completion alert no action', async () => {
    expect((await getScheduledContent(COMPLETION_ALERT)).categoryIdentifier).toBeUndefined();
  });

  it('makes only the completion alert time-sensitive', async () => {
    expect((await getScheduledContent(COMPLETION_ALERT)).interruptionLevel).toBe('timeSensitive');
    expect((await getScheduledContent(NUDGE)).interruptionLevel).toBeUndefined();
  });
});

describe('delivery', () => {
  it.each([
    ['shows a nudge in the foreground', NUDGE, 'active', true],
    ['suppresses the completion alert in the foreground', COMPLETION_ALERT, 'active', false],
    ['shows the completion alert while the app is inactive', COMPLETION_ALERT, 'inactive', true],
    ['shows the completion alert in the background', COMPLETION_ALERT, 'background', true],
  ] as const)('%s', async (_, request, appState, isShown) => {
    await createExpoNotifier().schedule(request);
    AppState.currentState = appState;

    await advanceTo(request.fireAt);

    expect(device.delivered.has(request.id)).toBe(isShown);
  });

  it('plays no sound for a suppressed completion alert', async () => {
    await createExpoNotifier().schedule(COMPLETION_ALERT);
    const handleNotification = jest.spyOn(device.handler!, 'handleNotification');

    await advanceTo(COMPLETION_ALERT.fireAt);

    expect(await handleNotification.mock.results[0]?.value).toMatchObject({ shouldPlaySound: false });
  });

  it('presents a notification at once without listing it as pending', async () => {
    const notifier = createExpoNotifier();

    await notifier.present({ ...NUDGE, id: 'test-nudge' });

    expect([...device.delivered.keys()]).toEqual(['test-nudge']);
    expect(await notifier.listPending()).toEqual([]);
  });
});

describe('removal', () => {
  const laterNudge = { ...NUDGE, id: 'later-nudge', fireAt: '2027-02-10T20:00:00.000Z', minuteOfDay: 900 };

  async function deliverBothKinds() {
    const notifier = createExpoNotifier();
    for (const request of [COMPLETION_ALERT, NUDGE, laterNudge]) await notifier.schedule(request);
    AppState.currentState = 'background';
    await advanceTo(NUDGE.fireAt);
    return notifier;
  }

  it('cancels only the given id', async () => {
    const notifier = createExpoNotifier();
    await notifier.schedule(COMPLETION_ALERT);
    await notifier.schedule(NUDGE);

    await notifier.cancel(NUDGE.id);

    expect(await notifier.listPending()).toEqual([COMPLETION_ALERT]);
  });

  it('dismisses only the delivered notifications of the given kind', async () => {
    const notifier = await deliverBothKinds();

    await notifier.dismissDelivered('nudge');

    expect([...device.delivered.keys()]).toEqual([COMPLETION_ALERT.id]);
    expect(await notifier.listPending()).toEqual([laterNudge]);
  });

  it('removes pending and delivered notifications on cancelAll', async () => {
    const notifier = await deliverBothKinds();

    await notifier.cancelAll();

    expect(device.pending.size).toBe(0);
    expect(device.delivered.size).toBe(0);
  });
});
