import type { CharacterId } from '@/domain/characters/characters';
import type { CharacterScript } from '@/domain/characters/script';

import { BOSS_APP_LINES } from './boss/appLines';
import { BOSS_NOTIFICATION_LINES } from './boss/notificationLines';
import { CEO_APP_LINES } from './ceo/appLines';
import { CEO_NOTIFICATION_LINES } from './ceo/notificationLines';
import { DEFAULT_APP_LINES } from './default/appLines';
import { DEFAULT_NOTIFICATION_LINES } from './default/notificationLines';
import { SERGEANT_APP_LINES } from './sergeant/appLines';
import { SERGEANT_NOTIFICATION_LINES } from './sergeant/notificationLines';
import { SISTER_APP_LINES } from './sister/appLines';
import { SISTER_NOTIFICATION_LINES } from './sister/notificationLines';
import { TSUNDERE_APP_LINES } from './tsundere/appLines';
import { TSUNDERE_NOTIFICATION_LINES } from './tsundere/notificationLines';

export const CHARACTER_SCRIPTS: Record<CharacterId, CharacterScript> = {
  default: { ...DEFAULT_NOTIFICATION_LINES, ...DEFAULT_APP_LINES },
  tsundere: { ...TSUNDERE_NOTIFICATION_LINES, ...TSUNDERE_APP_LINES },
  sergeant: { ...SERGEANT_NOTIFICATION_LINES, ...SERGEANT_APP_LINES },
  boss: { ...BOSS_NOTIFICATION_LINES, ...BOSS_APP_LINES },
  sister: { ...SISTER_NOTIFICATION_LINES, ...SISTER_APP_LINES },
  ceo: { ...CEO_NOTIFICATION_LINES, ...CEO_APP_LINES },
};
