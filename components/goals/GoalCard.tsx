import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { DotsThreeIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tag } from '@/components/ui/Tag';
import type { Goal } from '@/domain/goals/goals';
import type { GoalDescription } from '@/hooks/useGoalActivity';
import { usePalette } from '@/hooks/usePalette';
import { getGoalColor } from '@/theme/colors';
import { CARD_PADDING, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { GoalDays } from './GoalDays';
import { GoalDot } from './GoalDot';

/** The alpha channel of the play button's surface, in hexadecimal. */
const TINT_ALPHA = '24';

interface GoalCardProps extends GoalDescription {
  goal: Goal;
  isActive: boolean;
  /** Indexes into the last 7 days. Null while they are unknown. */
  focusedDayIndexes: ReadonlySet<number> | null;
  onSelect(goalId: string): void;
  onStart(goalId: string): void;
  onShowOptions(goal: Goal): void;
}

/** Memoized by hand, because a list renders its items outside React Compiler's cache. */
export const GoalCard = memo(function GoalCard(props: GoalCardProps): ReactElement {
  const { goal, summary, isNeglected, isActive, focusedDayIndexes, onSelect, onStart, onShowOptions } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const cardStyle = useCardStyle(isActive);
  const color = getGoalColor(palette, goal);
  const recentDaysTexts = focusedDayIndexes?.size
    ? [t('goals.recentDays', { dayCount: focusedDayIndexes.size })]
    : [];

  return (
    <View style={[cardStyle, styles.card]}>
      <PressTarget
        role={goal.archived ? 'button' : 'radio'}
        label={[goal.title, summary, ...recentDaysTexts].join(', ')}
        isChecked={goal.archived ? undefined : isActive}
        onPress={() => (goal.archived ? onShowOptions(goal) : onSelect(goal.id))}
        layoutStyle={styles.fill}
        style={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <GoalDot goal={goal} />
            <AppText variant="subheading" color={goal.archived ? 'secondaryText' : 'text'}>
              {goal.title}
            </AppText>
          </View>
          {isActive && (
            <Tag text={t('goals.active')} color="primary" backgroundColor={palette.primarySurface} />
          )}
        </View>
        <AppText
          variant="detail"
          color={isNeglected ? 'warning' : 'mutedText'}
          style={!goal.archived && styles.summary}
        >
          {summary}
        </AppText>
        {!goal.archived && <GoalDays color={color} focusedDayIndexes={focusedDayIndexes} />}
      </PressTarget>
      <View style={styles.buttons}>
        <RoundButton
          kind="plain"
          glyph={DotsThreeIcon}
          label={t('goals.options', { title: goal.title })}
          onPress={() => onShowOptions(goal)}
        />
        {!goal.archived && (
          <PressTarget
            label={t('goals.start', { title: goal.title })}
            size="small"
            onPress={() => onStart(goal.id)}
            style={[styles.playButton, { backgroundColor: `${color}${TINT_ALPHA}` }]}
          >
            <View style={[styles.playTriangle, { borderLeftColor: color }]} />
          </PressTarget>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // A gap between items would break the list's offset estimates, so each card has a margin.
  card: { flexDirection: 'row', padding: 0, marginBottom: SPACING.sm },
  fill: { flex: 1 },
  content: { paddingVertical: SPACING.md, paddingLeft: CARD_PADDING },
  // As tall as the tag, which wraps under a long title.
  header: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { marginBottom: SPACING.sm },
  buttons: { justifyContent: 'space-between', paddingRight: SPACING.md, paddingBottom: SPACING.md },
  // One view, because an icon would add an SVG to every card.
  playTriangle: {
    marginLeft: SPACING.xs,
    borderLeftWidth: 15,
    borderTopWidth: 9,
    borderBottomWidth: 9,
    borderTopColor: 'transparent',
    borderBottomColor: 'transparent',
  },
  playButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
