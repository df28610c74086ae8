import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<(update: (sheetCount: number) => number) => void>(() => {});

/** Hides the screen behind the calling sheet from screen readers while the sheet is mounted. */
export function useSheetRegistration(): void {
  const updateSheetCount = use(SheetCountContext);
  useEffect(() => {
    updateSheetCount((sheetCount) => sheetCount + 1);
    return () => updateSheetCount((sheetCount) => sheetCount - 1);
  }, [updateSheetCount]);
}

/** Draws every sheet above `children`. A sheet's content sees only the contexts above this component. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
