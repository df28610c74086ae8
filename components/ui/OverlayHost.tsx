import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from '@/hooks/useHasElapsed';

import { useSheetOverlays } from './overlays';
import { SheetFrame } from './SheetFrame';

/** A frame takes longer to mount than most sheets' content, so these are mounted once, after launch. */
const SPARE_FRAME_COUNT = 2;
const SPARE_FRAME_DELAY_MS = 300;

/** Draws the sheets above `children`. They see only the contexts above this. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const openOverlays = useSheetOverlays();
  // A sheet is removed after the frame that shows the result of its action.
  const previousOverlays = useDeferredValue(openOverlays);
  const sheetOverlays = openOverlays.length > 0 ? openOverlays : previousOverlays;
  const minFrameCount = useDeferredValue(useHasElapsed(SPARE_FRAME_DELAY_MS) ? SPARE_FRAME_COUNT : 0, 0);
  return (
    <>
      <View aria-hidden={openOverlays.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {Array.from({ length: Math.max(sheetOverlays.length, minFrameCount) }, (_, frameIndex) => (
        <SheetFrame
          key={frameIndex}
          overlay={sheetOverlays[frameIndex]}
          isCovered={frameIndex < sheetOverlays.length - 1}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
