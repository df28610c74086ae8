import {
  advanceMinutes,
  defineState,
  enableFailure,
  type ScreenState,
  scrollToText,
  selectOption,
  setScrollTarget,
  showTab,
  type Step,
  tapButton,
  TYPICAL,
  waitForText,
} from './screenSteps';

const toShare = [showTab('Stats'), tapButton('Share card')];
const toReview = [...toShare, selectOption('Weekly review')];
const scrollToWeek: Step = (page) => setScrollTarget(page.getByTestId('week-bars'));
const toWeek = [showTab('Stats'), scrollToWeek];
const toHours = [showTab('Stats'), scrollToText('Focus by hour')];
const toGoalOptions = [showTab('Goals'), tapButton('Options for Tax return')];

/** The states of Stats, the share cards and Goals. */
export const PROGRESS_STATES: Record<string, ScreenState> = {
  'stats-empty': defineState('onboarded', [showTab('Stats')]),
  'stats-typical': defineState(TYPICAL, [showTab('Stats'), tapButton(/^Monday, February 8/)]),
  'stats-ranks': defineState(TYPICAL, [showTab('Stats'), scrollToText('Entering Orbit')]),
  'stats-ten-years': defineState('ten-years', [showTab('Stats'), selectOption('2024')]),
  'stats-longest-text': defineState('longest-text', [
    showTab('Stats'),
    tapButton('Previous day'),
    scrollToText('8 sessions'),
  ]),
  'stats-read-error': defineState(TYPICAL, [
    enableFailure('storageRead'),
    showTab('Stats'),
    tapButton('Previous day'),
    scrollToWeek,
  ]),
  'stats-week-empty': defineState('onboarded', toWeek),
  'stats-week-one-session': defineState('one-session', toWeek),
  'stats-week-finished': defineState(TYPICAL, [...toWeek, tapButton('Previous week')]),
  'stats-week-ten-years': defineState('ten-years', [showTab('Stats'), selectOption('2024'), scrollToWeek]),
  'stats-week-many-goals': defineState('many-goals', toWeek),
  'stats-hours-empty': defineState('onboarded', toHours),
  'stats-hours-one-session': defineState('one-session', toHours),
  'stats-hours-typical': defineState('setbacks', toHours),
  'stats-hours-many-goals': defineState('many-goals', toHours),

  'share-typical': defineState(TYPICAL, toShare),
  'share-empty': defineState('onboarded', toShare),
  'share-review': defineState('setbacks', toReview),
  'share-review-full': defineState('ten-years', toReview),
  'share-review-no-sessions': defineState('broken-streak', [advanceMinutes(7 * 24 * 60), ...toReview]),
  'share-review-first-week': defineState('onboarded', toReview),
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
  'goals-neglected': defineState('setbacks', [showTab('Goals')]),
  'goals-picker': defineState(TYPICAL, [tapButton(/^Active goal/)]),
  'goals-setup': defineState(TYPICAL, [showTab('Goals'), tapButton('Focus on Tax return')]),
  'goals-longest-text': defineState('longest-text', [showTab('Goals')]),
  'goals-many': defineState('many-goals', [showTab('Goals')]),
  'goals-add-error': defineState(TYPICAL, [showTab('Goals'), tapButton('Add goal'), tapButton('Add')]),
  'goals-options': defineState(TYPICAL, toGoalOptions),
  'goals-rename': defineState(TYPICAL, [...toGoalOptions, tapButton('Rename'), waitForText('Rename goal')]),
  'goals-delete': defineState(TYPICAL, [...toGoalOptions, tapButton('Delete'), waitForText('be undone')]),
};
