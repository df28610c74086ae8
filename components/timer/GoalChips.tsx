import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalDot } from '@/components/goals/GoalDot';
import { GoalPickerSheet } from '@/components/goals/GoalPickerSheet';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListBulletsIcon, PlusIcon } from '@/components/ui/icons';
import type { Goal } from '@/domain/goals/goals';
import { useActions } from '@/hooks/useAppStore';
import { useUnarchivedGoals } from '@/hooks/useGoals';

const MAX_CHIP_COUNT = 3;

interface GoalChipsProps {
  activeGoal: Goal;
  onAddGoal(): void;
}

/** The first few goals, always with the active one. The others are one tap away. */
export function GoalChips({ activeGoal, onAddGoal }: GoalChipsProps): ReactElement {
  const { t } = useTranslation();
  const { selectGoal } = useActions();
  const goals = useUnarchivedGoals();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstGoals = goals.slice(0, MAX_CHIP_COUNT);
  const shownGoals = firstGoals.includes(activeGoal) ? firstGoals : [activeGoal, ...firstGoals.slice(0, -1)];

  return (
    <ChipGroup>
      {shownGoals.map((goal) => (
        <Chip
          key={goal.id}
          label={goal.title}
          marker={<GoalDot goal={goal} />}
          isChecked={goal === activeGoal}
          onPress={() => selectGoal(goal.id)}
        />
      ))}
      {goals.length > MAX_CHIP_COUNT && (
        <Chip glyph={ListBulletsIcon} label={t('setup.allGoals')} onPress={() => setIsPickerOpen(true)} />
      )}
      <Chip glyph={PlusIcon} label={t('setup.newGoal')} onPress={onAddGoal} />
      {isPickerOpen && <GoalPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </ChipGroup>
  );
}
