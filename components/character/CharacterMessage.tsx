import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Mood } from '@/domain/characters/characters';
import { useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACING } from '@/theme/layout';

import { CharacterFigure } from './CharacterFigure';

interface CharacterMessageProps {
  mood: Mood;
  title: string;
  message: string;
}

/** The floating character over a title and a message, for empty and error states. */
export function CharacterMessage({ mood, title, message }: CharacterMessageProps): ReactElement {
  const palette = usePalette();
  const { isCompact } = useLayoutMetrics();
  const characterId = useStoreState((state) => state.settings.characterId);
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: palette.characterSurfaces[characterId] }]}>
        <CharacterFigure characterId={characterId} mood={mood} size={isCompact ? 80 : 112} isAnimated />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  disc: { marginBottom: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.pill },
});
