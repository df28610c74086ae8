import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { TextFieldControls } from '@/components/ui/TextField';
import type { Goal } from '@/domain/goals/goals';
import { useTitleValidation } from '@/hooks/useTitleValidation';

import { GoalTitleField } from './GoalTitleField';

interface GoalTitleDialogProps {
  heading: string;
  confirmLabel: string;
  renamedGoal?: Goal;
  onConfirm(title: string): void;
  onClose(): void;
}

export function GoalTitleDialog({
  heading,
  confirmLabel,
  renamedGoal,
  onConfirm,
  onClose,
}: GoalTitleDialogProps): ReactElement {
  const [input, setInput] = useState(renamedGoal?.title ?? '');
  const fieldRef = useRef<TextFieldControls>(null);
  const { error, validateTitle } = useTitleValidation(input, renamedGoal?.id);

  function submitTitle(): void {
    const title = validateTitle();
    if (title === null) return;
    onConfirm(title);
    onClose();
  }

  return (
    <Dialog
      title={heading}
      fieldRef={fieldRef}
      onCancel={onClose}
      confirmButton={<Button label={confirmLabel} onPress={submitTitle} />}
    >
      <GoalTitleField
        ref={fieldRef}
        value={input}
        onChangeText={setInput}
        error={error}
        submitBehavior="submit"
        onSubmitEditing={submitTitle}
      />
    </Dialog>
  );
}
