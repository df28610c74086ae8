import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CharacterId, Mood } from '@/domain/characters/characters';

const ART_DIRECTORY = path.resolve(__dirname, '../../art');

type ArtName = Mood | 'props' | 'room-light' | 'room-dark';

/** Reads a source file with its root turned into a group, so that it can be placed in another SVG. */
export function readArt(characterId: CharacterId, name: ArtName): string {
  const source = readFileSync(path.join(ART_DIRECTORY, characterId, `${name}.svg`), 'utf8');
  return source.replace('<svg', '<g').replace('</svg>', '</g>');
}
