/**
 * A mock of expo-notifications that follows the library's Swift and Kotlin sources for the current
 * `Platform.OS`. `device` is the operating system's side. It reads the time from `Date`, so use fake timers.
 */
import type * as Library from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { resolveLocalTime } from '@/domain/time/timeZone';

type Request = Library.NotificationRequestInput & { identifier: string };
type Delivery = { request: Request; date: number };

const isIos = Platform.OS === 'ios';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date', CALENDAR: 'calendar' };
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };

/** The fields of a permission response in each state. `blocked` holds the permission but is switched off. */
const PERMISSION_RESPONSES = {
  neverAsked: { status: isIos ? 'undetermined' : 'denied', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  deniedOnce: { status: 'denied', granted: false, canAskAgain: !isIos },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  blocked: { status: 'denied', granted: !isIos, canAskAgain: !isIos },
};

function createProcessState() {
  return {
    handler: null as Library.NotificationHandler | null,
    responseListeners: new Set<(response: unknown) => void>(),
    lastResponse: null as unknown,
  };
}

function createDeviceState() {
  return {
    ...createProcessState(),
    permission: 'granted' as keyof typeof PERMISSION_RESPONSES,
    promptResult: 'granted' as 'granted' | 'deniedOnce',
    channelIdsAtPrompt: [] as string[],
    channels: new Map<string, Library.NotificationChannelInput>(),
    categories: new Map<string, Library.NotificationAction[]>(),
    pending: new Map<string, { request: Request; fireAtMs: number }>(),
    delivered: new Map<string, Delivery>(),
    /** The channels whose sound played without a visible notification. */
    soundOnlyChannelIds: [] as string[],
  };
}

export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
  AppState.currentState = 'active';
}

/** Drops what the process holds in memory. Pending and delivered notifications stay. */
export function killProcess() {
  Object.assign(device, createProcessState());
  AppState.currentState = 'background';
}

async function deliver(request: Request) {
  const delivery = { request, date: isIos ? Date.now() / 1000 : Date.now() };
  if (AppState.currentState !== 'background') {
    // Without a handler, a notification that arrives in the foreground is dropped.
    const behavior = await device.handler?.handleNotification(delivery as unknown as Library.Notification);
    if (!behavior?.shouldShowBanner && !behavior?.shouldShowList) {
      if (behavior?.shouldPlaySound) device.soundOnlyChannelIds.push(request.trigger.channelId);
      return;
    }
  }
  if (device.permission !== 'granted' || !(request.content.title || request.content.body)) return;
  device.delivered.set(request.identifier, delivery);
}

/** Sets the fake time and delivers the notifications that are due. */
export async function advanceTo(isoTime: string) {
  jest.setSystemTime(new Date(isoTime));
  for (const [identifier, { request, fireAtMs }] of device.pending) {
    if (fireAtMs > Date.now()) continue;
    device.pending.delete(identifier);
    await deliver(request);
  }
}

export function emitResponse(response: unknown) {
  device.lastResponse = response;
  device.responseListeners.forEach((listener) => listener(response));
}

/** Taps a delivered notification or one of its buttons, and returns the response. */
export function tapNotification(identifier: string, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  const notification = device.delivered.get(identifier);
  if (!notification) throw new Error(`No delivered notification has the identifier ${identifier}`);
  const isAutoDismissed =
    actionIdentifier === DEFAULT_ACTION_IDENTIFIER && notification.request.content.autoDismiss !== false;
  if (isIos || isAutoDismissed) device.delivered.delete(identifier);
  const response = { notification, actionIdentifier };
  emitResponse(response);
  return response;
}

function getFireAtMs({ type, date, year, month, day, hour, minute }) {
  if (type === 'date') return isIos ? Math.floor(date / 1000) * 1000 : date;
  if (!isIos) throw new Error(`Trigger of type: ${type} is not supported on Android.`);
  const localDate = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
  return resolveLocalTime(
    { date: localDate, minuteOfDay: hour * 60 + minute },
    'America/New_York',
  ).instant.getTime();
}

export async function scheduleNotificationAsync(input: Request) {
  // Values cross to native code and back as JSON.
  const request: Request = JSON.parse(JSON.stringify(input));
  const { identifier, trigger } = request;
  if (!trigger || !('type' in trigger)) {
    await deliver(request);
    return identifier;
  }
  const fireAtMs = getFireAtMs(trigger);
  if (isIos && fireAtMs <= Date.now()) throw new Error('time interval must be greater than 0');
  device.pending.delete(identifier);
  if (fireAtMs >= Date.now()) device.pending.set(identifier, { request, fireAtMs });
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...device.pending.values()].map(({ request, fireAtMs }) => ({
    ...request,
    content: { ...request.content, sound: request.content.sound ? 'custom' : null },
    trigger: isIos ? { type: 'timeInterval', repeats: false } : { type: 'date', value: fireAtMs },
  }));
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  device.pending.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  device.pending.clear();
}

export async function getPresentedNotificationsAsync() {
  return [...device.delivered.values()];
}

export async function dismissNotificationAsync(identifier: string) {
  device.delivered.delete(identifier);
}

export async function dismissAllNotificationsAsync() {
  device.delivered.clear();
}

export async function getPermissionsAsync() {
  return PERMISSION_RESPONSES[device.permission];
}

export async function requestPermissionsAsync() {
  device.channelIdsAtPrompt = [...device.channels.keys()];
  const { granted, canAskAgain } = PERMISSION_RESPONSES[device.permission];
  if (canAskAgain && !granted) device.permission = device.promptResult;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string, channel: Library.NotificationChannelInput) {
  // The settings of an existing channel are immutable.
  if (!isIos && !device.channels.has(id)) device.channels.set(id, channel);
}

export async function getNotificationChannelAsync(id: string) {
  return device.channels.get(id) ?? null;
}

export async function getNotificationChannelsAsync() {
  return Array.from(device.channels, ([id, channel]) => ({ ...channel, id }));
}

export async function setNotificationCategoryAsync(id: string, actions: Library.NotificationAction[]) {
  device.categories.set(id, actions);
}

export function setNotificationHandler(handler: Library.NotificationHandler) {
  device.handler = handler;
}

export function addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
  device.responseListeners.add(listener);
  return { remove: () => device.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return device.lastResponse;
}

export function clearLastNotificationResponse() {
  device.lastResponse = null;
}
