import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/colors';

import { CELL_GAP, CELL_OUTLINE_WIDTH, getCellPosition, getCellRadius } from './cellGeometry';

const OUTSET = CELL_OUTLINE_WIDTH + 1;

interface CellOutlineProps {
  cellIndex: number;
  cellSize: number;
  color: ColorName;
}

/** A ring around one cell. It is a view, so that moving it does not redraw the cells. */
export function CellOutline({ cellIndex, cellSize, color }: CellOutlineProps): ReactElement {
  const palette = usePalette();
  const size = cellSize + 2 * OUTSET;
  const shape = { width: size, height: size, borderRadius: getCellRadius(cellSize) + OUTSET };
  const position = getCellPosition(cellIndex, cellSize + CELL_GAP);
  return <View style={[styles.outline, shape, position, { borderColor: palette[color] }]} />;
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', margin: -OUTSET, borderWidth: CELL_OUTLINE_WIDTH, pointerEvents: 'none' },
});
