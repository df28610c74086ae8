import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdSlot } from '@/components/ad/AdSlot';
import { CharacterStage } from '@/components/character/CharacterStage';
import { useSceneHeight } from '@/components/character/useSceneHeight';
import { ActiveGoalButton } from '@/components/home/ActiveGoalButton';
import { NotNowButton } from '@/components/home/NotNowButton';
import { PermissionBanner } from '@/components/home/PermissionBanner';
import { ProgressSummary } from '@/components/home/ProgressSummary';
import { StartNowButton } from '@/components/timer/StartNowButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { blockTouches } from '@/components/ui/TouchGuard';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { useCharacterColors } from '@/hooks/useCharacter';
import { useActiveGoal } from '@/hooks/useGoals';
import { useHomeRemark } from '@/hooks/useHomeRemark';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { getDeliveryStatus } from '@/store/deliveryStatus';
import { SPACING } from '@/theme/layout';

import type { TabParams } from '../navigation/routes';

const MIN_HEIGHT_FOR_PINNED_AD = 700;
/** The speech box, the progress card, the footer and the tab bar. */
const FIXED_CONTENT_HEIGHT = 452;
/** The ad or the permission banner, with its gap. */
const ROW_HEIGHT = 58;

export function HomeScreen({ navigation }: BottomTabScreenProps<TabParams, 'Home'>): ReactElement {
  const { t } = useTranslation();
  const { startShortestTimer } = useActions();
  const insets = useSafeAreaInsets();
  const { wall } = useCharacterColors();
  const remark = useHomeRemark();
  const isAdPinned = useLayoutMetrics().windowHeight >= MIN_HEIGHT_FOR_PINNED_AD;
  const areNudgesOff = useStoreState((state) => getDeliveryStatus(state, 'nudge') === 'off');
  const sceneHeight = useSceneHeight(
    FIXED_CONTENT_HEIGHT + (isAdPinned ? ROW_HEIGHT : 0) + (areNudgesOff ? ROW_HEIGHT : 0),
    insets.top,
  );
  const goalTitle = useActiveGoal()?.title ?? null;
  const highlightedDate = useStoreState((state) => state.newlyCreditedDate);

  function showStats(): void {
    blockTouches();
    navigation.navigate('Stats', { showsToday: true });
  }

  const footer = (
    <>
      {isAdPinned && <AdSlot />}
      <View style={styles.goalRow}>
        {goalTitle !== null && <ActiveGoalButton title={goalTitle} />}
        <NotNowButton />
      </View>
      <View style={styles.startButtons}>
        <Button
          kind="secondary"
          label={t('home.startShortest')}
          onPress={startShortestTimer}
          layoutStyle={styles.shortestButton}
        />
        <View style={styles.mainButton}>
          <StartNowButton />
        </View>
      </View>
    </>
  );
  const stage = <CharacterStage remark={remark} height={sceneHeight} topInset={insets.top} motion="full" />;

  return (
    <Screen hero={{ color: wall, content: stage }} footer={footer} contentStyle={styles.content}>
      {areNudgesOff && <PermissionBanner />}
      <ProgressSummary highlightedDate={highlightedDate} onGridPress={showStats} />
      {!isAdPinned && <AdSlot />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  startButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortestButton: { flexGrow: 1 },
  mainButton: { flexGrow: 4 },
  goalRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
