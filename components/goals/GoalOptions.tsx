import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ArchiveIcon, ArrowCounterClockwiseIcon, PencilSimpleIcon, TrashIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { SheetControls } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import type { Goal } from '@/domain/goals/goals';
import { useActions } from '@/hooks/useAppStore';

import { GoalTitleDialog } from './GoalTitleDialog';

interface GoalOptionsProps {
  goal: Goal;
  onDone(): void;
}

/** The sheet of one goal's options, followed by the chosen option's dialog. */
export function GoalOptions({ goal, onDone }: GoalOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { renameGoal, setGoalArchived, deleteGoal } = useActions();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const sheetRef = useRef<SheetControls>(null);

  function toggleArchived(): void {
    setGoalArchived(goal.id, !goal.archived);
    sheetRef.current?.close();
  }

  function confirmDelete(): void {
    deleteGoal(goal.id);
    onDone();
  }

  if (dialog === 'rename') {
    return (
      <GoalTitleDialog
        heading={t('goals.renameTitle')}
        confirmLabel={t('common.save')}
        renamedGoal={goal}
        onConfirm={(title) => renameGoal(goal.id, title)}
        onClose={onDone}
      />
    );
  }

  if (dialog === 'delete') {
    return (
      <Dialog
        title={t('goals.deleteTitle', { title: goal.title })}
        message={t('goals.deleteMessage')}
        onCancel={onDone}
        confirmButton={<Button kind="destructive" label={t('goals.delete')} onPress={confirmDelete} />}
      />
    );
  }

  return (
    <Sheet ref={sheetRef} label={goal.title} onClose={onDone}>
      <AppText variant="heading" role="heading">
        {goal.title}
      </AppText>
      <ListCard>
        <ListRow glyph={PencilSimpleIcon} label={t('goals.rename')} onPress={() => setDialog('rename')} />
        <ListRow
          glyph={goal.archived ? ArrowCounterClockwiseIcon : ArchiveIcon}
          label={goal.archived ? t('goals.restore') : t('goals.archive')}
          hasCaret={false}
          onPress={toggleArchived}
        />
        <ListRow
          glyph={TrashIcon}
          label={t('goals.delete')}
          isDestructive
          onPress={() => setDialog('delete')}
        />
      </ListCard>
    </Sheet>
  );
}
