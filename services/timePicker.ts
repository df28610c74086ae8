import type { ComponentType } from 'react';

import type { TimeOfDay } from '@/domain/time/timeOfDay';

export interface TimePickerProps {
  title: string;
  initialTime: TimeOfDay;
  onConfirm(time: TimeOfDay): void;
  onCancel(): void;
}

/** A modal that is open for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
