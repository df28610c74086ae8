import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';

import { buildCompletedSession, buildGoal } from '@/test/support/builders';

import { launchOnboardedApp, settleApp } from './renderedApp';
import { openTab, pressButton } from './userActions';

export const HISTORY = {
  goals: [buildGoal(), buildGoal({ id: 'goal-2', title: '', deleted: true })],
  sessions: [
    buildCompletedSession('2027-02-09 08:00'),
    buildCompletedSession('2027-02-09 14:00', 45, 'goal-2'),
  ],
};

export async function launchAtStats(
  options: Parameters<typeof launchOnboardedApp>[0] = HISTORY,
  { isScreenReaderEnabled = false } = {},
) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  const device = await launchOnboardedApp(options);
  await openTab('Stats');
  return device;
}

/** Jest loads no image, so this reports them as displayed. */
export async function displayImages(images = screen.UNSAFE_getAllByType(Image)) {
  act(() => images.forEach((image) => image.props.onDisplay?.()));
  await settleApp();
}

export async function exportCard(buttonName: 'Share' | 'Save image') {
  await pressButton(buttonName);
  await displayImages();
}
