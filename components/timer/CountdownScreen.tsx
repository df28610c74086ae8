import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CharacterStage } from '@/components/character/CharacterStage';
import { useSceneHeight } from '@/components/character/useSceneHeight';
import { DeliveryNotice } from '@/components/notifications/DeliveryNotice';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import type { Remark } from '@/domain/characters/remark';
import { getAlertKind } from '@/domain/nudges/notificationPlan';
import { hasReachedEnd, type Interval } from '@/domain/sessions/session';
import { useStoreState } from '@/hooks/useAppStore';
import { useCharacterColors } from '@/hooks/useCharacter';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { getDeliveryStatus } from '@/store/deliveryStatus';
import { SCREEN_PADDING, SPACING } from '@/theme/layout';

import { Countdown } from './Countdown';
import { CountdownStatus } from './CountdownStatus';

const MAX_RING_SIZE = 280;
/** The titles, the speech box, the footer and the gaps between them. */
const FIXED_CONTENT_HEIGHT = 225;
const NOTICE_HEIGHT = 70;
/** The ring's share of the height that it divides with the scene. */
const RING_HEIGHT_RATIO = 0.52;

interface CountdownScreenProps {
  title: string;
  subtitle: string;
  remark: Remark;
  interval: Interval;
  footer: ReactNode;
}

/** A countdown on the wall of the character's room. */
export function CountdownScreen({
  title,
  subtitle,
  remark,
  interval,
  footer,
}: CountdownScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { wall, accent } = useCharacterColors();
  const { windowHeight, isLargeText } = useLayoutMetrics();
  const alertKind = useStoreState(({ now }) =>
    interval.status === 'paused' || hasReachedEnd(interval, now) ? null : getAlertKind(interval),
  );
  const hasNotice = useStoreState(
    (state) => alertKind !== null && ['off', 'failed'].includes(getDeliveryStatus(state, alertKind)),
  );
  const fixedHeight = insets.top + FIXED_CONTENT_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0);
  const ringSize = Math.min(
    MAX_RING_SIZE,
    Math.round((windowHeight - insets.bottom - fixedHeight) * RING_HEIGHT_RATIO),
  );
  const sceneHeight = useSceneHeight(fixedHeight + ringSize);

  // Large text does not fit inside the ring.
  const status = <CountdownStatus interval={interval} />;
  const content = (
    <>
      <View style={[styles.wall, { paddingTop: insets.top + SPACING.md, backgroundColor: wall }]}>
        <AppText variant="subheading" role="heading" isCentered numberOfLines={isLargeText ? 1 : 2}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {subtitle}
        </AppText>
        <View style={styles.countdown}>
          <Countdown interval={interval} size={ringSize} accentColor={accent}>
            {!isLargeText && status}
          </Countdown>
          {isLargeText && status}
        </View>
        {alertKind !== null && (
          <DeliveryNotice
            kind={alertKind}
            messages={{ off: t('timer.alertOff'), failed: t('timer.alertFailed') }}
          />
        )}
      </View>
      <View style={styles.stage}>
        <CharacterStage remark={remark} height={sceneHeight} motion="calm" />
      </View>
    </>
  );
  return <Screen hero={{ color: wall, content }} footer={footer} />;
}

const styles = StyleSheet.create({
  wall: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  countdown: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
  stage: { paddingBottom: SPACING.md },
});
