import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSceneHeight } from '@/components/character/useSceneHeight';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { BellRingingIcon, CheckCircleIcon, LockSimpleIcon, MoonIcon } from '@/components/ui/icons';
import { useActions, useFormatters } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { Preferences } from '@/store/actions/settingsActions';
import { SPACING } from '@/theme/layout';

import { NudgePreview } from './NudgePreview';
import { MIN_HEIGHT_FOR_SCENE, StepFrame, type StepNavigation } from './StepFrame';

/** The titles, the sample nudge, the assurances and the footer. */
const FIXED_CONTENT_HEIGHT = 530;

/** `onNext` follows whatever the user answers. */
export function PermissionStep({
  preferences,
  onNext,
  ...navigation
}: StepNavigation & { preferences: Preferences }): ReactElement {
  const { t } = useTranslation();
  const { requestPermission } = useActions();
  const { formatTimeOfDay } = useFormatters();
  const hasScene = useLayoutMetrics().windowHeight >= MIN_HEIGHT_FOR_SCENE;
  const sceneHeight = useSceneHeight(FIXED_CONTENT_HEIGHT);
  const [isRequesting, setIsRequesting] = useState(false);
  const window = {
    start: formatTimeOfDay(preferences.windowStart),
    end: formatTimeOfDay(preferences.windowEnd),
  };
  const assurances = [
    { glyph: CheckCircleIcon, text: t('onboarding.permission.stopsWhenDone') },
    { glyph: MoonIcon, text: t('onboarding.permission.respectsWindow', window) },
    { glyph: LockSimpleIcon, text: t('onboarding.permission.staysOnDevice') },
  ];

  async function allowNotifications(): Promise<void> {
    setIsRequesting(true);
    await requestPermission();
    onNext();
  }

  const footer = (
    <>
      <Button kind="plain" label={t('onboarding.permission.skip')} onPress={onNext} />
      <Button
        label={t('onboarding.permission.allow')}
        glyph={BellRingingIcon}
        isGlyphFilled
        isDisabled={isRequesting}
        onPress={allowNotifications}
      />
    </>
  );

  return (
    <StepFrame
      {...navigation}
      characterId={preferences.characterId}
      scene={hasScene ? { mood: 'alarmed', height: sceneHeight } : null}
      title={t('onboarding.permission.title')}
      description={t('onboarding.permission.description')}
      footer={footer}
    >
      <NudgePreview characterId={preferences.characterId} />
      {assurances.map(({ glyph, text }) => (
        <View key={text} style={styles.assurance}>
          <Icon glyph={glyph} color="primary" isFilled />
          <AppText variant="detail" color="secondaryText">
            {text}
          </AppText>
        </View>
      ))}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  assurance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
});
