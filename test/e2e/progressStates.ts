import {
  defineState,
  enableFailure,
  type ScreenState,
  scrollToText,
  selectOption,
  showTab,
  tapButton,
  TYPICAL,
  waitForText,
} from './screenSteps';

const toShare = [showTab('Stats'), tapButton('Share card')];
const toGoalOptions = [showTab('Goals'), tapButton('Options for Tax return')];

/** The states of Stats, the share cards and Goals. */
export const PROGRESS_STATES: Record<string, ScreenState> = {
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
};
