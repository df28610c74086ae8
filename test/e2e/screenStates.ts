import type { Page } from '@playwright/test';

import { COMMITMENT_STATES } from './commitmentStates';
import { completeSession, openPreview, pressControl, startSession } from './preview';
import { PROGRESS_STATES } from './progressStates';
import {
  defineState,
  enableFailure,
  enterText,
  pickCharacter,
  relaunchWithValue,
  type ScreenState,
  scrollToText,
  selectOption,
  setWindowEnd,
  showTab,
  type Step,
  tapButton,
  TYPICAL,
  waitForText,
} from './screenSteps';
import { SESSION_STATES } from './sessionStates';

const toCharacterStep = [enterText('Goal', 'Study for exam'), tapButton('Next')];
const toScheduleStep = [...toCharacterStep, selectOption('Drill Sergeant'), tapButton('Next')];
const toNudgeHours = [showTab('Settings'), tapButton(/^Nudge hours/)];
const toSecondWindow: Step[] = [
  ...toNudgeHours,
  (page) => pressControl(page.getByRole('switch', { name: 'Other hours on some days' })),
];
const toggleWeekday =
  (name: string): Step =>
  (page) =>
    pressControl(page.getByRole('checkbox', { name }));
const toEraseDialog = [
  showTab('Settings'),
  tapButton('Erase all data'),
  enterText('Type ERASE to confirm', 'ERASE'),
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
  'onboarding-3-schedule-flood': defineState('first-launch', [...toScheduleStep, selectOption('Flood')]),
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
  'home-streak-at-risk': defineState(TYPICAL, [], { now: '2027-02-10T21:15:00-05:00' }),
  'home-top-rank': defineState('ten-years'),
  'home-longest-text': defineState('longest-text'),
  'home-permission-denied': defineState('onboarded', [], { permission: 'denied' }),
  'home-ad-loaded': defineState(TYPICAL, [scrollToText('Sample banner')], { fail: 'widgets' }),
  'home-goal-picker': defineState(TYPICAL, [tapButton(/^Active goal/)]),

  ...COMMITMENT_STATES,
  ...SESSION_STATES,
  ...PROGRESS_STATES,

  'settings-top': defineState(TYPICAL, [showTab('Settings')]),
  'settings-bottom': defineState(TYPICAL, [showTab('Settings'), scrollToText('Erase all data')]),
  'settings-character': defineState(TYPICAL, [showTab('Settings'), tapButton(/^Character:/)]),
  'settings-nudge-hours': defineState(TYPICAL, toNudgeHours),
  'settings-second-window': defineState(TYPICAL, toSecondWindow),
  'settings-second-window-error': defineState(TYPICAL, [
    ...toSecondWindow,
    toggleWeekday('Sat'),
    toggleWeekday('Sun'),
  ]),
  'settings-second-window-saved': defineState(TYPICAL, [...toSecondWindow, tapButton('Save')]),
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
  'error-crash-in-sheet': defineState(TYPICAL, [
    ...toNudgeHours,
    enableFailure('render'),
    tapButton(/^From,/),
    waitForText('Back to Ahem'),
  ]),
  'error-crash': defineState('first-launch', [
    ...toScheduleStep,
    enableFailure('render'),
    tapButton(/^From,/),
    waitForText('Back to Ahem'),
  ]),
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
