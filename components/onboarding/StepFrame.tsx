import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/Entrance';
import { CaretLeftIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useTouchGuard } from '@/components/ui/TouchGuard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

const STEP_NUMBERS = [1, 2, 3, 4];

export interface StepNavigation {
  stepNumber: number;
  onBack(): void;
  onNext(): void;
}

interface StepFrameProps extends Omit<StepNavigation, 'onNext'> {
  title: string;
  description?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepFrame({
  stepNumber,
  onBack,
  title,
  description,
  footer,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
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
              { backgroundColor: segmentNumber <= stepNumber ? palette.primary : palette.border },
            ]}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <Entrance effect="fade" style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {description !== undefined && <AppText color="secondaryText">{description}</AppText>}
        </View>
        {children}
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  content: { flexGrow: 1, gap: SPACING.md },
  texts: { gap: SPACING.xs },
});
