import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { StorageNotices } from '@/components/storage/StorageNotices';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { FONT_ASSETS } from '@/theme/fonts';

import { RootNavigator } from './navigation/RootNavigator';
import { RootSheets } from './navigation/RootSheets';
import { CrashScreen } from './screens/CrashScreen';
import { LoadErrorScreen } from './screens/LoadErrorScreen';

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function AppContent(): ReactElement | null {
  const { closeSheet } = useActions();
  const loadStatus = useStoreState((state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;

  if (loadStatus !== 'ready') return <LoadErrorScreen failure={loadStatus} />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={closeSheet}>
      <OverlayHost>
        <StorageNotices>
          <RootNavigator />
        </StorageNotices>
        <RootSheets />
      </OverlayHost>
    </ErrorBoundary>
  );
}
