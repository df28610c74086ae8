import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the mounted sheets, from the lowest to the topmost. */
type SheetStack = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack>([[], () => {}]);

/** Registers the calling sheet, so that screen readers reach only the topmost one. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = use(SheetStackContext);
  useEffect(() => {
    setSheetIds((currentIds) => [...currentIds, sheetId]);
    return () => setSheetIds((currentIds) => currentIds.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

/** Draws every sheet above `children`. A sheet's content sees only the contexts above this component. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SheetStackContext value={[sheetIds, setSheetIds]}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
