import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';

import { GridDrawing } from '@/components/grid/GridDrawing';
import { CharacterScene } from '@/components/scene/CharacterScene';
import type { Mood } from '@/domain/characters/characters';
import { fillLine, type LineValues } from '@/domain/characters/lines';
import type { Moment } from '@/domain/characters/script';
import { GRID_LEVELS } from '@/domain/progress/grid';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { LIGHT_PALETTE } from '@/theme/colors';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
export const getHeading = (name: string | RegExp) => screen.getByRole('heading', { name });
export const getTab = (name: string) => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
export const queryHeading = (name: string | RegExp) => screen.queryByRole('heading', { name });

/** Returns the line in the character's speech box. */
export function getCharacterLine(): string {
  return screen.getByTestId('character-line').props.children;
}

/** Returns the mood of the topmost scene. */
export function getSceneMood(): Mood {
  return screen.UNSAFE_getAllByType(CharacterScene).at(-1)!.props.mood;
}

/** Returns the default character's lines for `moment`, as they read with `values` and the default goal. */
export function listMomentLines(moment: Moment, values?: LineValues): string[] {
  return CHARACTER_SCRIPTS.default.moments[moment].map((text) =>
    fillLine(text, { goal: 'Study for exam', ...values }),
  );
}

/** Returns the sum of the `left` and of the `top` styles from `view` up to `container`. */
function getOffset(view: ReactTestInstance, container: ReactTestInstance): { x: number; y: number } {
  if (view === container) return { x: 0, y: 0 };
  const { x, y } = getOffset(view.parent!, container);
  const style = typeof view.type === 'string' ? StyleSheet.flatten(view.props.style) : undefined;
  return { x: x + (style?.left ?? 0), y: y + (style?.top ?? 0) };
}

/** Returns each cell that the SVG paths of the grid in `container` fill, oldest first. */
export function listGridCells(container: ReactTestInstance, palette = LIGHT_PALETTE) {
  const colors = GRID_LEVELS.map((level) => palette.gridLevels[level]);
  return container
    .findAllByType(GridDrawing)
    .flatMap((drawing) => drawing.findAllByType(Path))
    .filter((path) => path.props.fill !== 'none')
    .flatMap((path) => {
      const offset = getOffset(path, container);
      return Array.from((path.props.d as string).matchAll(/M([\d.]+) ([\d.]+)/g), ([, x, y]) => ({
        x: Math.round(offset.x + Number(x)),
        y: Math.round(offset.y + Number(y)),
        level: colors.indexOf(path.props.fill),
        isFaint: path.props.fillOpacity < 1,
      }));
    })
    .sort((first, second) => first.x - second.x || first.y - second.y);
}

export function listGridLevels(container: ReactTestInstance, palette = LIGHT_PALETTE): number[] {
  return listGridCells(container, palette).map((cell) => cell.level);
}

export const listHomeGridLevels = () => listGridLevels(getButton(/^Last 12 weeks/));

/** Returns what the screen reader was asked to speak during the current test. */
export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
}
