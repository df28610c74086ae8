import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useTouchGuard } from '@/components/ui/TouchGuard';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { DARK_PALETTE } from '@/theme/colors';
import { DURATION_MS } from '@/theme/motion';

import { OnboardingScreen } from '../screens/OnboardingScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { MainScreen } from './MainScreen';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

function GuardedScreen({ children }: { children: ReactElement }): ReactElement {
  useTouchGuard();
  return children;
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();

  const isOnboarded = useStoreState((state) => state.settings.onboarded);
  const baseTheme = palette === DARK_PALETTE ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
        screenOptions={{ headerShown: false, animation: 'fade', animationDuration: DURATION_MS.normal }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Main" component={MainScreen} />
            <Stack.Screen name="Share" component={ShareScreen} options={{ animation: 'default' }} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
