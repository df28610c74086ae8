import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { createDeviceFeedback } from '../deviceFeedback';

const mockPlayer = { play: jest.fn(), seekTo: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const warn = jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('playHaptic', () => {
  it.each([
    ['selection', Haptics.selectionAsync, []],
    ['start', Haptics.impactAsync, ['medium']],
    ['completion', Haptics.notificationAsync, ['success']],
  ] as const)('plays the %s haptic', (event, expectedFunction, expectedArguments) => {
    createDeviceFeedback().playHaptic(event);

    expect(jest.mocked(expectedFunction).mock.calls).toEqual([expectedArguments]);
  });

  it('plays two pulses for the celebration', async () => {
    createDeviceFeedback().playHaptic('celebration');
    await jest.runAllTimersAsync();

    expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('logs a failure', async () => {
    jest.mocked(Haptics.impactAsync).mockRejectedValueOnce(new Error('No vibrator'));

    createDeviceFeedback().playHaptic('start');
    await jest.runAllTimersAsync();

    expect(warn).toHaveBeenCalledWith('Playing the start haptic failed', new Error('No vibrator'));
  });
});

describe('playCompletionSound', () => {
  async function playSound(feedback = createDeviceFeedback()) {
    feedback.playCompletionSound();
    await jest.runAllTimersAsync();
  }

  it("respects the silent switch and the user's music", async () => {
    await playSound();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  });

  it('plays again from the start with the same player', async () => {
    const feedback = createDeviceFeedback();

    await playSound(feedback);
    await playSound(feedback);

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
    expect(mockPlayer.play).toHaveBeenCalledTimes(2);
  });

  it('logs a failure', async () => {
    mockPlayer.play.mockImplementationOnce(() => {
      throw new Error('Session activation failed');
    });

    await playSound();

    expect(warn).toHaveBeenCalledWith(
      'Playing the completion sound failed',
      new Error('Session activation failed'),
    );
  });
});
