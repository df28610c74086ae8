import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryNotice } from '@/components/notifications/DeliveryNotice';
import { SunIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section, SectionNote } from '@/components/ui/Section';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useNextNudgeText } from '@/hooks/useNextNudgeText';

import { FrequencyPicker } from './FrequencyPicker';
import { NudgeHoursSheet } from './NudgeHoursSheet';

export function NudgeSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { formatTimeOfDay } = useFormatters();
  const settings = useStoreState((state) => state.settings);
  const nextNudgeText = useNextNudgeText();
  const [isEditingHours, setIsEditingHours] = useState(false);

  return (
    <Section title={t('settings.nudgesHeading')}>
      <FrequencyPicker value={settings.frequency} onChange={(frequency) => updateSettings({ frequency })} />
      <ListCard>
        <ListRow
          glyph={SunIcon}
          label={t('schedule.hours')}
          value={t('schedule.range', {
            start: formatTimeOfDay(settings.windowStart),
            end: formatTimeOfDay(settings.windowEnd),
          })}
          onPress={() => setIsEditingHours(true)}
        />
      </ListCard>
      <DeliveryNotice
        kind="nudge"
        messages={{ failed: t('settings.nextNudge.failed'), unknown: t('settings.nextNudge.unknown') }}
      />
      {nextNudgeText !== null && <SectionNote text={nextNudgeText} />}
      {isEditingHours && <NudgeHoursSheet onClose={() => setIsEditingHours(false)} />}
    </Section>
  );
}
