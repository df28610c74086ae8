import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { logError } from '@/services/logError';
import { limitDuration } from '@/services/timeouts';

import { useServices } from './useAppStore';

export type ExportTarget = 'share' | 'save';
export type ExportOutcome = 'saved' | 'denied' | 'captureFailed' | 'shareFailed' | 'saveFailed';

export interface CardExport {
  /** Null after a share, which the system reports in the same way when it is cancelled. */
  outcome: ExportOutcome | null;
  pendingTarget: ExportTarget | null;
  /** Set while a capture needs the full-size card. Call it with that card once its images are displayed. */
  onCardLoad: ((card: View) => void) | null;
  exportCard(target: ExportTarget): Promise<void>;
}

export function useCardExport(): CardExport {
  const { cardExporter } = useServices();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const [pendingTarget, setPendingTarget] = useState<ExportTarget | null>(null);
  const [cardRequest, setCardRequest] = useState<{ resolve(card: View): void } | null>(null);
  // Android rejects a second share while one is open, and a double tap arrives before the next render.
  const isExportingRef = useRef(false);

  async function captureAndSend(target: ExportTarget): Promise<ExportOutcome | null> {
    const imageUri = await limitDuration(new Promise<View>((resolve) => setCardRequest({ resolve })))
      .then((card) => cardExporter.capture(card))
      .catch((error: unknown) => logError('Capturing the card', error));
    setCardRequest(null);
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
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setPendingTarget(target);
    setOutcome(null);
    setOutcome(await captureAndSend(target));
    setPendingTarget(null);
    isExportingRef.current = false;
  }

  return { outcome, pendingTarget, onCardLoad: cardRequest?.resolve ?? null, exportCard };
}
