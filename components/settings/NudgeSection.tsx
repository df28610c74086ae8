import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, SectionNote } from '@/components/ui/Section';
import { findWindowError, type NudgeWindow } from '@/domain/settings';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useNextNudgeText } from '@/hooks/useNextNudgeText';

import { FrequencyPicker } from './FrequencyPicker';
import { WindowErrorNotice } from './WindowErrorNotice';
import { WindowPicker } from './WindowPicker';

export function NudgeSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { formatTimeOfDay } = useFormatters();
  const settings = useStoreState((state) => state.settings);
  const nextNudgeText = useNextNudgeText();
  const [invalidWindow, setInvalidWindow] = useState<NudgeWindow | null>(null);

  function changeWindow(window: NudgeWindow): void {
    const isValid = findWindowError(window) === null;
    setInvalidWindow(isValid ? null : window);
    if (isValid) updateSettings(window);
  }

  return (
    <Section title={t('settings.nudgesHeading')}>
      <FrequencyPicker value={settings.frequency} onChange={(frequency) => updateSettings({ frequency })} />
      <WindowPicker value={invalidWindow ?? settings} onChange={changeWindow} />
      <WindowErrorNotice
        window={invalidWindow ?? settings}
        detail={t('schedule.windowKept', {
          start: formatTimeOfDay(settings.windowStart),
          end: formatTimeOfDay(settings.windowEnd),
        })}
      />
      <SectionNote text={nextNudgeText} />
    </Section>
  );
}
