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

const tapButton =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const showTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const enterText =
  (name: string, text: string): Step =>
  (page) =>
    typeText(page, name, text);
const selectOption =
  (name: string): Step =>
  (page) =>
    pressControl(page.getByRole('radio', { name }).last());
const enableFailure =
  (name: FailureName): Step =>
  (page) =>
    page.evaluate((failure) => devControls.setFailure(failure, true), name);
const advanceMinutes =
  (minutes: number): Step =>
  (page) =>
    resumeAfter(page, minutes);
const scrollToText =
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
const setWindowEnd =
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
const toCharacterStep = [enterText('Goal', 'Study for exam'), tapButton('Next')];
const toScheduleStep = [...toCharacterStep, selectOption('Drill Sergeant'), tapButton('Next')];
const toShare = [showTab('Stats'), tapButton('Share card')];
const toGoalOptions = [showTab('Goals'), tapButton('Options for Tax return')];
const toNudgeHours = [showTab('Settings'), tapButton(/^Nudge hours/)];
const toEraseDialog = [
  showTab('Settings'),
  tapButton('Erase all data'),
  enterText('Type ERASE to confirm', 'ERASE'),
];
const pickCharacter = (name: string) => [
  showTab('Settings'),
  tapButton(/^Character:/),
  selectOption(name),
  showTab('Home'),
];

/** Every screen, sheet and dialog in each of its states. Screenshots and the accessibility test share them. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'onboarding-1-goal': defineState('first-launch'),
  'onboarding-1-goal-error': defineState('first-launch', [enterText('Goal', 'W'.repeat(41))]),
  'onboarding-2-character': defineState('first-launch', [
    ...toCharacterStep,
    selectOption('Blunt Big Sister'),
  ]),
  'onboarding-3-schedule': defineState('first-launch', toScheduleStep),
  'onboarding-3-schedule-error': defineState('first-launch', [
    ...toScheduleStep,
    selectOption('Flood'),
    setWindowEnd('10:55'),
  ]),
  'onboarding-4-permission': defineState('first-launch', [...toScheduleStep, tapButton('Next')]),

  'home-empty': defineState('onboarded'),
  'home-typical': defineState(TYPICAL),
  'home-done': defineState(TYPICAL, [
    ...pickCharacter('Blunt Big Sister'),
    completeSession,
    tapButton('Continue'),
  ]),
  'home-broken-streak': defineState('broken-streak', pickCharacter('Successful CEO')),
  'home-top-rank': defineState('ten-years'),
  'home-longest-text': defineState('longest-text'),
  'home-permission-denied': defineState('onboarded', [], { permission: 'denied' }),
  'home-ad-loaded': defineState(TYPICAL, [scrollToText('Sample banner')], { fail: 'widgets' }),
  'home-goal-picker': defineState(TYPICAL, [tapButton(/^Active goal/)]),

  'setup-typical': defineState(TYPICAL, [tapButton('Start now')]),
  'setup-new-goal': defineState(TYPICAL, [
    tapButton('Start now'),
    tapButton('New goal'),
    enterText('Goal', 'Call the dentist'),
  ]),
  'setup-no-goal-error': defineState('no-goals', [tapButton('Start now'), tapButton('Start')]),
  'setup-longest-text': defineState('longest-text', [tapButton('Start now'), selectLongestDuration]),
  'setup-many-goals': defineState('many-goals', [tapButton('Start now')]),
  'setup-goal-search': defineState('many-goals', [
    tapButton('Start now'),
    tapButton('All goals'),
    enterText('Search goals', 'chapter 4'),
  ]),

  'timer-running': defineState(TYPICAL, [...pickCharacter('Cold Boss'), startSession, advanceMinutes(7)]),
  'timer-paused': defineState(TYPICAL, [startSession, advanceMinutes(10), tapButton('Pause')]),
  'timer-give-up': defineState(TYPICAL, [startSession, tapButton('Give up')]),
  'timer-longest-text': defineState('longest-text', [
    tapButton('Start now'),
    selectLongestDuration,
    tapButton('Start'),
    waitForText('Give up'),
  ]),
  completion: defineState(TYPICAL, [completeSession]),
  'completion-days-later': defineState('longest-text', [startSession, advanceMinutes(3000)]),
  celebration: defineState('before-new-rank', [
    ...pickCharacter('Tsundere'),
    completeSession,
    tapButton('Continue'),
  ]),

  'stats-empty': defineState('onboarded', [showTab('Stats')]),
  'stats-typical': defineState(TYPICAL, [showTab('Stats'), tapButton(/^Monday, February 8/)]),
  'stats-ranks': defineState(TYPICAL, [showTab('Stats'), scrollToText('Time by goal')]),
  'stats-ten-years': defineState('ten-years', [showTab('Stats'), selectOption('2024')]),
  'stats-longest-text': defineState('longest-text', [
    showTab('Stats'),
    tapButton('Previous day'),
    scrollToText('8 sessions'),
  ]),
  'stats-read-error': defineState(TYPICAL, [
    showTab('Stats'),
    enableFailure('storageRead'),
    tapButton('Previous day'),
  ]),

  'share-typical': defineState(TYPICAL, toShare),
  'share-empty': defineState('onboarded', toShare),
  'share-saved': defineState('ten-years', [...toShare, tapButton('Save image'), waitForText('Saved to')]),
  'share-denied': defineState(TYPICAL, [
    ...toShare,
    enableFailure('photoPermission'),
    tapButton('Save image'),
    waitForText('allowed'),
  ]),
  'share-capture-error': defineState(TYPICAL, [...toShare, enableFailure('cardCapture'), tapButton('Share')]),

  'goals-empty': defineState('no-goals', [showTab('Goals')]),
  'goals-typical': defineState(TYPICAL, [showTab('Goals')]),
  'goals-longest-text': defineState('longest-text', [showTab('Goals')]),
  'goals-many': defineState('many-goals', [showTab('Goals')]),
  'goals-add-error': defineState(TYPICAL, [showTab('Goals'), tapButton('Add goal'), tapButton('Add')]),
  'goals-options': defineState(TYPICAL, toGoalOptions),
  'goals-rename': defineState(TYPICAL, [...toGoalOptions, tapButton('Rename'), waitForText('Rename goal')]),
  'goals-delete': defineState(TYPICAL, [...toGoalOptions, tapButton('Delete'), waitForText('be undone')]),

  'settings-top': defineState(TYPICAL, [showTab('Settings')]),
  'settings-bottom': defineState(TYPICAL, [showTab('Settings'), scrollToText('Erase all data')]),
  'settings-character': defineState(TYPICAL, [showTab('Settings'), tapButton(/^Character:/)]),
  'settings-nudge-hours': defineState(TYPICAL, toNudgeHours),
  'settings-window-error': defineState(TYPICAL, [...toNudgeHours, setWindowEnd('09:00')]),
  'settings-permission-denied': defineState(
    'onboarded',
    [showTab('Settings'), tapButton('Send a test nudge'), waitForText('Turn on notifications')],
    { permission: 'denied' },
  ),
  'settings-erase': defineState(TYPICAL, toEraseDialog),
  'settings-erase-error': defineState(TYPICAL, [
    ...toEraseDialog,
    enableFailure('storageWrite'),
    tapButton('Erase'),
  ]),

  'error-read': defineState(TYPICAL, [], { fail: 'storageRead' }),
  'error-corrupt': defineState(TYPICAL, [relaunchWithValue('ahem:goals', '{"formatVersion":1,"da')]),
  'error-newer-format': defineState(TYPICAL, [relaunchWithValue('ahem:settings', '{"formatVersion":3}')]),
  'error-recovered': defineState(TYPICAL, [relaunchWithValue('ahem:statistics', '{')]),
  'error-write': defineState(TYPICAL, [enableFailure('storageWrite'), startSession]),
  'error-crash': defineState(TYPICAL, [...toNudgeHours, enableFailure('render'), tapButton(/^From,/)]),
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
