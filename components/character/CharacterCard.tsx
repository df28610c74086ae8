import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { PressTarget, type PressTargetProps } from '@/components/ui/PressTarget';
import type { CharacterId } from '@/domain/characters/characters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { SPACING } from '@/theme/layout';

import { CharacterTile } from './CharacterTile';

interface CharacterCardProps extends Pick<
  PressTargetProps,
  'label' | 'hint' | 'role' | 'isChecked' | 'onPress'
> {
  characterId: CharacterId;
  accessory: ReactNode;
}

/** A character with its name and its sample line. */
export function CharacterCard({ characterId, accessory, ...props }: CharacterCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  const cardStyle = useCardStyle(props.isChecked);
  return (
    <PressTarget {...props} style={[cardStyle, styles.card]}>
      <CharacterTile characterId={characterId} size={isLargeText ? 48 : 68} />
      <View style={styles.texts}>
        <AppText variant="subheading">{t(`characters.${characterId}`)}</AppText>
        <AppText variant="detail" color="secondaryText">
          {CHARACTER_SCRIPTS[characterId].sample}
        </AppText>
      </View>
      {accessory}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  texts: { flex: 1 },
});
