import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterPicker } from '@/components/character/CharacterPicker';
import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CaretRightIcon } from '@/components/ui/icons';
import type { SheetControls } from '@/components/ui/overlays';
import { PressTarget } from '@/components/ui/PressTarget';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { CharacterId } from '@/domain/characters/characters';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { ICON_SIZE, SPACING } from '@/theme/layout';

export function CharacterSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const characterId = useStoreState((state) => state.settings.characterId);
  const cardStyle = useCardStyle();
  const name = t(`characters.${characterId}`);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sheetRef = useRef<SheetControls>(null);

  function selectCharacter(selectedId: CharacterId): void {
    updateSettings({ characterId: selectedId });
    sheetRef.current?.close();
  }

  return (
    <Section title={t('settings.characterHeading')}>
      <PressTarget
        label={t('settings.changeCharacter', { name })}
        hint={t('settings.changeCharacterHint')}
        onPress={() => setIsPickerOpen(true)}
        style={[cardStyle, styles.row]}
      >
        <CharacterPortrait characterId={characterId} mood="nagging" size={56} />
        <View style={styles.texts}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="detail" color="secondaryText">
            {CHARACTER_SCRIPTS[characterId].sample}
          </AppText>
        </View>
        <Icon glyph={CaretRightIcon} color="mutedText" size={ICON_SIZE.sm} />
      </PressTarget>
      {isPickerOpen && (
        <Sheet ref={sheetRef} label={t('characterPicker.title')} onClose={() => setIsPickerOpen(false)}>
          <AppText variant="heading" role="heading">
            {t('characterPicker.title')}
          </AppText>
          <CharacterPicker value={characterId} onChange={selectCharacter} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
});
