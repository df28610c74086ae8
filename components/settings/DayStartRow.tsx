import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { MoonIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, RadioRow } from '@/components/ui/ListRow';
import type { SheetControls } from '@/components/ui/overlays';
import { SectionNote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { toTimeOfDay } from '@/domain/time/timeOfDay';
import { DAY_START_HOURS, type DayStartHour } from '@/domain/time/userDate';
import { useFormatters } from '@/hooks/useAppStore';

interface DayStartRowProps {
  dayStartHour: DayStartHour;
  onChange(changes: { dayStartHour: DayStartHour }): void;
}

/** Shows when the user's day starts, and opens the sheet that changes it. */
export function DayStartRow({ dayStartHour, onChange }: DayStartRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetRef = useRef<SheetControls>(null);
  const formatHour = (hour: DayStartHour): string =>
    hour === 0 ? t('dayStart.midnight') : formatTimeOfDay(toTimeOfDay(hour * 60));

  function selectHour(hour: DayStartHour): void {
    onChange({ dayStartHour: hour });
    sheetRef.current?.close();
  }

  return (
    <>
      <ListRow
        glyph={MoonIcon}
        label={t('dayStart.title')}
        value={formatHour(dayStartHour)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet ref={sheetRef} label={t('dayStart.title')} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="heading" role="heading">
            {t('dayStart.title')}
          </AppText>
          <AppText color="secondaryText">{t('dayStart.explanation')}</AppText>
          <ListCard>
            {DAY_START_HOURS.map((hour) => (
              <RadioRow
                key={hour}
                label={formatHour(hour)}
                isChecked={hour === dayStartHour}
                onPress={() => selectHour(hour)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

/** Shown next to a nudge window that crosses midnight. */
export function DayStartOffer(props: DayStartRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <DayStartRow {...props} />
      </ListCard>
      <SectionNote text={t('dayStart.offer')} />
    </>
  );
}
