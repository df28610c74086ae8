import { MOODS } from '@/domain/characters/characters';
import { createBreak } from '@/domain/sessions/breaks';
import { completeSession, createSession, pauseSession, resumeSession } from '@/domain/sessions/session';

import { SessionActivity } from '../ios/SessionActivity';
import { buildSessionActivityProps } from '../ios/sessionActivityProps';
import { createIosRenderer } from './iosRenderer';
import { findNodes, listNodes, listTexts } from './viewTree';
import { FORMATTERS, TIME_ZONE } from './widgetFixtures';

const NOW = new Date('2027-02-10T19:00:00Z');
const RUNNING_SESSION = createSession({ id: 'session', goalId: 'goal', plannedMin: 25 }, NOW);
const PAUSED_SESSION = pauseSession(RUNNING_SESSION, new Date('2027-02-10T19:10:00Z'));
const BREAK = createBreak(completeSession(RUNNING_SESSION, '2027-02-10'), NOW);
const REGIONS_WITH_TIME = ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'];

let renderIosLayout;

beforeAll(async () => {
  renderIosLayout = await createIosRenderer();
});

function renderActivity(interval, isStale = false) {
  const props = buildSessionActivityProps({
    interval,
    now: NOW,
    timeZone: TIME_ZONE,
    formatters: FORMATTERS,
    characterImageUris: Object.fromEntries(MOODS.map((mood) => [mood, `file:///${mood}.png`])),
  });
  return renderIosLayout(SessionActivity, JSON.parse(JSON.stringify(props)), { isStale });
}

function listTimerIntervals(regions) {
  return Object.values(regions).flatMap((tree) =>
    listNodes(tree).flatMap((node) => node.props.timerInterval ?? []),
  );
}

it.each(REGIONS_WITH_TIME)('counts down to endAt natively in %s', (region) => {
  const textNodes = findNodes(renderActivity(RUNNING_SESSION)[region], 'TextView');

  expect(textNodes.at(-1).props).toMatchObject({
    countsDown: true,
    timerInterval: { upper: Date.parse(RUNNING_SESSION.endAt) },
  });
});

it('shows the end time while the session runs', () => {
  expect(listTexts(renderActivity(RUNNING_SESSION).banner)).toEqual(['Focusing', 'Until 14:25']);
});

it('leaves paused time out of the progress bar', () => {
  const session = resumeSession(PAUSED_SESSION, new Date('2027-02-10T20:10:00Z'));

  const [progressBar] = findNodes(renderActivity(session).banner, 'ProgressView');

  expect(progressBar.props.timerInterval).toEqual({
    lower: Date.parse('2027-02-10T20:00:00Z'),
    upper: Date.parse('2027-02-10T20:25:00Z'),
  });
});

it('shows the remaining time and no running timer while paused', () => {
  const regions = renderActivity(PAUSED_SESSION);

  expect(listTexts(regions.banner)).toEqual(['Paused', 'Tap to get back to it', '15:00']);
  expect(listTimerIntervals(regions)).toEqual([]);
});

it('shows the finished state and no running timer once it is stale', () => {
  const regions = renderActivity(RUNNING_SESSION, true);

  expect(listTexts(regions.banner)).toEqual(['Session done', '25 minutes focused', 'Done']);
  expect(listTimerIntervals(regions)).toEqual([]);
});

it('names a break and its end time', () => {
  expect(listTexts(renderActivity(BREAK).banner)).toEqual(['On a break', 'Until 14:05']);
});

it('claims no focus for a finished break', () => {
  expect(listTexts(renderActivity(BREAK, true).banner)).toEqual([
    'Break’s over',
    '5 minutes of rest',
    'Done',
  ]);
});

it.each([
  ['watching', RUNNING_SESSION, false],
  ['nagging', PAUSED_SESSION, false],
  ['proud', RUNNING_SESSION, true],
  ['proud', BREAK, false],
  ['nagging', BREAK, true],
])('marks the state with the %s character', (expectedMood, session, isStale) => {
  const [image] = findNodes(renderActivity(session, isStale).banner, 'ImageView');

  expect(image.props.uiImage).toBe(`file:///${expectedMood}.png`);
});

it.each([
  ['timer', RUNNING_SESSION, false],
  ['pause.fill', PAUSED_SESSION, false],
  ['cup.and.saucer.fill', BREAK, false],
  ['checkmark.circle.fill', RUNNING_SESSION, true],
])('marks the state with the %s symbol in the Dynamic Island', (expectedSymbolName, session, isStale) => {
  const { compactLeading, minimal } = renderActivity(session, isStale);

  expect(compactLeading.props.systemName).toBe(expectedSymbolName);
  expect(minimal.props.systemName).toBe(expectedSymbolName);
});
