import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useTitleValidation } from '@/hooks/useTitleValidation';

import { GoalTitleField } from './GoalTitleField';

interface GoalTitleDialogProps {
  heading: string;
  confirmLabel: string;
  initialTitle?: string;
  onConfirm(title: string): void;
  onClose(): void;
}

export function GoalTitleDialog({
  heading,
  confirmLabel,
  initialTitle = '',
  onConfirm,
  onClose,
}: GoalTitleDialogProps): ReactElement {
  const [input, setInput] = useState(initialTitle);
  const { error, validateTitle } = useTitleValidation(input);

  function submitTitle(): void {
    const title = validateTitle();
    if (title === null) return;
    onConfirm(title);
    onClose();
  }

  return (
    <Dialog
      title={heading}
      onCancel={onClose}
      confirmButton={<Button label={confirmLabel} onPress={submitTitle} />}
    >
      <GoalTitleField
        autoFocus
        value={input}
        onChangeText={setInput}
        error={error}
        submitBehavior="submit"
        onSubmitEditing={submitTitle}
      />
    </Dialog>
  );
}
