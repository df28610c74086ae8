import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { listWindowTimes } from '@/domain/nudges/nudgeSlots';
import { toTimeOfDay } from '@/domain/time/timeOfDay';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import type { Preferences } from '@/store/actions/settingsActions';
import { RADIUS, SPACING } from '@/theme/layout';

const PORTRAIT_SIZE = 40;
const MAX_NUDGES_PER_ROW = 4;

/** One face for each nudge of a day, at its time. Other days differ by their jitter. */
export function NudgeTimeline({ preferences }: { preferences: Preferences }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatTimeOfDay } = useFormatters();
  const { isLargeText } = useLayoutMetrics();
  const today = useStoreState((state) => state.today);
  const { characterId, frequency } = preferences;
  const times = listWindowTimes(preferences, today).map(({ minuteOfDay }) =>
    formatTimeOfDay(toTimeOfDay(minuteOfDay)),
  );
  const nudgesPerRow = Math.min(frequency, isLargeText ? 2 : MAX_NUDGES_PER_ROW);

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.schedule.timeline', { times: times.join(', ') })}
      style={[styles.timeline, { backgroundColor: palette.characterSurfaces[characterId] }]}
    >
      {times.map((time) => (
        <View key={time} style={[styles.nudge, { width: `${100 / nudgesPerRow}%` }]}>
          <View style={[styles.track, { backgroundColor: palette.characterAccents[characterId] }]} />
          <CharacterPortrait characterId={characterId} mood="nagging" size={PORTRAIT_SIZE} />
          <AppText variant="caption">{time}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  nudge: { alignItems: 'center', gap: 2 },
  track: { position: 'absolute', top: PORTRAIT_SIZE / 2, left: 0, right: 0, height: 2, opacity: 0.35 },
});
