import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSceneHeight } from '@/components/character/useSceneHeight';
import { DayStartOffer } from '@/components/settings/DayStartRow';
import { FrequencyPicker } from '@/components/settings/FrequencyPicker';
import { WindowErrorNotice } from '@/components/settings/WindowErrorNotice';
import { WindowPicker } from '@/components/settings/WindowPicker';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { crossesMidnight, findWindowError } from '@/domain/nudges/nudgeWindow';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { Preferences } from '@/store/actions/settingsActions';

import { NudgeTimeline } from './NudgeTimeline';
import { StepFrame, type StepNavigation } from './StepFrame';

/** The titles, the pickers, a timeline of two rows and the footer. */
const FIXED_CONTENT_HEIGHT = 608;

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
  const { isCompact } = useLayoutMetrics();
  const sceneHeight = useSceneHeight(useSafeAreaInsets().top + FIXED_CONTENT_HEIGHT);
  const isWindowValid = findWindowError(preferences) === null;
  return (
    <StepFrame
      {...navigation}
      characterId={preferences.characterId}
      scene={isCompact ? null : { mood: 'watching', height: sceneHeight }}
      title={t('onboarding.schedule.title')}
      description={t('onboarding.schedule.description')}
      footer={
        <>
          <WindowErrorNotice window={preferences} />
          <Button label={t('onboarding.next')} isDisabled={!isWindowValid} onPress={onNext} />
        </>
      }
    >
      <FrequencyPicker value={preferences.frequency} onChange={(frequency) => onChange({ frequency })} />

      <Section title={t('onboarding.schedule.window')}>
        <WindowPicker value={preferences} onChange={onChange} />
        {crossesMidnight(preferences) && (
          <DayStartOffer dayStartHour={preferences.dayStartHour} onChange={onChange} />
        )}
        {isWindowValid && <NudgeTimeline preferences={preferences} />}
      </Section>
    </StepFrame>
  );
}
