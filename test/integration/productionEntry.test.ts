import { Platform } from 'react-native';

import { device, tapNotification } from '@/services/notifier/__tests__/expoNotificationsMock';
import { addMinutes, formatLocalTime, parseLocalTime } from '@/test/support/builders';

import { CARD_BYTES, phone, resetPhone } from './nativeMocks';
import { advanceClock, getWidgetTexts, killProcess, launchApp, listCountdownEnds } from './productionApp';

const warn = jest.spyOn(console, 'warn').mockImplementation();

let app;

/** Returns the pending notifications, earliest first. */
function listPending() {
  return [...device.pending.values()].sort((first, second) => first.fireAtMs - second.fireAtMs);
}

/** Starts 25 minutes at 10:00, kills the app, and moves the clock to within a minute after the end. */
async function completeSessionWhileKilled() {
  await app.startTimer(25);
  killProcess();
  await advanceClock(parseLocalTime('2027-02-10 10:26'));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: parseLocalTime('2027-02-10 10:00') });
  warn.mockClear();
  resetPhone();
  app = await launchApp();
  await app.completeOnboarding('Study for exam');
});

afterEach(() => {
  killProcess();
  // The app logs a failed service call and continues, so only the log shows one.
  expect(warn.mock.calls).toEqual([]);
});

it('schedules a week of nudges after onboarding', () => {
  expect(listPending().map(({ request }) => request.content.data.kind)).toEqual(Array(28).fill('nudge'));
});

it("starts a 5-minute session from a nudge's action on a cold start", async () => {
  killProcess();
  const [{ request, fireAtMs }] = listPending();
  await advanceClock(new Date(fireAtMs));
  const [startAction] = device.categories.get(request.content.categoryIdentifier);

  tapNotification(request.identifier, startAction.identifier);
  await launchApp();

  expect(listCountdownEnds()).toEqual([addMinutes(new Date(fireAtMs), 5)]);
});

it('alerts for a session that ends in the background, and credits it on return', async () => {
  await app.startTimer(25);
  await app.setAppState('background');

  await advanceClock(parseLocalTime('2027-02-10 10:26'));
  const deliveredKinds = [...device.delivered.values()].map(({ request }) => request.content.data.kind);
  await app.setAppState('active');

  expect(deliveredKinds).toEqual(['completion']);
  expect(app.screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('keeps the widget current while the app stays killed', async () => {
  await completeSessionWhileKilled();
  const textsAfterSession = getWidgetTexts();
  killProcess();

  await advanceClock(parseLocalTime('2027-02-11 00:01'));

  expect(textsAfterSession).toEqual(['1', 'Done today']);
  expect(getWidgetTexts()).toEqual(['1', 'Not yet today']);
});

it('holds no more nudges for the date of a session that ends while the app is killed', async () => {
  await completeSessionWhileKilled();

  expect(formatLocalTime(new Date(listPending()[0].fireAtMs))).toMatch(/^2027-02-11/);
});

it('passes the captured card to the share sheet', async () => {
  await completeSessionWhileKilled();
  app = await launchApp();
  await app.pressButton('Continue');
  await app.openTab('Stats');

  await app.pressButton('Share card');
  await jest.requireActual('@/test/acceptance/shareActions').exportCard('Share');

  expect(phone.sharedFiles).toEqual([CARD_BYTES]);
});

it('says in Settings what happens on a new phone', async () => {
  await app.openTab('Settings');

  const expectedText =
    Platform.OS === 'ios' ? /a new phone starts empty/ : /transfer copies it to a new phone/;
  expect(app.screen.getByText(expectedText)).toBeOnTheScreen();
});

it('leaves nothing on the phone after Erase', async () => {
  await completeSessionWhileKilled();
  app = await launchApp();
  await app.pressButton('Continue');
  await app.openTab('Settings');

  await app.pressButton('Erase all data');
  await app.enterText('Type ERASE to confirm', 'ERASE');
  await app.pressButton('Erase');

  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect([...device.pending.keys(), ...device.delivered.keys()]).toEqual([]);
  expect(listCountdownEnds()).toEqual([]);
  expect(getWidgetTexts()).toEqual(['Ahem.', 'Tap to set a goal']);
});
