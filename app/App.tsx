import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { AppStoreContext } from '@/hooks/useAppStore';
import { getLayoutMetrics, LayoutMetricsContext } from '@/hooks/useLayoutMetrics';
import { PaletteContext } from '@/hooks/usePalette';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { createAppStore } from '@/store/createAppStore';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

import { AppContent } from './AppContent';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const appearance = useStore(store.state, (state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const layoutMetrics = getLayoutMetrics(useWindowDimensions());
  const palette =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => store.connect(), [store]);
  // The keyboard, the time picker and glass take their theme from the system.
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.background }]}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaletteContext value={palette}>
            <LayoutMetricsContext value={layoutMetrics}>
              <AppStoreContext value={store}>
                <StatusBar style="auto" />
                <KeyboardProvider>
                  <AppContent />
                  <Toast />
                  <TouchGuard />
                </KeyboardProvider>
              </AppStoreContext>
            </LayoutMetricsContext>
          </PaletteContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
