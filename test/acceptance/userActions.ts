import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { TestDevice } from '@/test/support/testDevice';

import { resumeApp, settleApp } from './renderedApp';
import { getTab } from './screenQueries';

type Name = string | RegExp;

/** Returns the queries of the open dialog, which covers everything else, or else those of the screen. */
function getTopLayer() {
  const dialog = screen
    .UNSAFE_queryAllByType(Modal)
    .filter((modal) => modal.props.visible)
    .at(-1);
  return dialog === undefined ? screen : within(dialog);
}

export async function pressControl(control: ReactTestInstance): Promise<void> {
  await userEvent.press(control);
  await settleApp();
}

export const pressButton = (name: Name) => pressControl(getTopLayer().getByRole('button', { name }));
export const chooseOption = (name: Name) => pressControl(getTopLayer().getByRole('radio', { name }));
export const openTab = (name: string) => pressControl(getTab(name));

/** Replaces the text of the field. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await settleApp();
}

/** Sets one end of the nudge window. `time` is `HH:mm`. */
export async function pickTime(row: 'From' | 'Until', time: string): Promise<void> {
  await pressButton(new RegExp(`^${row},`));
  await enterText('Time (24-hour)', time);
  await pressButton('Done');
}

/** Takes a first launch to Home with the default character and schedule. */
export async function completeOnboarding(goalTitle: string, answer = 'Allow notifications'): Promise<void> {
  await enterText('Goal', goalTitle);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton(answer);
}

/** Goes from Home to a running timer. */
export async function startTimer(presetMinutes: 15 | 25 | 45 | 60 = 25): Promise<void> {
  await pressButton('Start now');
  await pressButton(`${presetMinutes} minutes`);
  await pressButton('Start');
}

/** Goes from Home to the completion screen of a 25-minute session, which ends while the phone is locked. */
export async function completeSession(device: TestDevice): Promise<void> {
  await startTimer(25);
  await resumeApp(device, new Date(device.services.clock.getNow().getTime() + 26 * 60_000));
}

/** Confirms Erase, from Settings or an error screen. */
export async function eraseAllData(): Promise<void> {
  await pressButton('Erase all data');
  await enterText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');
}
