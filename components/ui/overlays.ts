import { createContext, type ReactNode, type Ref, useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useTouchGuard } from './TouchGuard';

export interface SheetContent {
  label: string;
  /** Called after the close animation ends. The parent unmounts the sheet then, or at any earlier time. */
  onClose(): void;
  /** True when `children` holds its own `BottomSheetFlatList`. */
  hasList?: boolean;
  ref?: Ref<SheetControls>;
  children: ReactNode;
}

export interface SheetControls {
  /** Starts the close animation. */
  close(): void;
}

/** `sheet` is null for a dialog, which draws itself. */
export interface Overlay {
  id: string;
  sheet: SheetContent | null;
}

/** The overlay that the surrounding `SheetFrame` shows, if any. */
export const OverlayContext = createContext<Overlay | undefined>(undefined);

/** The open overlays, from the lowest to the topmost. */
const overlayStore = createStore(() => ({ overlays: [] as Overlay[] }));

function listSheetOverlays(overlays: readonly Overlay[]): Overlay[] {
  return overlays.filter(({ sheet }) => sheet !== null);
}

/** Keeps the caller on the stack of overlays while it is mounted, and returns its id. */
export function useOverlay(sheet: SheetContent | null): string {
  const id = useId();
  useTouchGuard();
  useLayoutEffect(() => {
    overlayStore.setState(({ overlays }) => ({ overlays: [...overlays, { id, sheet: null }] }));
    return () =>
      overlayStore.setState(({ overlays }) => ({
        overlays: overlays.filter((overlay) => overlay.id !== id),
      }));
  }, [id]);
  useLayoutEffect(() => {
    overlayStore.setState(({ overlays }) => ({
      overlays: overlays.map((overlay) => (overlay.id === id ? { id, sheet } : overlay)),
    }));
  }, [id, sheet]);
  return id;
}

/** Returns true while a sheet that opened after the overlay `id` is open. */
export function useIsUnderSheet(id: string): boolean {
  return useStore(overlayStore, ({ overlays }) => {
    const overlayIndex = overlays.findIndex((overlay) => overlay.id === id);
    return overlayIndex >= 0 && listSheetOverlays(overlays.slice(overlayIndex + 1)).length > 0;
  });
}

export function useSheetOverlays(): Overlay[] {
  return listSheetOverlays(useStore(overlayStore, (state) => state.overlays));
}
