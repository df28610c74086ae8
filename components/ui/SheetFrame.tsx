import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Overlay, OverlayContext } from './overlays';
import { SheetSurface } from './SheetSurface';

interface SheetFrameProps {
  /** Without one, the frame is closed. */
  overlay: Overlay | undefined;
  isCovered: boolean;
}

/** Shows one sheet at a time, and stays mounted between them. */
export function SheetFrame({ overlay, isCovered }: SheetFrameProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const overlayRef = useRef(overlay);
  const isOpen = overlay !== undefined;
  const [isInitiallyOpen] = useState(isOpen);

  useLayoutEffect(() => {
    overlayRef.current = overlay;
  }, [overlay]);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else {
      sheetRef.current?.close({ duration: 1 });
    }
  }, [isOpen]);

  return (
    <View aria-hidden={isCovered || !isOpen} style={[StyleSheet.absoluteFill, !isOpen && styles.closed]}>
      <OverlayContext value={overlay}>
        <SheetSurface
          ref={sheetRef}
          isInitiallyOpen={isInitiallyOpen}
          onClose={() => overlayRef.current?.sheet?.onClose()}
        />
      </OverlayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Off screen, where it keeps its measurements and takes no touch.
  closed: { transform: [{ translateX: '-100%' }] },
});
