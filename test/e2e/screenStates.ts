import type { Page } from '@playwright/test';

import type { FailureName } from '@/dev/fakes/failures';

import {
  completeSession,
  openPreview,
  openTab,
  pressButton,
  pressControl,
  resumeAfter,
  setWindowTime,
  startSession,
  typeText,
} from './preview';

type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  /** The preview's query options. */
  options: Record<string, string>;
  steps: Step[];
}

const press =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const showTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const type =
  (name: string, text: string): Step =>
  (page) =>
    typeText(page, name, text);
const choose =
  (name: string): Step =>
  (page) =>
    pressControl(page.getByRole('radio', { name }).last());
const fail =
  (name: FailureName): Step =>
  (page) =>
    page.evaluate((failure) => devControls.setFailure(failure, true), name);
const advanceMinutes =
  (minutes: number): Step =>
  (page) =>
    resumeAfter(page, minutes);
const scrollTo =
  (text: string): Step =>
  (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).first().waitFor();
const setEnd =
  (time: string): Step =>
  (page) =>
    setWindowTime(page, 'Until', time);

function relaunchWithValue(key: string, value: string): Step {
  return async (page) => {
    await page.evaluate((entry) => devControls.storage.setItem(entry.key, entry.value), { key, value });
    await openPreview(page, { fontScale: new URL(page.url()).searchParams.get('fontScale') ?? '1' });
  };
}

const selectLongestDuration: Step = async (page) => {
  await pressButton(page, '60 minutes');
  for (let minutes = 60; minutes < 180; minutes += 5) await pressButton(page, 'Increase duration');
};

function defineState(
  scenario: string,
  steps: Step[] = [],
  options: Record<string, string> = {},
): ScreenState {
  return { options: { scenario, fail: 'ad', ...options }, steps };
}

const TYPICAL = 'typical-history';
const toCharacterStep = [type('Goal', 'Study for exam'), press('Next')];
const toScheduleStep = [...toCharacterStep, choose('Drill Sergeant'), press('Next')];
const toShare = [showTab('Stats'), press('Share card')];
const toGoalOptions = [showTab('Goals'), press('Options for Tax return')];
const toEraseDialog = [showTab('Settings'), press('Erase all data'), type('Type ERASE to confirm', 'ERASE')];
const pickCharacter = (name: string) => [
  showTab('Settings'),
  press(/^Character:/),
  choose(name),
  showTab('Home'),
];

/** Every screen, sheet and dialog in each of its states. Screenshots and the accessibility test share them. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'onboarding-1-goal': defineState('first-launch'),
  'onboarding-1-goal-error': defineState('first-launch', [type('Goal', 'W'.repeat(41))]),
  'onboarding-2-character': defineState('first-launch', [...toCharacterStep, choose('Blunt Big Sister')]),
  'onboarding-3-schedule': defineState('first-launch', toScheduleStep),
  'onboarding-3-schedule-error': defineState('first-launch', [
    ...toScheduleStep,
    choose('Flood'),
    setEnd('10:55'),
  ]),
  'onboarding-4-permission': defineState('first-launch', [...toScheduleStep, press('Next')]),

  'home-empty': defineState('onboarded'),
  'home-typical': defineState(TYPICAL),
  'home-done': defineState(TYPICAL, [
    ...pickCharacter('Blunt Big Sister'),
    completeSession,
    press('Continue'),
  ]),
  'home-broken-streak': defineState('broken-streak', pickCharacter('Successful CEO')),
  'home-top-rank': defineState('ten-years'),
  'home-longest-text': defineState('longest-text'),
  'home-permission-denied': defineState('onboarded', [], { permission: 'denied' }),
  'home-ad-loaded': defineState(TYPICAL, [scrollTo('Sample banner')], { fail: 'widgets' }),
  'home-goal-picker': defineState(TYPICAL, [press(/^Active goal/)]),

  'setup-typical': defineState(TYPICAL, [press('Start now')]),
  'setup-new-goal': defineState(TYPICAL, [
    press('Start now'),
    press('New goal'),
    type('Goal', 'Call the dentist'),
  ]),
  'setup-no-goal-error': defineState('no-goals', [press('Start now'), press('Start')]),
  'setup-longest-text': defineState('longest-text', [press('Start now'), selectLongestDuration]),
  'setup-many-goals': defineState('many-goals', [press('Start now')]),
  'setup-goal-search': defineState('many-goals', [
    press('Start now'),
    press('All goals'),
    type('Search goals', 'chapter 4'),
  ]),

  'timer-running': defineState(TYPICAL, [...pickCharacter('Cold Boss'), startSession, advanceMinutes(7)]),
  'timer-paused': defineState(TYPICAL, [startSession, advanceMinutes(10), press('Pause')]),
  'timer-give-up': defineState(TYPICAL, [startSession, press('Give up')]),
  'timer-longest-text': defineState('longest-text', [
    press('Start now'),
    selectLongestDuration,
    press('Start'),
    waitForText('Give up'),
  ]),
  completion: defineState(TYPICAL, [completeSession]),
  'completion-days-later': defineState('longest-text', [startSession, advanceMinutes(3000)]),
  celebration: defineState('before-new-rank', [
    ...pickCharacter('Tsundere'),
    completeSession,
    press('Continue'),
  ]),

  'stats-empty': defineState('onboarded', [showTab('Stats')]),
  'stats-typical': defineState(TYPICAL, [showTab('Stats'), press(/^Monday, February 8/)]),
  'stats-ranks': defineState(TYPICAL, [showTab('Stats'), scrollTo('Time by goal')]),
  'stats-ten-years': defineState('ten-years', [showTab('Stats'), choose('2024')]),
  'stats-longest-text': defineState('longest-text', [
    showTab('Stats'),
    press('Previous day'),
    scrollTo('8 sessions'),
  ]),
  'stats-read-error': defineState(TYPICAL, [showTab('Stats'), fail('storageRead'), press('Previous day')]),

  'share-typical': defineState(TYPICAL, toShare),
  'share-empty': defineState('onboarded', toShare),
  'share-saved': defineState('ten-years', [...toShare, press('Save image'), waitForText('Saved to')]),
  'share-denied': defineState(TYPICAL, [
    ...toShare,
    fail('photoPermission'),
    press('Save image'),
    waitForText('allowed'),
  ]),
  'share-capture-error': defineState(TYPICAL, [...toShare, fail('cardCapture'), press('Share')]),

  'goals-empty': defineState('no-goals', [showTab('Goals')]),
  'goals-typical': defineState(TYPICAL, [showTab('Goals')]),
  'goals-longest-text': defineState('longest-text', [showTab('Goals')]),
  'goals-many': defineState('many-goals', [showTab('Goals')]),
  'goals-add-error': defineState(TYPICAL, [showTab('Goals'), press('Add goal'), press('Add')]),
  'goals-options': defineState(TYPICAL, toGoalOptions),
  'goals-rename': defineState(TYPICAL, [...toGoalOptions, press('Rename'), waitForText('Rename goal')]),
  'goals-delete': defineState(TYPICAL, [...toGoalOptions, press('Delete'), waitForText('be undone')]),

  'settings-top': defineState(TYPICAL, [showTab('Settings')]),
  'settings-bottom': defineState(TYPICAL, [showTab('Settings'), scrollTo('Erase all data')]),
  'settings-character': defineState(TYPICAL, [showTab('Settings'), press(/^Character:/)]),
  'settings-window-error': defineState(TYPICAL, [showTab('Settings'), setEnd('09:00')]),
  'settings-permission-denied': defineState(
    'onboarded',
    [showTab('Settings'), press('Send a test nudge'), scrollTo('Turn on notifications')],
    { permission: 'denied' },
  ),
  'settings-erase': defineState(TYPICAL, toEraseDialog),
  'settings-erase-error': defineState(TYPICAL, [...toEraseDialog, fail('storageWrite'), press('Erase')]),

  'error-read': defineState(TYPICAL, [], { fail: 'storageRead' }),
  'error-damaged': defineState(TYPICAL, [relaunchWithValue('ahem:goals', '{"formatVersion":1,"da')]),
  'error-newer-format': defineState(TYPICAL, [relaunchWithValue('ahem:settings', '{"formatVersion":2}')]),
  'error-recovered': defineState(TYPICAL, [relaunchWithValue('ahem:statistics', '{')]),
  'error-write': defineState(TYPICAL, [fail('storageWrite'), startSession]),
  'error-crash': defineState(TYPICAL, [showTab('Settings'), fail('render'), press(/^From,/)]),
};

/** The error that the `error-crash` state provokes. */
export const PROVOKED_ERROR = /render is on/;

export async function showScreenState(
  page: Page,
  { options, steps }: ScreenState,
  extraOptions: Record<string, string> = {},
) {
  await openPreview(page, { ...options, ...extraOptions });
  for (const step of steps) await step(page);
}
