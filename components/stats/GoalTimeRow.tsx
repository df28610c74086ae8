import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoalDot } from '@/components/goals/GoalDot';
import { AppText } from '@/components/ui/AppText';
import type { Segment } from '@/domain/progress/weekChart';
import { useFormatters } from '@/hooks/useAppStore';
import { SPACING } from '@/theme/layout';

/** Returns a function that names a goal, the deleted goals, or the rest of a chart. */
export function useGoalName(): (goal: Segment['goal']) => string {
  const { t } = useTranslation();
  return (goal) => (goal === 'other' ? t('stats.week.otherGoals') : (goal?.title ?? t('goals.deleted')));
}

/** A goal's color, its whole title and a duration. */
export function GoalTimeRow({
  goal,
  minutes,
  variant,
}: Segment & { variant: 'body' | 'detail' }): ReactElement {
  const { formatDuration } = useFormatters();
  const getGoalName = useGoalName();
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <GoalDot goal={goal} />
        <AppText variant={variant} color={goal === null ? 'mutedText' : 'text'}>
          {getGoalName(goal)}
        </AppText>
      </View>
      <AppText
        variant={variant === 'body' ? 'label' : 'caption'}
        color={minutes === 0 ? 'mutedText' : 'text'}
        style={styles.duration}
      >
        {formatDuration(minutes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  duration: { marginLeft: 'auto' },
});
