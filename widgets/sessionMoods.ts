import type { Mood } from '@/domain/characters/characters';

/** The character's mood on the lock-screen timer of both platforms. */
export const SESSION_MOODS = {
  running: 'watching',
  paused: 'nagging',
  finished: 'proud',
  break: 'proud',
  breakOver: 'nagging',
} as const satisfies Record<string, Mood>;
