import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CharacterId } from '@/domain/characters/characters';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/layout';

import { CharacterFigure } from './CharacterFigure';

/** The character on a square of its own color. */
export function CharacterTile({
  characterId,
  size,
}: {
  characterId: CharacterId;
  size: number;
}): ReactElement {
  const backgroundColor = usePalette().characterSurfaces[characterId];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <CharacterFigure characterId={characterId} mood="nagging" size={size * 0.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
});
