import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/Entrance';
import { getWindowLengthMinutes } from '@/domain/nudges/nudgeWindow';
import { useFormatters } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import type { Preferences } from '@/store/actions/settingsActions';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/layout';

const MAX_FIGURE_SIZE = 64;
const INTERVAL_ROUNDING_MINUTES = 5;

/** One face for each nudge of a day, along the window. */
export function DayPreview({ preferences }: { preferences: Preferences }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDuration } = useFormatters();
  const { characterId, frequency } = preferences;
  const figureSize = Math.min(MAX_FIGURE_SIZE, useLayoutMetrics().cardContentWidth / frequency);
  const intervalMinutes =
    Math.round(getWindowLengthMinutes(preferences) / frequency / INTERVAL_ROUNDING_MINUTES) *
    INTERVAL_ROUNDING_MINUTES;

  return (
    <View style={[styles.preview, { backgroundColor: palette.characterSurfaces[characterId] }]}>
      <Entrance key={frequency} effect="fade" style={styles.figures}>
        {Array.from({ length: frequency }, (_, nudgeIndex) => (
          <CharacterPortrait key={nudgeIndex} characterId={characterId} mood="nagging" size={figureSize} />
        ))}
      </Entrance>
      <AppText variant="detail" color="secondaryText" isCentered>
        {t('onboarding.schedule.interval', { duration: formatDuration(intervalMinutes) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, marginTop: SPACING.sm, padding: CARD_PADDING, borderRadius: RADIUS.md },
  figures: {
    height: MAX_FIGURE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
