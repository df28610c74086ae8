import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoonIcon, SunIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionNote } from '@/components/ui/Section';
import {
  crossesMidnight,
  findWindowError,
  getWindowLengthMinutes,
  type NudgeWindow,
} from '@/domain/nudges/nudgeWindow';
import type { TimeOfDay } from '@/domain/time/timeOfDay';
import { useFormatters, useServices } from '@/hooks/useAppStore';

interface WindowPickerProps {
  /** May be invalid: moving both ends can pass through a window that is too short. */
  value: NudgeWindow;
  onChange(window: NudgeWindow): void;
}

export function WindowPicker({ value, onChange }: WindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatDuration, formatTimeOfDay } = useFormatters();
  const [editedField, setEditedField] = useState<keyof NudgeWindow | null>(null);
  const { windowStart, windowEnd } = value;
  const isValid = findWindowError(value) === null;
  const valueColor = isValid ? 'secondaryText' : 'error';
  const endText = formatTimeOfDay(windowEnd);

  function confirmTime(field: keyof NudgeWindow, time: TimeOfDay): void {
    setEditedField(null);
    onChange({ windowStart, windowEnd, [field]: time });
  }

  return (
    <>
      <ListCard>
        <ListRow
          glyph={SunIcon}
          label={t('schedule.windowStart')}
          value={formatTimeOfDay(windowStart)}
          valueColor={valueColor}
          onPress={() => setEditedField('windowStart')}
        />
        <ListRow
          glyph={MoonIcon}
          label={t('schedule.windowEnd')}
          value={crossesMidnight(value) ? t('schedule.nextDay', { time: endText }) : endText}
          valueColor={valueColor}
          onPress={() => setEditedField('windowEnd')}
        />
      </ListCard>
      {isValid && (
        <SectionNote
          text={t('schedule.windowLength', { duration: formatDuration(getWindowLengthMinutes(value)) })}
        />
      )}
      {editedField !== null && (
        <TimePicker
          title={t(`schedule.pickerTitles.${editedField}`)}
          initialTime={value[editedField]}
          onConfirm={(time) => confirmTime(editedField, time)}
          onCancel={() => setEditedField(null)}
        />
      )}
    </>
  );
}
