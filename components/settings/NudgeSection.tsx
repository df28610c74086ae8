import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MuteRow } from '@/components/commitment/MuteRow';
import { DeliveryNotice } from '@/components/notifications/DeliveryNotice';
import { CalendarCheckIcon, SunIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section, SectionNote } from '@/components/ui/Section';
import type { NudgeWindow } from '@/domain/nudges/nudgeWindow';
import { DAYS_PER_WEEK, getWeekday, listDates } from '@/domain/time/localDate';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useNextNudgeText } from '@/hooks/useNextNudgeText';

import { FrequencyPicker } from './FrequencyPicker';
import { NudgeHoursSheet } from './NudgeHoursSheet';

/** Any week in this order, so that the weekend reads "Sat, Sun" in every region. */
const MONDAY_TO_SUNDAY = listDates('2024-01-01', DAYS_PER_WEEK);

export function NudgeSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { formatDate, formatTimeOfDay } = useFormatters();
  const settings = useStoreState((state) => state.settings);
  const nextNudgeText = useNextNudgeText();
  const [isEditingHours, setIsEditingHours] = useState(false);

  const secondWeekdayNames = MONDAY_TO_SUNDAY.filter((date) =>
    settings.secondWindow?.weekdays.includes(getWeekday(date)),
  ).map((date) => formatDate(date, 'weekday'));
  const formatWindow = ({ windowStart, windowEnd }: NudgeWindow): string =>
    t('schedule.range', { start: formatTimeOfDay(windowStart), end: formatTimeOfDay(windowEnd) });

  return (
    <Section title={t('settings.nudgesHeading')}>
      <FrequencyPicker value={settings.frequency} onChange={(frequency) => updateSettings({ frequency })} />
      <ListCard>
        <ListRow
          glyph={SunIcon}
          label={t('schedule.hours')}
          value={formatWindow(settings)}
          onPress={() => setIsEditingHours(true)}
        />
        {settings.secondWindow !== null && (
          <ListRow
            glyph={CalendarCheckIcon}
            label={t('schedule.secondWindowRow', { weekdays: secondWeekdayNames.join(', ') })}
            value={formatWindow(settings.secondWindow)}
            onPress={() => setIsEditingHours(true)}
          />
        )}
        <MuteRow />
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
