import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { listGoalTotals } from '@/domain/goals/goals';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function GoalTotals(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDuration } = useFormatters();
  const goals = useStoreState((state) => state.goalList.goals);
  const minutesByGoalId = useStoreState((state) => state.statistics.minutesByGoalId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const goalTotals = listGoalTotals(goals, minutesByGoalId);
  const maxMinutes = goalTotals[0]?.minutes ?? 0;

  return (
    <Card style={styles.card}>
      {goalTotals.slice(0, rowCount).map(({ goal, minutes }) => (
        <View key={goal?.id ?? 'deleted'} accessible style={styles.row}>
          <View style={styles.labels}>
            <AppText color={goal === null ? 'mutedText' : 'text'}>
              {goal?.title ?? t('goals.deleted')}
            </AppText>
            <AppText variant="label">{formatDuration(minutes)}</AppText>
          </View>
          <ProgressBar fraction={minutes / maxMinutes} colors={palette.primaryGradient} />
        </View>
      ))}
      {goalTotals.length > rowCount && (
        <Button
          kind="secondary"
          label={t('stats.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
