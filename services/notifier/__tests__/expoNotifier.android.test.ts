import { createExpoNotifier } from '../expoNotifier';
import { AndroidImportance, device } from './expoNotificationsMock';
import { COMPLETION_ALERT, NUDGE, registerDeviceHooks } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

registerDeviceHooks();

function getChannel({ trigger }: { trigger: unknown }) {
  return device.channels.get((trigger as { channelId: string }).channelId);
}

it('creates the channels before it shows the permission prompt', async () => {
  device.permission = 'neverAsked';

  await createExpoNotifier().requestPermission();

  expect(device.channelIdsAtPrompt).toEqual([
    'nudge',
    'nudge-silent',
    'completion',
    'completion-silent',
    'break',
    'break-silent',
  ]);
});

it('can show the prompt again after one denial', async () => {
  device.permission = 'deniedOnce';

  expect(await createExpoNotifier().getPermission()).toBe('undetermined');
});

it.each([
  ['Nudges', NUDGE, 'nudge.wav'],
  ['Nudges (sound off)', { ...NUDGE, sound: false }, null],
  ['Session finished', COMPLETION_ALERT, 'completion.wav'],
  ['Session finished (sound off)', { ...COMPLETION_ALERT, sound: false }, null],
])('schedules on the channel "%s"', async (name, request, sound) => {
  await createExpoNotifier().schedule(request);

  const channel = getChannel(device.pending.get(request.id)!.request);
  expect(channel).toMatchObject({ name, sound, importance: AndroidImportance.HIGH });
});

it('presents on the channel of the request', async () => {
  await createExpoNotifier().present({ ...NUDGE, sound: false });

  expect(getChannel(device.delivered.get(NUDGE.id)!.request)?.name).toBe('Nudges (sound off)');
});

it('keeps a vibration pattern in the content when sound is off', async () => {
  await createExpoNotifier().schedule({ ...COMPLETION_ALERT, sound: false });

  expect(device.pending.get(COMPLETION_ALERT.id)?.request.content.vibrate).toEqual([0, 400, 200, 400]);
});

it('puts the local schedule and the portrait of a nudge into the data that the receiver reads', async () => {
  await createExpoNotifier().schedule({ ...NUDGE, mood: 'alarmed' });

  expect(device.pending.get(NUDGE.id)?.request.content.data).toMatchObject({
    localDate: '2027-02-10',
    minuteOfDay: 660,
    windowStart: '09:00',
    windowEnd: '22:00',
    largeIconName: expect.stringContaining('boss-alarmed'),
  });
});

it.each([
  ['nudge', ['nudge']],
  ['nudge-silent', ['nudge']],
  ['completion', ['completion']],
  ['completion-silent', ['completion']],
])('reports the kind of the blocked channel %s', async (channelId, expectedKinds) => {
  const notifier = createExpoNotifier();
  await notifier.requestPermission();

  device.channels.get(channelId).importance = AndroidImportance.NONE;

  expect(await notifier.listBlockedKinds()).toEqual(expectedKinds);
});
