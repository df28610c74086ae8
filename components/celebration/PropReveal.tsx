import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeechBox } from '@/components/character/SpeechBox';
import { CharacterScene } from '@/components/scene/CharacterScene';
import { Tag } from '@/components/ui/Tag';
import { useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { PaletteContext } from '@/hooks/usePalette';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { LIGHT_PALETTE } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';

/** The character presents the prop that `rankIndex` adds to its room. */
export function PropReveal({ rankIndex, height }: { rankIndex: number; height: number }): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useLayoutMetrics();
  const isFocused = useIsFocused();
  const characterId = useStoreState((state) => state.settings.characterId);
  return (
    <View>
      {/* The dark rooms would not stand out from the Celebration's deep teal. */}
      <PaletteContext value={LIGHT_PALETTE}>
        <View style={styles.frame}>
          <CharacterScene
            characterId={characterId}
            mood="proud"
            rankIndex={rankIndex}
            width={contentWidth}
            height={height}
            motion={isFocused ? 'full' : 'none'}
            isNewestPropRevealed
            propMarker={
              <Tag
                text={t('celebration.newProp')}
                color="onAccent"
                backgroundColor={LIGHT_PALETTE.gold}
                hasFixedSize
              />
            }
          />
        </View>
      </PaletteContext>
      <SpeechBox
        characterId={characterId}
        line={CHARACTER_SCRIPTS[characterId].newRanks[rankIndex - 1] ?? ''}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg, overflow: 'hidden' },
});
