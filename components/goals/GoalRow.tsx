import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ArchiveIcon, DotsThreeIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { RadioMark } from '@/components/ui/RadioMark';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Goal } from '@/domain/goals/goals';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { CARD_PADDING, ICON_SIZE, SPACING } from '@/theme/layout';

interface GoalRowProps {
  goal: Goal;
  isActive: boolean;
  onPress(goal: Goal): void;
  onShowOptions?(goal: Goal): void;
}

/** Memoized by hand, because a list renders its items outside React Compiler's cache. */
export const GoalRow = memo(function GoalRow({
  goal,
  isActive,
  onPress,
  onShowOptions,
}: GoalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const cardStyle = useCardStyle(isActive);
  const minutes = useStoreState((state) => state.statistics.minutesByGoalId[goal.id] ?? 0);
  const timeText =
    minutes === 0 ? t('goals.noTime') : t('goals.focusedTime', { duration: formatDuration(minutes) });

  return (
    <View style={[cardStyle, styles.card]}>
      <PressTarget
        role={goal.archived ? 'button' : 'radio'}
        label={`${goal.title}, ${timeText}`}
        isChecked={goal.archived ? undefined : isActive}
        onPress={() => onPress(goal)}
        layoutStyle={styles.fill}
        style={styles.row}
      >
        {goal.archived ? (
          <Icon glyph={ArchiveIcon} color="mutedText" size={ICON_SIZE.lg} />
        ) : (
          <RadioMark isChecked={isActive} />
        )}
        <View style={styles.fill}>
          <AppText variant="subheading" color={goal.archived ? 'secondaryText' : 'text'}>
            {goal.title}
          </AppText>
          <AppText variant="detail" color={isActive ? 'primary' : 'mutedText'}>
            {isActive ? `${t('goals.active')} · ${timeText}` : timeText}
          </AppText>
        </View>
      </PressTarget>
      {onShowOptions && (
        <RoundButton
          kind="plain"
          glyph={DotsThreeIcon}
          label={t('goals.options', { title: goal.title })}
          onPress={() => onShowOptions(goal)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.sm },
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: CARD_PADDING,
  },
});
