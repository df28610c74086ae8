import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Moment } from '@/domain/characters/characters';
import { GRID_LEVELS } from '@/domain/progress/grid';
import { defaultScript } from '@/locales/characters/default';
import { LIGHT_PALETTE } from '@/theme/colors';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
export const getHeading = (name: string | RegExp) => screen.getByRole('heading', { name });
export const getTab = (name: string) => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
export const queryHeading = (name: string | RegExp) => screen.queryByRole('heading', { name });

/** Returns the line in the character's speech bubble. */
export function getCharacterLine(): string {
  return screen.getByHintText('Hear another line').props.accessibilityLabel.replace(/^[^:]+: /, '');
}

/** Returns the default character's lines for `moment`, as they read with the goal's title. */
export function listMomentLines(moment: Moment, goalTitle = 'Study for exam'): string[] {
  return defaultScript.moments[moment].map((line) => line.replace('{{goal}}', () => goalTitle));
}

/** Returns the level of each cell of the 12-week grid in `container`, oldest first. */
export function listGridLevels(container: ReactTestInstance, palette = LIGHT_PALETTE): number[] {
  const colors = GRID_LEVELS.map((level) => palette.gridLevels[level]);
  return container
    .findAll((view) => typeof view.type === 'string')
    .map((view) => colors.indexOf(StyleSheet.flatten(view.props.style)?.backgroundColor))
    .filter((level) => level >= 0);
}

export const listHomeGridLevels = () => listGridLevels(getButton(/^Last 12 weeks/));

/** Returns what the screen reader was asked to speak during the current test. */
export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
}
