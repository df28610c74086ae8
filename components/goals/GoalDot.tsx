import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Goal } from '@/domain/goals/goals';
import { usePalette } from '@/hooks/usePalette';
import { getGoalColor } from '@/theme/colors';

const DOT_SIZE = 10;

/** A goal's color. Decorative: the goal's title is always beside it. */
export function GoalDot({ goal }: { goal: Goal | null | 'other' }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: getGoalColor(usePalette(), goal) }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
