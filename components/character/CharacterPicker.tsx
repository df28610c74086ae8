import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { PressTarget } from '@/components/ui/PressTarget';
import { CHARACTER_IDS, type CharacterId } from '@/domain/characters/characters';
import { useServices } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { SPACING } from '@/theme/layout';

interface CharacterOptionProps {
  characterId: CharacterId;
  isChecked: boolean;
  onPress(): void;
}

function CharacterOption({ characterId, isChecked, onPress }: CharacterOptionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const cardStyle = useCardStyle(isChecked);
  const { isCompact, isLargeText } = useLayoutMetrics();
  const name = t(`characters.${characterId}`);
  const { sample } = CHARACTER_SCRIPTS[characterId];
  return (
    <PressTarget
      role="radio"
      label={`${name}: ${sample}`}
      isChecked={isChecked}
      onPress={onPress}
      layoutStyle={isLargeText ? styles.fullWidth : styles.halfWidth}
      style={[cardStyle, styles.option, isChecked && { backgroundColor: palette.primarySurface }]}
    >
      <View style={styles.header}>
        <CharacterPortrait characterId={characterId} mood="nagging" size={isCompact ? 36 : 48} />
        <AppText variant="smallHeading">{name}</AppText>
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.sample}>
        {sample}
      </AppText>
    </PressTarget>
  );
}

interface CharacterPickerProps {
  value: CharacterId;
  onChange(characterId: CharacterId): void;
}

export function CharacterPicker({ value, onChange }: CharacterPickerProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();

  function selectCharacter(characterId: CharacterId): void {
    feedback.playHaptic('selection');
    onChange(characterId);
  }

  return (
    <View role="radiogroup" aria-label={t('characterPicker.title')} style={styles.list}>
      {CHARACTER_IDS.map((characterId) => (
        <CharacterOption
          key={characterId}
          characterId={characterId}
          isChecked={characterId === value}
          onPress={() => selectCharacter(characterId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  option: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sample: { paddingHorizontal: 2 },
});
