import { AccessibilityInfo } from 'react-native';

import { buildCompletedSession, buildGoal } from '@/test/support/builders';

import { launchOnboardedApp } from './renderedApp';
import { openTab } from './userActions';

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
