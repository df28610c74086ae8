import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { GoalTitleField } from '@/components/goals/GoalTitleField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { XIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { useActiveGoal } from '@/hooks/useGoals';
import { useTitleValidation } from '@/hooks/useTitleValidation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { DurationPicker } from './DurationPicker';
import { GoalChips } from './GoalChips';
import { NextDateNotice } from './NextDateNotice';

function EndTimePreview({ plannedMin }: { plannedMin: number }): ReactElement {
  const { t } = useTranslation();
  const time = useStoreState(({ formatters, now, timeZone }) =>
    formatters.formatTime(new Date(now.getTime() + plannedMin * MS_PER_MINUTE), timeZone),
  );
  return (
    <AppText variant="caption" color="mutedText">
      {t('setup.doneAt', { time })}
    </AppText>
  );
}

function SetupForm(): ReactElement {
  const { t } = useTranslation();
  const { addGoal, startTimer, setGoalTitleDraft } = useActions();
  const activeGoal = useActiveGoal();
  const titleDraft = useStoreState((state) => state.goalTitleDraft);
  const [plannedMin, setPlannedMin] = useState(useStoreState((state) => state.timer.lastPlannedMinutes));
  const [isAddingGoal, setIsAddingGoal] = useState(false);
  const { error, validateTitle, clearError } = useTitleValidation(titleDraft);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const selectedGoal = isAddingGoal ? null : activeGoal;

  function closeTitleField(): void {
    Keyboard.dismiss();
    setGoalTitleDraft('');
    setIsAddingGoal(false);
    clearError();
  }

  /** Returns the new goal's id, or null if the title is invalid. */
  function addDraftedGoal(): string | null {
    const title = validateTitle();
    if (title === null) return null;
    closeTitleField();
    return addGoal(title);
  }

  function startSession(): void {
    const goalId = selectedGoal?.id ?? addDraftedGoal();
    if (goalId !== null) startTimer(goalId, plannedMin);
  }

  return (
    <>
      {/* The title field and Start need the room above the keyboard. */}
      {!(isKeyboardVisible && selectedGoal === null) && (
        <>
          <View style={styles.header}>
            <AppText variant="heading" role="heading">
              {t('setup.title')}
            </AppText>
            <EndTimePreview plannedMin={plannedMin} />
          </View>
          {/* The sheet grows upward, so a notice above the picker moves no control. */}
          <NextDateNotice plannedMin={plannedMin} onShorten={setPlannedMin} />
          <DurationPicker plannedMin={plannedMin} onChange={setPlannedMin} />
        </>
      )}
      <View style={[styles.header, styles.goalHeader]}>
        <AppText variant="subheading" role="heading">
          {t('setup.goalHeading')}
        </AppText>
        {isAddingGoal && activeGoal !== null && (
          <RoundButton kind="plain" glyph={XIcon} label={t('common.cancel')} onPress={closeTitleField} />
        )}
      </View>
      {selectedGoal === null ? (
        <GoalTitleField
          autoFocus={isAddingGoal}
          value={titleDraft}
          onChangeText={setGoalTitleDraft}
          error={error}
          submitBehavior="submit"
          onSubmitEditing={addDraftedGoal}
        />
      ) : (
        <GoalChips activeGoal={selectedGoal} onAddGoal={() => setIsAddingGoal(true)} />
      )}
      <Button label={t('setup.start')} onPress={startSession} layoutStyle={styles.start} />
    </>
  );
}

export function SetupSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet label={t('setup.title')} onClose={onClose}>
      <SetupForm />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  goalHeader: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  start: { marginTop: SPACING.sm },
});
