import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FrequencyPicker } from '@/components/settings/FrequencyPicker';
import { WindowErrorNotice } from '@/components/settings/WindowErrorNotice';
import { WindowPicker } from '@/components/settings/WindowPicker';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { findWindowError } from '@/domain/nudges/nudgeWindow';
import type { Preferences } from '@/store/actions/settingsActions';

import { DayPreview } from './DayPreview';
import { StepFrame, type StepNavigation } from './StepFrame';

interface ScheduleStepProps extends StepNavigation {
  preferences: Preferences;
  onChange(changes: Partial<Preferences>): void;
}

export function ScheduleStep({
  preferences,
  onChange,
  onNext,
  ...navigation
}: ScheduleStepProps): ReactElement {
  const { t } = useTranslation();
  const isWindowValid = findWindowError(preferences) === null;
  return (
    <StepFrame
      {...navigation}
      title={t('onboarding.schedule.title')}
      description={t('onboarding.schedule.description')}
      footer={
        <>
          <WindowErrorNotice window={preferences} />
          <Button label={t('onboarding.next')} isDisabled={!isWindowValid} onPress={onNext} />
        </>
      }
    >
      <Section title={t('schedule.frequency')}>
        <FrequencyPicker value={preferences.frequency} onChange={(frequency) => onChange({ frequency })} />
      </Section>
      <Section title={t('onboarding.schedule.window')}>
        <WindowPicker value={preferences} onChange={onChange} />
        {isWindowValid && <DayPreview preferences={preferences} />}
      </Section>
    </StepFrame>
  );
}
