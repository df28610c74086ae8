import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioMark } from '@/components/ui/RadioMark';
import { CHARACTER_IDS, type CharacterId } from '@/domain/characters/characters';
import { useServices } from '@/hooks/useAppStore';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { SPACING } from '@/theme/layout';

import { CharacterCard } from './CharacterCard';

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
        <CharacterCard
          key={characterId}
          characterId={characterId}
          role="radio"
          label={`${t(`characters.${characterId}`)}: ${CHARACTER_SCRIPTS[characterId].sample}`}
          isChecked={characterId === value}
          onPress={() => selectCharacter(characterId)}
          accessory={<RadioMark isChecked={characterId === value} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
