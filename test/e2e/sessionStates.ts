import { completeSession, LATE_EVENING, startBreak, startSession } from './preview';
import {
  advanceMinutes,
  defineState,
  enterText,
  pickCharacter,
  type ScreenState,
  selectLongestDuration,
  showTab,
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
  'setup-ends-streak': defineState(TYPICAL, [tapButton('Start now')], { now: LATE_EVENING }),
  'setup-ends-tomorrow': defineState('onboarded', [tapButton('Start now')], { now: LATE_EVENING }),
  'day-start-sheet': defineState(TYPICAL, [showTab('Settings'), tapButton(/^Day starts at/)]),

  'timer-running': defineState(TYPICAL, [...pickCharacter('Cold Boss'), startSession, advanceMinutes(7)]),
  'timer-paused': defineState(TYPICAL, [startSession, advanceMinutes(10), tapButton('Pause')]),
  'timer-ends-tomorrow': defineState(TYPICAL, [startSession], { now: LATE_EVENING }),
  'timer-give-up': defineState(TYPICAL, [startSession, tapButton('Give up')]),
  'timer-longest-text': defineState('longest-text', [
    tapButton('Start now'),
    selectLongestDuration,
    tapButton('Start'),
    waitForText('Give up'),
  ]),
  completion: defineState(TYPICAL, [completeSession]),
  'completion-first': defineState('onboarded', [completeSession]),
  'completion-comeback': defineState('broken-streak', [completeSession]),
  'completion-new-best': defineState('one-week', [...pickCharacter('Cold Boss'), completeSession]),
  'completion-new-rank': defineState('before-new-rank', [completeSession]),
  'completion-days-later': defineState('longest-text', [startSession, advanceMinutes(3000)]),
  'break-running': defineState(TYPICAL, [
    ...pickCharacter('Blunt Big Sister'),
    startBreak,
    advanceMinutes(28),
  ]),
  'break-over': defineState(TYPICAL, [...pickCharacter('Drill Sergeant'), startBreak, advanceMinutes(35)]),
  'break-no-alert': defineState(TYPICAL, [startBreak], { permission: 'denied' }),
  celebration: defineState('before-new-rank', [
    ...pickCharacter('Tsundere'),
    completeSession,
    tapButton('Continue'),
  ]),
};
