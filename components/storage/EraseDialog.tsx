import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useActions } from '@/hooks/useAppStore';

export function EraseDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { eraseAllData } = useActions();
  const [input, setInput] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  // NFKC turns the full-width letters of East Asian keyboards into ASCII.
  const isConfirmed = input.normalize('NFKC').trim().toUpperCase() === t('erase.keyword');

  async function confirmErase(): Promise<void> {
    setHasFailed((await eraseAllData()) === 'failed');
  }

  return (
    <Dialog
      title={t('erase.title')}
      message={t('erase.message')}
      onCancel={onClose}
      confirmButton={
        <Button
          kind="destructive"
          label={t('erase.confirm')}
          isDisabled={!isConfirmed}
          onPress={confirmErase}
        />
      }
    >
      <TextField
        label={t('erase.label')}
        value={input}
        onChangeText={setInput}
        error={hasFailed ? t('erase.failed') : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
