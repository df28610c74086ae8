import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Confetti } from '@/components/celebration/Confetti';
import { PropReveal } from '@/components/celebration/PropReveal';
import { Sunburst } from '@/components/celebration/Sunburst';
import { useSceneHeight } from '@/components/character/useSceneHeight';
import { RankBadge } from '@/components/rank/RankBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { ExportIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { getRank } from '@/domain/progress/rank';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useFormatters, useServices } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { PaletteContext } from '@/hooks/usePalette';
import { BRAND_PALETTE } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

/** The titles, the speech box, the footer and the gaps between them. */
const FIXED_CONTENT_HEIGHT = 302;

export function CelebrationScreen({ rankIndex }: { rankIndex: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { feedback } = useServices();
  const { dismissCelebration } = useActions();
  const { formatCount } = useFormatters();
  const { contentWidth, windowHeight, isCompact } = useLayoutMetrics();
  const rank = getRank(rankIndex);
  const rankName = t(`ranks.${rank.id}`);
  const badgeAreaHeight = windowHeight * (isCompact ? 0.19 : 0.25);
  const sceneHeight = useSceneHeight(insets.top + badgeAreaHeight + FIXED_CONTENT_HEIGHT);
  const closeCelebration = (): void => dismissCelebration(rankIndex);

  useAndroidBack(closeCelebration, isFocused);
  useAnnouncement(t('celebration.announcement', { rank: rankName }));
  useEffect(() => feedback.playHaptic('celebration'), [feedback]);

  const footer = (
    <>
      <Button kind="plain" label={t('common.close')} onPress={closeCelebration} />
      <Button
        kind="inverse"
        glyph={ExportIcon}
        label={t('common.shareCard')}
        onPress={() => navigation.navigate('Share')}
      />
    </>
  );

  return (
    <PaletteContext value={BRAND_PALETTE}>
      {isFocused && <StatusBar style="light" />}
      <Screen backdrop={<Sunburst centerY={insets.top + SPACING.md + badgeAreaHeight / 2} />} footer={footer}>
        <View style={[styles.badgeArea, { height: badgeAreaHeight }]}>
          <Confetti radiusX={contentWidth * 0.6} radiusY={badgeAreaHeight / 2} />
          <Entrance effect="pop">
            <RankBadge rankId={rank.id} size={badgeAreaHeight * 0.7} />
          </Entrance>
        </View>
        <View style={styles.titles}>
          <AppText variant="label" color="warning" isCentered>
            {t('celebration.subtitle', { focusedDays: formatCount(rank.minFocusedDays, 'focusedDays') })}
          </AppText>
          <AppText variant={isCompact ? 'title' : 'display'} role="heading" isCentered>
            {rankName}
          </AppText>
        </View>
        <PropReveal rankIndex={rankIndex} height={sceneHeight} />
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  badgeArea: { alignItems: 'center', justifyContent: 'center' },
  titles: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
