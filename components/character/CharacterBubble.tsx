import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import type { CharacterId, Mood } from '@/domain/characters/characters';
import type { Remark } from '@/domain/characters/remark';
import { useStoreState } from '@/hooks/useAppStore';
import { useCharacterLine } from '@/hooks/useCharacterLine';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACING } from '@/theme/layout';

interface CharacterBubbleProps {
  characterId: CharacterId;
  mood: Mood;
  line: string;
}

/** A portrait and a line, where there is no room for a scene. The bubble's sharp corner points at the portrait. */
export function CharacterBubble({ characterId, mood, line }: CharacterBubbleProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isLargeText } = useLayoutMetrics();
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`characters.${characterId}`)}: ${line}`}
      style={styles.row}
    >
      <CharacterPortrait characterId={characterId} mood={mood} size={isLargeText ? 40 : 60} />
      <View style={[styles.bubble, { backgroundColor: palette.characterSurfaces[characterId] }]}>
        <AppText variant="smallHeading">{line}</AppText>
      </View>
    </View>
  );
}

/** The user's character making `remark`. */
export function RemarkBubble({ remark }: { remark: Remark }): ReactElement {
  const characterId = useStoreState((state) => state.settings.characterId);
  const { line } = useCharacterLine(remark);
  return <CharacterBubble characterId={characterId} mood={remark.mood} line={line} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  bubble: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderBottomLeftRadius: RADIUS.xs,
  },
});
