import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CheckIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import type { Goal } from '@/domain/goals/goals';
import { usePalette } from '@/hooks/usePalette';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/layout';

import { GoalDot } from './GoalDot';

interface GoalPickerRowProps {
  goal: Goal;
  /** The goal's total, for screen readers. */
  totalText: string;
  isActive: boolean;
  onSelect(goal: Goal): void;
}

/** Memoized by hand, because a list renders its items outside React Compiler's cache. */
export const GoalPickerRow = memo(function GoalPickerRow({
  goal,
  totalText,
  isActive,
  onSelect,
}: GoalPickerRowProps): ReactElement {
  const palette = usePalette();
  return (
    <PressTarget
      role="radio"
      label={`${goal.title}, ${totalText}`}
      isChecked={isActive}
      onPress={() => onSelect(goal)}
      style={[styles.row, isActive && { backgroundColor: palette.primarySurface }]}
    >
      <GoalDot goal={goal} />
      <AppText variant="subheading" style={styles.title}>
        {goal.title}
      </AppText>
      {isActive && <Icon glyph={CheckIcon} color="primary" />}
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  title: { flex: 1 },
});
