import type { ReactElement } from 'react';

import { CommitmentSheet } from '@/components/commitment/CommitmentSheet';
import { SetupSheet } from '@/components/timer/SetupSheet';
import { useActions, useStoreState } from '@/hooks/useAppStore';

/** The sheets that open above any screen, because a notification can ask for them. */
export function RootSheets(): ReactElement | null {
  const { closeSheet } = useActions();
  const openSheet = useStoreState((state) => state.openSheet);
  if (openSheet === null) return null;
  return openSheet === 'setup' ? (
    <SetupSheet onClose={closeSheet} />
  ) : (
    <CommitmentSheet onClose={closeSheet} />
  );
}
