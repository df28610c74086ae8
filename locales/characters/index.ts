import type { CharacterId, CharacterScript } from '@/domain/characters/characters';

import { bossScript } from './boss';
import { ceoScript } from './ceo';
import { defaultScript } from './default';
import { sergeantScript } from './sergeant';
import { sisterScript } from './sister';
import { tsundereScript } from './tsundere';

export const CHARACTER_SCRIPTS: Record<CharacterId, CharacterScript> = {
  default: defaultScript,
  tsundere: tsundereScript,
  sergeant: sergeantScript,
  boss: bossScript,
  sister: sisterScript,
  ceo: ceoScript,
};
