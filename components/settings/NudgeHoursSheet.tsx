import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetControls } from '@/components/ui/Sheet';
import { findWindowError, type NudgeWindow } from '@/domain/nudges/nudgeWindow';
import { useActions, useStoreState } from '@/hooks/useAppStore';

import { WindowErrorNotice } from './WindowErrorNotice';
import { WindowPicker } from './WindowPicker';

/** Edits a draft, so that moving one end at a time never stores a window that the user did not mean. */
export function NudgeHoursSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const sheetRef = useRef<SheetControls>(null);
  const [window, setWindow] = useState<NudgeWindow>(useStoreState((state) => state.settings));

  function saveDraft(): void {
    updateSettings(window);
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} label={t('schedule.hours')} onClose={onClose}>
      <AppText variant="heading" role="heading">
        {t('schedule.hours')}
      </AppText>
      <WindowPicker value={window} onChange={setWindow} />
      <WindowErrorNotice window={window} />
      <Button label={t('common.save')} isDisabled={findWindowError(window) !== null} onPress={saveDraft} />
    </Sheet>
  );
}
