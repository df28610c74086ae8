import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { CharacterStep } from '@/components/onboarding/CharacterStep';
import { GoalStep } from '@/components/onboarding/GoalStep';
import { PermissionStep } from '@/components/onboarding/PermissionStep';
import { ScheduleStep } from '@/components/onboarding/ScheduleStep';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import type { Preferences } from '@/store/actions/settingsActions';

/** Stores nothing until the last step. */
export function OnboardingScreen(): ReactElement {
  const { completeOnboarding } = useActions();
  const [stepNumber, setStepNumber] = useState(1);
  const [goalTitle, setGoalTitle] = useState('');
  const settings = useStoreState((state) => state.settings);
  const [preferences, setPreferences] = useState<Preferences>(() => ({
    ...settings,
    nudgeSeed: randomUUID(),
  }));
  const updatePreferences = (changes: Partial<Preferences>): void =>
    setPreferences({ ...preferences, ...changes });
  const navigation = {
    stepNumber,
    onBack: () => setStepNumber(stepNumber - 1),
    onNext: () => setStepNumber(stepNumber + 1),
  };

  switch (stepNumber) {
    case 1:
      return <GoalStep {...navigation} title={goalTitle} onChange={setGoalTitle} />;
    case 2:
      return (
        <CharacterStep
          {...navigation}
          goalTitle={goalTitle}
          characterId={preferences.characterId}
          onChange={(characterId) => updatePreferences({ characterId })}
        />
      );
    case 3:
      return <ScheduleStep {...navigation} preferences={preferences} onChange={updatePreferences} />;
    default:
      return (
        <PermissionStep
          {...navigation}
          preferences={preferences}
          onNext={() => completeOnboarding(goalTitle, preferences)}
        />
      );
  }
}
