import { completeSession, startSession } from './preview';
import {
  advanceMinutes,
  defineState,
  enterText,
  pickCharacter,
  type ScreenState,
  selectLongestDuration,
  tapButton,
  TYPICAL,
  waitForText,
} from './screenSteps';

/** The states from the setup sheet to the Celebration. */
export const SESSION_STATES: Record<string, ScreenState> = {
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
};
