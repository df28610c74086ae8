import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { CharacterId } from '@/domain/characters/characters';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { getNotificationTitle } from '@/locales/notificationFormat';
import { SPACING } from '@/theme/layout';

/** A picture of one of the character's notifications. */
export function NudgePreview({ characterId }: { characterId: CharacterId }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accessible style={styles.notification}>
      <CharacterPortrait mood="nagging" characterId={characterId} size={44} />
      <View style={styles.texts}>
        <View style={styles.header}>
          <AppText variant="label">{getNotificationTitle(characterId)}</AppText>
          <AppText variant="caption" color="mutedText">
            {t('onboarding.permission.previewTime')}
          </AppText>
        </View>
        <AppText variant="detail">{CHARACTER_SCRIPTS[characterId].sample}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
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
