import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpeechBox } from '@/components/character/SpeechBox';
import { CharacterScene } from '@/components/scene/CharacterScene';
import { getCrossFadeTransition } from '@/components/scene/sceneMotion';
import { AppText } from '@/components/ui/AppText';
import { CaretLeftIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useTouchGuard } from '@/components/ui/TouchGuard';
import type { CharacterId, Mood } from '@/domain/characters/characters';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

const STEP_NUMBERS = [1, 2, 3, 4];

/** On a shorter screen a scene would push a long step's content out of view. */
export const MIN_HEIGHT_FOR_SCENE = 660;

export interface StepNavigation {
  stepNumber: number;
  onBack(): void;
  onNext(): void;
}

interface StepFrameProps extends Omit<StepNavigation, 'onNext'> {
  characterId: CharacterId;
  title: string;
  description?: string;
  /** Null leaves the room out. */
  scene: { mood: Mood; height: number; line?: string } | null;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({
  stepNumber,
  onBack,
  characterId,
  title,
  description,
  scene,
  footer,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { windowWidth, contentWidth, isCompact } = useLayoutMetrics();
  const wall = palette.characterSurfaces[characterId];
  const wallTransition = getCrossFadeTransition('backgroundColor', !useReducedMotion());
  const canGoBack = stepNumber > 1;
  useAndroidBack(onBack, canGoBack);
  useAnnouncement(title);
  useTouchGuard();

  const header = (
    <View style={styles.header}>
      {canGoBack && (
        <RoundButton kind="floating" glyph={CaretLeftIcon} label={t('common.back')} onPress={onBack} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepNumber, stepCount: STEP_NUMBERS.length })}
        style={styles.progress}
      >
        {STEP_NUMBERS.map((segmentNumber) => (
          <View
            key={segmentNumber}
            style={[
              styles.segment,
              { backgroundColor: palette.characterAccents[characterId] },
              segmentNumber > stepNumber && styles.laterSegment,
            ]}
          />
        ))}
      </View>
    </View>
  );

  const content = (
    <>
      <Animated.View style={[{ paddingTop: insets.top + SPACING.xs, backgroundColor: wall }, wallTransition]}>
        <View style={[styles.column, styles.titles, { width: contentWidth }]}>
          {header}
          <AppText variant={isCompact ? 'heading' : 'title'} role="heading" isCentered>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="detail" color="secondaryText" isCentered>
              {description}
            </AppText>
          )}
        </View>
      </Animated.View>
      {scene && (
        <CharacterScene
          characterId={characterId}
          mood={scene.mood}
          rankIndex={0}
          width={windowWidth}
          height={scene.height}
          motion="full"
        />
      )}
      {scene?.line !== undefined && (
        <View style={[styles.column, { width: contentWidth }]}>
          <SpeechBox characterId={characterId} line={scene.line} />
        </View>
      )}
    </>
  );

  return (
    <Screen hero={{ color: wall, content }} footer={footer} hasTextField contentStyle={styles.content}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  laterSegment: { opacity: 0.2 },
  column: { alignSelf: 'center' },
  titles: { paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
