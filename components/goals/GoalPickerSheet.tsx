import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import type { SheetControls } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { Goal } from '@/domain/goals/goals';
import { searchGoals } from '@/domain/goals/searchGoals';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useActiveGoal, useUnarchivedGoals } from '@/hooks/useGoals';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { SPACING } from '@/theme/layout';

import { GoalPickerRow } from './GoalPickerRow';

/** More goals than this get a search field and a virtualized list. */
const MAX_SHORT_LIST_LENGTH = 8;

interface SearchableGoalsProps {
  goals: Goal[];
  renderGoal(goal: Goal): ReactElement;
}

function SearchableGoals({ goals, renderGoal }: SearchableGoalsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { windowHeight } = useLayoutMetrics();
  const [query, setQuery] = useState('');
  const matchingGoals = searchGoals(goals, query);
  // A keystroke renders only the rows above the keyboard. The others follow in a deferred render.
  const isListComplete = useDeferredValue<string | null>(query, null) === query;
  return (
    <>
      <TextField
        label={t('goals.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <BottomSheetFlatList
        data={isListComplete ? matchingGoals : matchingGoals.slice(0, MAX_SHORT_LIST_LENGTH)}
        keyExtractor={(goal: Goal) => goal.id}
        renderItem={({ item }: { item: Goal }) => renderGoal(item)}
        ListEmptyComponent={<AppText color="secondaryText">{t('goals.noMatches')}</AppText>}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MAX_SHORT_LIST_LENGTH}
        maxToRenderPerBatch={MAX_SHORT_LIST_LENGTH}
        windowSize={3}
        // The sheet takes the height of this content, and must not shrink while the user types.
        contentContainerStyle={{ minHeight: windowHeight, paddingBottom: insets.bottom + SPACING.md }}
      />
    </>
  );
}

/** Chooses the active goal. */
export function GoalPickerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { selectGoal } = useActions();
  const { formatDuration } = useFormatters();
  const minutesByGoalId = useStoreState((state) => state.statistics.minutesByGoalId);
  const goals = useUnarchivedGoals();
  const activeGoalId = useActiveGoal()?.id;
  const sheetRef = useRef<SheetControls>(null);
  const isLongList = goals.length > MAX_SHORT_LIST_LENGTH;

  function handleSelect(goal: Goal): void {
    selectGoal(goal.id);
    sheetRef.current?.close();
  }

  function renderGoal(goal: Goal): ReactElement {
    const totalText = formatDuration(minutesByGoalId[goal.id] ?? 0);
    return (
      <GoalPickerRow
        key={goal.id}
        goal={goal}
        totalText={totalText}
        isActive={goal.id === activeGoalId}
        onSelect={handleSelect}
      />
    );
  }

  return (
    <Sheet ref={sheetRef} label={t('goals.pickerTitle')} onClose={onClose} hasList={isLongList}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {t('goals.pickerTitle')}
      </AppText>
      {isLongList ? (
        <SearchableGoals goals={goals} renderGoal={renderGoal} />
      ) : (
        <View>{goals.map(renderGoal)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0 },
});
