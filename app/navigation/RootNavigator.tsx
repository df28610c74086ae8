import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useTouchGuard } from '@/components/ui/TouchGuard';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { DARK_PALETTE } from '@/theme/colors';
import { DURATION_MS } from '@/theme/motion';

import { BreakScreen } from '../screens/BreakScreen';
import { CelebrationScreen } from '../screens/CelebrationScreen';
import { CompletionScreen } from '../screens/CompletionScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { TimerScreen } from '../screens/TimerScreen';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

/**
 * The stored state decides the bottom screen of the stack. So a launch returns to it, and neither Back nor a
 * swipe can leave a timer. A new `key` resets the stack.
 */
function useBaseScreen(): { key: string; element: ReactElement } {
  const isOnboarded = useStoreState((state) => state.settings.onboarded);
  const activeSession = useStoreState((state) => state.timer.activeSession);
  const activeBreak = useStoreState((state) => state.timer.activeBreak);
  const completedSession = useStoreState((state) => state.timer.pendingCompletion);
  const rankIndex = useStoreState((state) => findUncelebratedRankIndex(state.progress));

  if (!isOnboarded) {
    return { key: 'onboarding', element: <Stack.Screen name="Onboarding" component={OnboardingScreen} /> };
  }
  if (activeSession !== null) {
    return {
      key: `timer-${activeSession.id}`,
      element: <Stack.Screen name="Timer">{() => <TimerScreen session={activeSession} />}</Stack.Screen>,
    };
  }
  if (activeBreak !== null) {
    return {
      key: `break-${activeBreak.id}`,
      element: <Stack.Screen name="Break">{() => <BreakScreen activeBreak={activeBreak} />}</Stack.Screen>,
    };
  }
  if (completedSession !== null) {
    return {
      key: `completion-${completedSession.id}`,
      element: (
        <Stack.Screen name="Completion">{() => <CompletionScreen session={completedSession} />}</Stack.Screen>
      ),
    };
  }
  if (rankIndex !== null) {
    return {
      key: `celebration-${rankIndex}`,
      element: (
        <Stack.Screen name="Celebration">{() => <CelebrationScreen rankIndex={rankIndex} />}</Stack.Screen>
      ),
    };
  }
  return { key: 'tabs', element: <Stack.Screen name="Tabs" component={TabNavigator} /> };
}

function GuardedScreen({ children }: { children: ReactElement }): ReactElement {
  useTouchGuard();
  return children;
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();

  const baseScreen = useBaseScreen();
  const baseTheme = palette === DARK_PALETTE ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
        screenOptions={{ headerShown: false, animation: 'fade', animationDuration: DURATION_MS.normal }}
      >
        <Stack.Group navigationKey={baseScreen.key}>
          {baseScreen.element}
          <Stack.Screen name="Share" component={ShareScreen} options={{ animation: 'default' }} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
