import type { Locator, Page } from '@playwright/test';

import type { FailureName } from '@/dev/fakes/failures';

import {
  openPreview,
  openTab,
  pressButton,
  pressControl,
  resumeAfter,
  setWindowTime,
  typeText,
} from './preview';

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  /** The preview's query options. */
  options: Record<string, string>;
  steps: Step[];
}

/** Scrolls to the element that `setScrollTarget` marked, if any. */
export function centerScrollTarget(page: Page) {
  return page.evaluate(() =>
    document.querySelector('[data-scroll-target]')?.scrollIntoView({ block: 'center' }),
  );
}

/** Scrolls to `target` and marks it, so that `centerScrollTarget` finds it after a resize. */
export async function setScrollTarget(target: Locator) {
  await target.evaluate((element) => element.setAttribute('data-scroll-target', ''));
  await centerScrollTarget(target.page());
}

export const tapButton =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
export const showTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
export const enterText =
  (name: string, text: string): Step =>
  (page) =>
    typeText(page, name, text);
export const selectOption =
  (name: string): Step =>
  (page) =>
    pressControl(page.getByRole('radio', { name }).last());
export const enableFailure =
  (name: FailureName): Step =>
  (page) =>
    page.evaluate((failure) => devControls.setFailure(failure, true), name);
export const advanceMinutes =
  (minutes: number): Step =>
  (page) =>
    resumeAfter(page, minutes);
export const scrollToText =
  (text: string): Step =>
  (page) =>
    setScrollTarget(page.getByText(text).last());
export const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).first().waitFor();
export const setWindowEnd =
  (time: string): Step =>
  (page) =>
    setWindowTime(page, 'Until', time);

export function relaunchWithValue(key: string, value: string): Step {
  return async (page) => {
    await page.evaluate((entry) => devControls.storage.setItem(entry.key, entry.value), { key, value });
    await openPreview(page, { fontScale: new URL(page.url()).searchParams.get('fontScale') ?? '1' });
  };
}

export const selectLongestDuration: Step = async (page) => {
  await pressButton(page, '60 minutes');
  for (let minutes = 60; minutes < 180; minutes += 5) await pressButton(page, 'Increase duration');
};

export function defineState(
  scenario: string,
  steps: Step[] = [],
  options: Record<string, string> = {},
): ScreenState {
  return { options: { scenario, fail: 'ad', ...options }, steps };
}

export const TYPICAL = 'typical-history';

export const pickCharacter = (name: string) => [
  showTab('Settings'),
  tapButton(/^Character:/),
  selectOption(name),
  showTab('Home'),
];
