import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useSceneHeight } from '@/components/character/useSceneHeight';
import { GoalSuggestions } from '@/components/goals/GoalSuggestions';
import { GoalTitleField } from '@/components/goals/GoalTitleField';
import { Button } from '@/components/ui/Button';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useTitleValidation } from '@/hooks/useTitleValidation';

import { StepFrame, type StepNavigation } from './StepFrame';

interface GoalStepProps extends StepNavigation {
  title: string;
  onChange(title: string): void;
}

/** The title, the speech box, the field, the suggestions and the footer. */
const FIXED_CONTENT_HEIGHT = 510;

export function GoalStep({ title, onChange, onNext, ...navigation }: GoalStepProps): ReactElement {
  const { t } = useTranslation();
  const sceneHeight = useSceneHeight(FIXED_CONTENT_HEIGHT);
  // The field needs the scene's room while the keyboard is open, and with large text on a small phone.
  const { isCompact, isLargeText } = useLayoutMetrics();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { error, validateTitle } = useTitleValidation(title);

  function submitTitle(): void {
    const validTitle = validateTitle();
    if (validTitle === null) return;
    onChange(validTitle);
    onNext();
  }

  return (
    <StepFrame
      {...navigation}
      characterId="default"
      scene={
        isKeyboardVisible || (isCompact && isLargeText)
          ? null
          : { mood: 'nagging', height: sceneHeight, line: t('onboarding.goal.greeting') }
      }
      title={t('onboarding.goal.title')}
      footer={<Button label={t('onboarding.next')} onPress={submitTitle} />}
    >
      <GoalTitleField
        value={title}
        onChangeText={onChange}
        error={error}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={submitTitle}
      />
      <GoalSuggestions onSelect={onChange} />
    </StepFrame>
  );
}
