import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CalendarCheckIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { SheetControls } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { crossesMidnight, findWindowError, INITIAL_SECOND_WINDOW } from '@/domain/nudges/nudgeWindow';
import { useActions, useStoreState } from '@/hooks/useAppStore';

import { DayStartOffer } from './DayStartRow';
import { WeekdayPicker } from './WeekdayPicker';
import { WindowErrorNotice } from './WindowErrorNotice';
import { WindowPicker } from './WindowPicker';

/** Edits a draft, so that moving one end at a time never stores a window that the user did not mean. */
export function NudgeHoursSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const sheetRef = useRef<SheetControls>(null);
  const settings = useStoreState((state) => state.settings);
  const [window, setWindow] = useState({ windowStart: settings.windowStart, windowEnd: settings.windowEnd });
  const [secondWindow, setSecondWindow] = useState(settings.secondWindow);
  const windows = secondWindow === null ? [window] : [window, secondWindow];
  const lacksWeekdays = secondWindow?.weekdays.length === 0;

  function saveDraft(): void {
    updateSettings({ ...window, secondWindow });
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} label={t('schedule.hours')} onClose={onClose}>
      <AppText variant="heading" role="heading">
        {t('schedule.hours')}
      </AppText>
      <WindowPicker value={window} onChange={setWindow} />
      <WindowErrorNotice window={window} />
      <ListCard>
        <SwitchRow
          glyph={CalendarCheckIcon}
          label={t('schedule.secondWindow')}
          isOn={secondWindow !== null}
          onChange={(isOn) => setSecondWindow(isOn ? (settings.secondWindow ?? INITIAL_SECOND_WINDOW) : null)}
        />
      </ListCard>
      {secondWindow !== null && (
        <>
          <WeekdayPicker
            value={secondWindow.weekdays}
            onChange={(weekdays) => setSecondWindow({ ...secondWindow, weekdays })}
          />
          {lacksWeekdays && <Notice kind="error" message={t('schedule.noWeekdays')} />}
          <WindowPicker
            value={secondWindow}
            onChange={(times) => setSecondWindow({ ...secondWindow, ...times })}
          />
          <WindowErrorNotice window={secondWindow} />
        </>
      )}
      {windows.some(crossesMidnight) && (
        <DayStartOffer dayStartHour={settings.dayStartHour} onChange={updateSettings} />
      )}
      <Button
        label={t('common.save')}
        isDisabled={lacksWeekdays || windows.some(findWindowError)}
        onPress={saveDraft}
      />
    </Sheet>
  );
}
