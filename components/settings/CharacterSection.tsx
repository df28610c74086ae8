import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterCard } from '@/components/character/CharacterCard';
import { CharacterPicker } from '@/components/character/CharacterPicker';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CaretRightIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { Sheet, type SheetControls } from '@/components/ui/Sheet';
import type { CharacterId } from '@/domain/characters/characters';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { ICON_SIZE } from '@/theme/layout';

export function CharacterSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const characterId = useStoreState((state) => state.settings.characterId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sheetRef = useRef<SheetControls>(null);

  function selectCharacter(selectedId: CharacterId): void {
    updateSettings({ characterId: selectedId });
    sheetRef.current?.close();
  }

  return (
    <Section title={t('settings.characterHeading')}>
      <CharacterCard
        characterId={characterId}
        label={t('settings.changeCharacter', { name: t(`characters.${characterId}`) })}
        hint={t('settings.changeCharacterHint')}
        onPress={() => setIsPickerOpen(true)}
        accessory={<Icon glyph={CaretRightIcon} color="mutedText" size={ICON_SIZE.sm} />}
      />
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
