import {
  advanceMinutes,
  defineState,
  enterText,
  pickCharacter,
  type ScreenState,
  showTab,
  tapButton,
  TYPICAL,
} from './screenSteps';

const selectTonight = [tapButton('Tonight'), tapButton('I’ll start at 8:00 PM')];
const promiseTonight = [tapButton('Not now'), ...selectTonight];
const selectMute = [tapButton(/^Mute nudges/), tapButton(/^3 days/)];
const muteFromHome = [tapButton('Not now'), ...selectMute];
const advanceToDueTime = advanceMinutes(602);
const advancePastDeadline = advanceMinutes(640);

/** The states of promises and of the mute. */
export const COMMITMENT_STATES: Record<string, ScreenState> = {
  'promise-sheet': defineState(TYPICAL, [
    ...pickCharacter('Blunt Big Sister'),
    tapButton('Not now'),
    tapButton('Tonight'),
  ]),
  'promise-sheet-permission-denied': defineState(TYPICAL, [tapButton('Not now')], { permission: 'denied' }),
  'promise-sheet-past-time': defineState(TYPICAL, [
    tapButton('Not now'),
    tapButton('Another time'),
    enterText('Time (24-hour)', '08:00'),
    tapButton('Done'),
  ]),
  'promise-sheet-late': defineState(TYPICAL, [tapButton('Not now')], { now: '2027-02-10T23:45:00-05:00' }),
  'promise-sheet-no-time-left': defineState(TYPICAL, [tapButton('Not now')], {
    now: '2027-02-10T23:56:00-05:00',
  }),
  'promise-sheet-change': defineState(TYPICAL, [...promiseTonight, tapButton(/^Promised/)]),
  'promise-sheet-due': defineState(TYPICAL, [...promiseTonight, advanceToDueTime, tapButton(/^Promised/)]),
  'promise-sheet-record': defineState(TYPICAL, [
    ...promiseTonight,
    advancePastDeadline,
    tapButton('Not now'),
  ]),
  'mute-sheet': defineState(TYPICAL, [...promiseTonight, tapButton(/^Promised/), tapButton(/^Mute nudges/)]),

  'home-promised': defineState(TYPICAL, promiseTonight),
  'home-promise-due': defineState(TYPICAL, [...promiseTonight, advanceToDueTime]),
  'home-promise-broken': defineState('onboarded', [...promiseTonight, advancePastDeadline]),
  'home-muted': defineState(TYPICAL, muteFromHome),
  'home-muted-promised': defineState('longest-text', [...muteFromHome, tapButton('Muted'), ...selectTonight]),
  'settings-muted': defineState(TYPICAL, [showTab('Settings'), ...selectMute]),
};
