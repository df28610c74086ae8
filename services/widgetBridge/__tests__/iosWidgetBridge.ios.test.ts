import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import { createSession } from '@/domain/sessions/session';
import { IDLE_TIMER } from '@/domain/sessions/timer';
import { INITIAL_USER_DATA } from '@/domain/userData';
import { FakeClock } from '@/test/fakes/fakeClock';

import { loadWidgetBridge } from '../../platformModules';

const mockUpdateTimeline = jest.fn();
const mockCopy = jest.fn();
const mockExistingUris = new Set();
let mockAssetHash;

jest.mock('react-native-android-widget', () => {
  throw new Error('react-native-android-widget was evaluated on iOS');
});
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group',
  createWidget: () => ({ updateTimeline: mockUpdateTimeline }),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      hash: mockAssetHash,
      downloadAsync: async () => ({ localUri: 'file:///app/image.png' }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(...segments) {
    const uri = segments.join('/');
    return { uri, exists: mockExistingUris.has(uri), copy: mockCopy };
  },
}));

const NOW = new Date('2027-02-10T19:00:00Z');
const TIME_ZONE = 'America/New_York';
const SESSION = createSession({ id: 'session', goalId: 'goal', plannedMin: 25 }, NOW);
const USER_DATA = {
  ...INITIAL_USER_DATA,
  settings: { ...INITIAL_USER_DATA.settings, onboarded: true, characterId: 'boss' },
  goalList: { goals: [{ id: 'goal', title: 'Study for exam' }], selectedGoalId: 'goal' },
  timer: { ...IDLE_TIMER, activeSession: SESSION },
};

async function publish(userData = USER_DATA) {
  await loadWidgetBridge(new FakeClock(NOW, TIME_ZONE)).publish(
    buildWidgetTimeline(userData, NOW, TIME_ZONE),
  );
  return mockUpdateTimeline.mock.lastCall[0];
}

beforeEach(() => {
  mockAssetHash = 'hash1';
  mockExistingUris.clear();
  mockUpdateTimeline.mockClear();
  mockCopy.mockReset().mockImplementation(async (destination) => mockExistingUris.add(destination.uri));
});

it('gives WidgetKit the done state for endAt when the session starts', async () => {
  const entries = await publish();

  expect(entries[1]).toMatchObject({
    date: new Date(SESSION.endAt),
    props: {
      headline: '1',
      statusText: 'Done today',
      characterImageUri: 'file:///group/boss-proud-hash1.png',
    },
  });
});

it('returns every entry to the setup state after Erase', async () => {
  const entries = await publish(INITIAL_USER_DATA);

  expect(new Set(entries.map((entry) => entry.props.status))).toEqual(new Set(['setup']));
});

it('stores no null value, which UserDefaults rejects', async () => {
  const serializedEntries = JSON.stringify(await publish(), (_, value) => value ?? null);

  expect(serializedEntries).not.toContain('null');
});

it('stores no goal title', async () => {
  expect(JSON.stringify(await publish())).not.toContain('Study for exam');
});

it("copies each of the character's five images only once", async () => {
  await publish();
  await publish();

  expect(mockCopy).toHaveBeenCalledTimes(5);
});

it('copies an image again when an app update changes it', async () => {
  await publish();
  mockAssetHash = 'hash2';

  await publish();

  expect(mockExistingUris).toContain('file:///group/boss-nagging-hash2.png');
});

it('rejects and keeps the old timeline when an image cannot be copied', async () => {
  mockCopy.mockRejectedValue(new Error('No space left on device'));

  await expect(publish()).rejects.toThrow('No space left on device');
  expect(mockUpdateTimeline).not.toHaveBeenCalled();
});
