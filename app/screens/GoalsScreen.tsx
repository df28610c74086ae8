import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { RemarkBubble } from '@/components/character/CharacterBubble';
import { GoalCard } from '@/components/goals/GoalCard';
import { GoalOptions } from '@/components/goals/GoalOptions';
import { GoalSuggestions } from '@/components/goals/GoalSuggestions';
import { GoalTitleDialog } from '@/components/goals/GoalTitleDialog';
import { EmptyMessage } from '@/components/stats/EmptyMessage';
import { ReadFailureNotice } from '@/components/stats/ReadFailureNotice';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { PlusIcon } from '@/components/ui/icons';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
import { SectionHeading, SectionNote } from '@/components/ui/Section';
import { TitleBar } from '@/components/ui/TitleBar';
import { showToast } from '@/components/ui/Toast';
import { findGoalByTitle, type Goal, listArchivedGoals } from '@/domain/goals/goals';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import {
  useDescribeGoal,
  useLastDateBackfill,
  useNeglectRemark,
  useRecentGoalDays,
} from '@/hooks/useGoalActivity';
import { useActiveGoal, useUnarchivedGoals } from '@/hooks/useGoals';
import { SPACING } from '@/theme/layout';

/** As many as fill a phone. */
const INITIAL_CARD_COUNT = 6;

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { addGoal, selectGoal, openSetupSheet } = useActions();
  const describeGoal = useDescribeGoal();
  const neglectRemark = useNeglectRemark();
  const { getDayIndexes, recentRead } = useRecentGoalDays();
  useLastDateBackfill();
  const unarchivedGoals = useUnarchivedGoals();
  const archivedGoals = listArchivedGoals(useStoreState((state) => state.goalList.goals));
  const activeGoalId = useActiveGoal()?.id;
  const [isAdding, setIsAdding] = useState(false);
  const [editedGoal, setEditedGoal] = useState<Goal | null>(null);
  const [addedGoalId, setAddedGoalId] = useState<string | null>(null);
  const listRef = useRef<FlatList<Goal>>(null);
  // The goal just added comes first, where the list can scroll to it without measuring the other rows.
  const goals = [
    ...unarchivedGoals.filter((goal) => goal.id === addedGoalId),
    ...unarchivedGoals.filter((goal) => goal.id !== addedGoalId),
    ...archivedGoals,
  ];
  const note = unarchivedGoals.length > 0 ? t('goals.activeNote') : t('goals.allArchived');

  function addAndRevealGoal(title: string): void {
    const existingGoal = findGoalByTitle(goals, title);
    if (existingGoal !== null)
      showToast({ kind: 'success', message: t('goals.alreadyExists', { title: existingGoal.title }) });
    setAddedGoalId(addGoal(title));
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function openSetupForGoal(goalId: string): void {
    selectGoal(goalId);
    openSetupSheet();
  }

  function renderGoal({ item: goal }: { item: Goal }): ReactElement {
    return (
      <>
        {goal === archivedGoals[0] && (
          <View style={styles.archivedHeading}>
            <SectionHeading title={t('goals.archived')} />
          </View>
        )}
        <GoalCard
          {...describeGoal(goal)}
          goal={goal}
          isActive={goal.id === activeGoalId}
          focusedDayIndexes={getDayIndexes(goal.id)}
          onSelect={selectGoal}
          onStart={openSetupForGoal}
          onShowOptions={setEditedGoal}
        />
      </>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <ReadFailureNotice read={recentRead} message={t('goals.readFailed')} />
      {neglectRemark === null ? <SectionNote text={note} /> : <RemarkBubble remark={neglectRemark} />}
    </View>
  );

  const header = (
    <TitleBar title={t('tabs.goals')}>
      {goals.length > 0 && (
        <Chip isProminent glyph={PlusIcon} label={t('goals.add')} onPress={() => setIsAdding(true)} />
      )}
    </TitleBar>
  );

  const emptyState = (
    <View style={styles.emptyState}>
      <EmptyMessage title={t('goals.emptyTitle')} message={t('goals.emptyMessage')} />
      <Button glyph={PlusIcon} label={t('goals.add')} onPress={() => setIsAdding(true)} />
      <GoalSuggestions onSelect={addGoal} />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        ref={listRef}
        data={goals}
        keyExtractor={(goal) => goal.id}
        renderItem={renderGoal}
        ListHeaderComponent={goals.length > 0 ? listHeader : null}
        ListEmptyComponent={emptyState}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={16}
        windowSize={11}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
      />
      {isAdding && (
        <GoalTitleDialog
          heading={t('goals.addTitle')}
          confirmLabel={t('goals.addConfirm')}
          onConfirm={addAndRevealGoal}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedGoal !== null && <GoalOptions goal={editedGoal} onDone={() => setEditedGoal(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: SPACING.sm },
  listHeader: { gap: SPACING.sm, paddingBottom: SPACING.md },
  archivedHeading: { paddingBottom: SPACING.sm },
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
