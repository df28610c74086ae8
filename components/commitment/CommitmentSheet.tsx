import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetControls } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';

import { CommitmentForm } from './CommitmentForm';

export function CommitmentSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetControls>(null);
  return (
    <Sheet ref={sheetRef} label={t('commitment.title')} onClose={onClose}>
      <CommitmentForm onDone={() => sheetRef.current?.close()} />
    </Sheet>
  );
}
