import type { CharacterId, Mood } from '@/domain/characters/characters';

/** The round portraits that widgets, the lock-screen timer and notifications show. */
export const PORTRAIT_IMAGES: Record<CharacterId, Record<Mood, number>> = {
  default: {
    nagging: require('@/assets/characters/default-nagging.png'),
    alarmed: require('@/assets/characters/default-alarmed.png'),
    watching: require('@/assets/characters/default-watching.png'),
    proud: require('@/assets/characters/default-proud.png'),
    disappointed: require('@/assets/characters/default-disappointed.png'),
  },
  tsundere: {
    nagging: require('@/assets/characters/tsundere-nagging.png'),
    alarmed: require('@/assets/characters/tsundere-alarmed.png'),
    watching: require('@/assets/characters/tsundere-watching.png'),
    proud: require('@/assets/characters/tsundere-proud.png'),
    disappointed: require('@/assets/characters/tsundere-disappointed.png'),
  },
  sergeant: {
    nagging: require('@/assets/characters/sergeant-nagging.png'),
    alarmed: require('@/assets/characters/sergeant-alarmed.png'),
    watching: require('@/assets/characters/sergeant-watching.png'),
    proud: require('@/assets/characters/sergeant-proud.png'),
    disappointed: require('@/assets/characters/sergeant-disappointed.png'),
  },
  boss: {
    nagging: require('@/assets/characters/boss-nagging.png'),
    alarmed: require('@/assets/characters/boss-alarmed.png'),
    watching: require('@/assets/characters/boss-watching.png'),
    proud: require('@/assets/characters/boss-proud.png'),
    disappointed: require('@/assets/characters/boss-disappointed.png'),
  },
  sister: {
    nagging: require('@/assets/characters/sister-nagging.png'),
    alarmed: require('@/assets/characters/sister-alarmed.png'),
    watching: require('@/assets/characters/sister-watching.png'),
    proud: require('@/assets/characters/sister-proud.png'),
    disappointed: require('@/assets/characters/sister-disappointed.png'),
  },
  ceo: {
    nagging: require('@/assets/characters/ceo-nagging.png'),
    alarmed: require('@/assets/characters/ceo-alarmed.png'),
    watching: require('@/assets/characters/ceo-watching.png'),
    proud: require('@/assets/characters/ceo-proud.png'),
    disappointed: require('@/assets/characters/ceo-disappointed.png'),
  },
};
