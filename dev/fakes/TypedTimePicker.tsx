import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField, type TextFieldControls } from '@/components/ui/TextField';
import { TIME_OF_DAY_PATTERN } from '@/domain/time/timeOfDay';
import type { TimePickerProps } from '@/services/timePicker';

import { isFailing } from './failures';

/** Stands in for the native picker, which renders nothing in a browser or in Jest. */
export function TypedTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const [input, setInput] = useState(initialTime);
  const fieldRef = useRef<TextFieldControls>(null);
  const [error, setError] = useState<string | null>(null);
  if (isFailing('render')) throw new Error('Rendering TypedTimePicker failed: render is on');

  function confirmTime(): void {
    const time = input.trim().padStart(5, '0');
    if (TIME_OF_DAY_PATTERN.test(time)) {
      onConfirm(time);
    } else {
      setError('Type a time from 00:00 to 23:59.');
    }
  }

  return (
    <Dialog
      title={title}
      fieldRef={fieldRef}
      onCancel={onCancel}
      confirmButton={<Button label="Done" onPress={confirmTime} />}
    >
      <TextField
        label="Time (24-hour)"
        ref={fieldRef}
        selectTextOnFocus
        value={input}
        onChangeText={setInput}
        onSubmitEditing={confirmTime}
        error={error}
      />
    </Dialog>
  );
}
