import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/character/ErrorScreen';
import { EraseDialog } from '@/components/storage/EraseDialog';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useActions, useStateReader } from '@/hooks/useAppStore';
import type { LoadFailure } from '@/store/storeState';

export function LoadErrorScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { t } = useTranslation();
  const { loadData, loadReadableData } = useActions();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const canContinue = failure === 'unreadableData';

  const readState = useStateReader();

  async function retryLoad(): Promise<void> {
    await loadData();
    if (readState().loadStatus !== 'ready') showToast({ kind: 'error', message: t('common.retryFailed') });
  }

  return (
    <ErrorScreen title={t(`storage.${failure}.title`)} message={t(`storage.${failure}.message`)}>
      {canContinue && <Button label={t('storage.keepRest')} onPress={loadReadableData} />}
      <Button kind={canContinue ? 'secondary' : 'primary'} label={t('common.retry')} onPress={retryLoad} />
      <Button kind="plain" label={t('erase.title')} onPress={() => setIsConfirmingErase(true)} />
      {isConfirmingErase && <EraseDialog onClose={() => setIsConfirmingErase(false)} />}
    </ErrorScreen>
  );
}
