import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';

import { logError } from '@/services/logError';

import { useServices } from './useAppStore';

export type ExportTarget = 'share' | 'save';
export type ExportOutcome = 'saved' | 'denied' | 'captureFailed' | 'shareFailed' | 'saveFailed';

interface CardExport {
  /** Null after a share, which the system reports in the same way when it is cancelled. */
  outcome: ExportOutcome | null;
  pendingTarget: ExportTarget | null;
  exportCard(target: ExportTarget): Promise<void>;
}

export function useCardExport(cardRef: RefObject<View | null>): CardExport {
  const { cardExporter } = useServices();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const [pendingTarget, setPendingTarget] = useState<ExportTarget | null>(null);
  // Android rejects a second share while one is open, and a double tap arrives before the next render.
  const isExportingRef = useRef(false);

  async function captureAndSend(card: View, target: ExportTarget): Promise<ExportOutcome | null> {
    const imageUri = await cardExporter
      .capture(card)
      .catch((error: unknown) => logError('Capturing the card', error));
    if (imageUri === undefined) return 'captureFailed';
    const result =
      target === 'save'
        ? cardExporter.saveToPhotoLibrary(imageUri)
        : cardExporter.share(imageUri).then(() => null);
    return result.catch((error: unknown) => {
      logError(`Exporting the card with target ${target}`, error);
      return `${target}Failed` as const;
    });
  }

  async function exportCard(target: ExportTarget): Promise<void> {
    if (isExportingRef.current || cardRef.current === null) return;
    isExportingRef.current = true;
    setPendingTarget(target);
    setOutcome(null);
    setOutcome(await captureAndSend(cardRef.current, target));
    setPendingTarget(null);
    isExportingRef.current = false;
  }

  return { outcome, pendingTarget, exportCard };
}
