import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterFigure } from '@/components/character/CharacterFigure';
import { CharacterTile } from '@/components/character/CharacterTile';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { CharacterId } from '@/domain/characters/characters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { RADIUS, SPACING } from '@/theme/layout';

/** The chosen character above a picture of one of its notifications. */
export function NudgePreview({ characterId }: { characterId: CharacterId }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompact } = useLayoutMetrics();
  return (
    <View style={[styles.preview, { backgroundColor: palette.characterSurfaces[characterId] }]}>
      {!isCompact && <CharacterFigure characterId={characterId} mood="nagging" size={140} isAnimated />}
      <Card accessible style={styles.notification}>
        <CharacterTile characterId={characterId} size={44} />
        <View style={styles.texts}>
          <View style={styles.header}>
            <AppText variant="label">{t(`characters.${characterId}`)}</AppText>
            <AppText variant="caption" color="mutedText">
              {t('onboarding.permission.previewTime')}
            </AppText>
          </View>
          <AppText variant="detail">{CHARACTER_SCRIPTS[characterId].sample}</AppText>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.lg },
  notification: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
