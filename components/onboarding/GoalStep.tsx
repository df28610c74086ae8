import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeechPanel } from '@/components/character/SpeechPanel';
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

/** The field comes first, so that it stays above the keyboard on the smallest phones. */
export function GoalStep({ title, onChange, onNext, ...navigation }: GoalStepProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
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
      <View style={styles.greeting}>
        <SpeechPanel
          characterId="default"
          mood="nagging"
          line={t('onboarding.goal.greeting')}
          heroSize={isCompact ? undefined : 160}
        />
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  greeting: { marginTop: 'auto' },
});
