import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { Toast } from './Toast';
import { TouchGuard, useTouchGuard } from './TouchGuard';

interface Overlay {
  id: string;
  kind: 'sheet' | 'dialog';
}

/** The open overlays, from the lowest to the topmost. */
const overlayStore = createStore(() => ({ overlays: [] as Overlay[] }));

function hasSheet(overlays: readonly Overlay[]): boolean {
  return overlays.some(({ kind }) => kind === 'sheet');
}

/** Registers the calling sheet or dialog. It is covered while a sheet that opened later is open. */
export function useOverlay(kind: Overlay['kind']): { isCovered: boolean } {
  const id = useId();
  useTouchGuard();
  useEffect(() => {
    overlayStore.setState(({ overlays }) => ({ overlays: [...overlays, { id, kind }] }));
    return () =>
      overlayStore.setState(({ overlays }) => ({
        overlays: overlays.filter((overlay) => overlay.id !== id),
      }));
  }, [id, kind]);

  const isCovered = useStore(overlayStore, ({ overlays }) => {
    const overlayIndex = overlays.findIndex((overlay) => overlay.id === id);
    return overlayIndex >= 0 && hasSheet(overlays.slice(overlayIndex + 1));
  });
  return { isCovered };
}

/** Draws the sheets, the toast and the touch guard above `children`. They see only the contexts above this. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(overlayStore, ({ overlays }) => hasSheet(overlays));
  return (
    <>
      <PortalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
      <Toast />
      <TouchGuard />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
