import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { TimeOfDay } from '@/domain/time/timeOfDay';
import { useStoreState } from '@/hooks/useAppStore';
import { logError } from '@/services/logError';
import type { TimePickerProps } from '@/services/timePicker';

/** The pickers work in UTC, because Hermes keeps the old time zone until the process restarts. */
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function createUtcDate(time: TimeOfDay): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function getUtcTimeOfDay(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

/** Opens the system's time dialog. */
export function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const uses24hourClock = useStoreState((state) => state.regionalSettings.uses24hourClock);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: createUtcDate(initialTime),
      is24Hour: uses24hourClock ?? undefined,
      onValueChange: (_, date) => onConfirm(getUtcTimeOfDay(date)),
      onDismiss: onCancel,
      onError(error) {
        logError('Opening the time picker', error);
        onCancel();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
  }, []);
  return null;
}

/** Shows the system's time wheels in the app's dialog. */
export function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => createUtcDate(initialTime));
  return (
    <Dialog
      title={title}
      onCancel={onCancel}
      confirmButton={<Button label={t('common.done')} onPress={() => onConfirm(getUtcTimeOfDay(date))} />}
    >
      <DateTimePicker
        {...PICKER_OPTIONS}
        display="spinner"
        style={styles.wheels}
        value={date}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The wheels have a fixed width, which can exceed the dialog's. Their outer margins are empty.
  wheels: { alignSelf: 'center' },
});
