import type { CharacterId } from '@/domain/characters/characters';
import type { LineValues } from '@/domain/characters/lines';
import type { SituationFacts } from '@/domain/nudges/situations';

import type { Formatters } from './formatters';
import { i18n } from './i18n';

/** The Default character speaks as the app. */
export function getNotificationTitle(characterId: CharacterId): string {
  return characterId === 'default' ? i18n.t('app.name') : i18n.t(`characters.${characterId}`);
}

export function formatSituationFacts(
  { streak, daysAway, rankId, dueAt }: SituationFacts,
  { formatNumber, formatTime }: Formatters,
  timeZone: string,
): LineValues {
  return {
    streak: streak === undefined ? null : formatNumber(streak),
    days: daysAway === undefined ? null : formatNumber(daysAway),
    rank: rankId === undefined ? null : i18n.t(`ranks.${rankId}`),
    time: dueAt === undefined ? null : formatTime(new Date(dueAt), timeZone),
  };
}
