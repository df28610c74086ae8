import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { blockTouches } from '@/components/ui/TouchGuard';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { AppStoreContext, useStoreState } from '@/hooks/useAppStore';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { CoveredContext } from '@/hooks/useIsInView';

import { BreakScreen } from '../screens/BreakScreen';
import { CelebrationScreen } from '../screens/CelebrationScreen';
import { CompletionScreen } from '../screens/CompletionScreen';
import { TimerScreen } from '../screens/TimerScreen';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

/**
 * The stored state decides which screen covers the tabs. So a launch returns to it, and neither Back nor a
 * swipe can leave a timer.
 */
function useSessionScreen(): ReactElement | null {
  const activeSession = useStoreState((state) => state.timer.activeSession);
  const activeBreak = useStoreState((state) => state.timer.activeBreak);
  const completedSession = useStoreState((state) => state.timer.pendingCompletion);
  const rankIndex = useStoreState((state) => findUncelebratedRankIndex(state.progress));

  if (activeSession !== null)
    return <TimerScreen key={`timer-${activeSession.id}`} session={activeSession} />;
  if (activeBreak !== null) return <BreakScreen key={`break-${activeBreak.id}`} activeBreak={activeBreak} />;
  if (completedSession !== null)
    return <CompletionScreen key={`completion-${completedSession.id}`} session={completedSession} />;
  return rankIndex === null ? null : (
    <CelebrationScreen key={`celebration-${rankIndex}`} rankIndex={rankIndex} />
  );
}

/** The tabs, or a session's screen. The tabs stay mounted behind it, so that Home returns at once. */
export function MainScreen({ navigation, route }: NativeStackScreenProps<RootParams, 'Main'>): ReactElement {
  const sessionScreen = useSessionScreen();
  const screenKey = sessionScreen?.key ?? null;
  const isCovered = sessionScreen !== null;
  // Home stops and restarts its motion after the frame that switches the screens.
  const wasCovered = useDeferredValue(isCovered);
  // Hidden tabs must not delay a session's screen, at a launch or at a change of the state.
  const areTabsMounted = useDeferredValue(true, !isCovered);
  const tabStore = useDeferredStore(isCovered);
  const showHome = useEffectEvent(() => {
    const isOnHome = navigation.isFocused() && (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home';
    if (!isOnHome) navigation.popTo('Main', { screen: 'Home' });
  });

  useLayoutEffect(blockTouches, [screenKey]);

  useEffect(() => {
    if (screenKey !== null) showHome();
  }, [screenKey]);

  // The app's only link is a widget tap, which opens Home. A cold start opens there anyway.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => showHome());
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View style={isCovered ? styles.hidden : styles.fill}>
        <AppStoreContext value={tabStore}>
          <CoveredContext value={wasCovered}>{areTabsMounted && <TabNavigator />}</CoveredContext>
        </AppStoreContext>
      </View>
      {isCovered && (
        <Entrance key={screenKey} effect="fade" style={styles.fill}>
          {sessionScreen}
        </Entrance>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
