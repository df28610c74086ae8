'use no memo';

import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { GridLevel } from '@/domain/progress/grid';
import { DAYS_PER_WEEK } from '@/domain/time/localDate';
import { SPACING } from '@/theme/layout';

import type { WidgetColors } from '../widgetColors';

const CELL_GAP = SPACING.xs;

export interface GridLayout {
  weekDirection: 'row' | 'column';
  cellSize: number;
  width: number;
}

function getCellSize(length: number, cellCount: number): number {
  return Math.max(Math.floor((length + CELL_GAP) / cellCount) - CELL_GAP, 1);
}

/** Launchers make a 4×2 widget wide or tall, so this returns the direction that gives the larger cells. */
export function getGridLayout(weekCount: number, maxWidth: number, maxHeight: number): GridLayout {
  function fitGrid(weekDirection: 'row' | 'column', columnCount: number, rowCount: number): GridLayout {
    const cellSize = Math.min(getCellSize(maxWidth, columnCount), getCellSize(maxHeight, rowCount));
    return { weekDirection, cellSize, width: columnCount * (cellSize + CELL_GAP) - CELL_GAP };
  }
  const rowLayout = fitGrid('row', DAYS_PER_WEEK, weekCount);
  const columnLayout = fitGrid('column', weekCount, DAYS_PER_WEEK);
  return columnLayout.cellSize > rowLayout.cellSize ? columnLayout : rowLayout;
}

interface WidgetGridProps {
  weeks: GridLevel[][];
  layout: GridLayout;
  colors: WidgetColors;
}

export function WidgetGrid({ weeks, layout, colors }: WidgetGridProps): JSX.Element {
  const { weekDirection, cellSize } = layout;
  const cellStyle = { width: cellSize, height: cellSize, borderRadius: Math.round(cellSize * 0.28) };
  const todayStyle = { borderWidth: 2, borderColor: colors.accent };
  return (
    <FlexWidget style={{ flexDirection: weekDirection === 'row' ? 'column' : 'row', flexGap: CELL_GAP }}>
      {weeks.map((levels, weekIndex) => (
        <FlexWidget key={weekIndex} style={{ flexDirection: weekDirection, flexGap: CELL_GAP }}>
          {levels.map((level, dayIndex) => {
            const isToday = weekIndex === weeks.length - 1 && dayIndex === levels.length - 1;
            return (
              <FlexWidget
                key={dayIndex}
                style={{
                  ...cellStyle,
                  backgroundColor: colors.gridLevels[level],
                  ...(isToday && todayStyle),
                }}
              />
            );
          })}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
