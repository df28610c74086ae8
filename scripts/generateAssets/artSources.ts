import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import type { RankId } from '@/domain/progress/rank';
import type { ColorScheme } from '@/theme/colors';

const ART_DIRECTORY = path.resolve(__dirname, '../../art');

/** Reads a source file with its root turned into a group, so that it can be placed in another SVG. */
function readAsGroup(relativePath: string): string {
  const source = readFileSync(path.join(ART_DIRECTORY, relativePath), 'utf8');
  return source.replace('<svg', '<g').replace('</svg>', '</g>');
}

export function readArt(characterId: CharacterId, name: Mood | 'props' | `room-${ColorScheme}`): string {
  return readAsGroup(`${characterId}/${name}.svg`);
}

export function readBadgeGlyph(rankId: RankId): string {
  return readAsGroup(`badges/${rankId}.svg`);
}
