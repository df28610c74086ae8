import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { type GoalTotal, listGoalTotals } from '@/domain/goals/goalTotals';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { getGoalColor } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { GoalTimeRow } from './GoalTimeRow';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 20;
/** In hexadecimal. */
const GRADIENT_START_ALPHA = 'A6';

export function GoalTotals(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const goals = useStoreState((state) => state.goalList.goals);
  const minutesByGoalId = useStoreState((state) => state.statistics.minutesByGoalId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const goalTotals = listGoalTotals(goals, minutesByGoalId);
  const maxMinutes = Math.max(goalTotals[0]?.minutes ?? 0, 1);

  function renderRow({ goal, minutes }: GoalTotal): ReactElement {
    const color = getGoalColor(palette, goal);
    return (
      <View key={goal?.id ?? 'deleted'} accessible testID="goal-total" style={styles.row}>
        <GoalTimeRow goal={goal} minutes={minutes} variant="body" />
        <ProgressBar fraction={minutes / maxMinutes} colors={[`${color}${GRADIENT_START_ALPHA}`, color]} />
      </View>
    );
  }

  if (goalTotals.length === 0) return null;
  return (
    <Section title={t('stats.byGoal')}>
      <Card style={styles.card}>
        {goalTotals.slice(0, rowCount).map(renderRow)}
        {goalTotals.length > rowCount && (
          <Button
            kind="secondary"
            label={t('stats.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { gap: SPACING.xs },
});
