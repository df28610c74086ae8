import type { CharacterId } from '@/domain/characters/characters';
import type { Goal } from '@/domain/goals/goals';
import type { GridLevel } from '@/domain/progress/grid';
import type { RankId } from '@/domain/progress/rank';

export type Gradient = readonly [string, string];

export type ColorScheme = 'light' | 'dark';

export interface Palette {
  scheme: ColorScheme;
  background: string;
  card: string;
  mutedSurface: string;
  border: string;
  /** The outline of a control that has no other edge. At least 3:1 against `card`. */
  controlBorder: string;
  text: string;
  secondaryText: string;
  mutedText: string;
  primary: string;
  primarySurface: string;
  onPrimary: string;
  /** For text on a character's wall, where `primary` can be under 4.5:1. */
  strongPrimary: string;
  accent: string;
  /** Never behind white text. */
  gold: string;
  onAccent: string;
  warning: string;
  warningSurface: string;
  error: string;
  errorSurface: string;
  scrim: string;
  gridLevels: Record<GridLevel, string>;
  /** The wall of each character's room. */
  characterSurfaces: Record<CharacterId, string>;
  /** The name tag and the countdown ring. At least 4.5:1 against the character's wall. */
  characterAccents: Record<CharacterId, string>;
  onCharacterAccent: string;
  /** By a goal's `colorIndex`. At least 3:1 against each surface, and never the color of text. */
  goalColors: readonly string[];
}

/** The name of a palette entry that is a single color. */
export type ColorName = {
  [Name in keyof Palette]: string extends Palette[Name] ? Name : never;
}[keyof Palette];

const ACCENT_COLORS = {
  accent: '#E8894A',
  gold: '#F2B23D',
  onAccent: '#4A2506',
} as const;

export const LIGHT_PALETTE: Palette = {
  ...ACCENT_COLORS,
  scheme: 'light',
  background: '#F6F7F8',
  card: '#FFFFFF',
  mutedSurface: '#ECEEF0',
  border: '#E0E3E6',
  controlBorder: '#858D94',
  text: '#16191C',
  secondaryText: '#4C5359',
  mutedText: '#636B72',
  primary: '#0E747E',
  primarySurface: '#E3F3F4',
  onPrimary: '#FFFFFF',
  strongPrimary: '#0B6470',
  warning: '#8A4B08',
  warningSurface: '#FBEFD6',
  error: '#B3263E',
  errorSurface: '#FBE2E7',
  scrim: '#0E111380',
  gridLevels: { 0: '#E6E9EB', 1: '#A5DEE1', 2: '#54BDC4', 3: '#16909B', 4: '#0A5560' },
  characterSurfaces: {
    default: '#D5F0F1',
    tsundere: '#FDE1EA',
    sergeant: '#E6EFD2',
    boss: '#DFE9F7',
    sister: '#EDE3FB',
    ceo: '#FDEFD0',
  },
  characterAccents: {
    default: '#0E747E',
    tsundere: '#B82A60',
    sergeant: '#52661F',
    boss: '#35549A',
    sister: '#6B3FBB',
    ceo: '#8A5200',
  },
  onCharacterAccent: '#FFFFFF',
  goalColors: ['#16909B', '#D4651C', '#8B5FE0', '#DE4678', '#2F7FD6', '#43923F', '#A87C00', '#B247B8'],
};

export const DARK_PALETTE: Palette = {
  ...ACCENT_COLORS,
  scheme: 'dark',
  background: '#0E1113',
  card: '#171C1F',
  mutedSurface: '#22282D',
  border: '#2A3034',
  controlBorder: '#6B747B',
  text: '#F1F3F4',
  secondaryText: '#C3C8CC',
  mutedText: '#98A0A6',
  primary: '#4CC7D1',
  primarySurface: '#0E2D32',
  onPrimary: '#06262A',
  strongPrimary: '#34B4BF',
  warning: '#F2B23D',
  warningSurface: '#382B12',
  error: '#F58A9B',
  errorSurface: '#3A1822',
  scrim: '#000000B3',
  gridLevels: { 0: '#242B30', 1: '#124B52', 2: '#157C86', 3: '#2FB0BB', 4: '#8BE8EE' },
  characterSurfaces: {
    default: '#12383D',
    tsundere: '#3A1A28',
    sergeant: '#252F17',
    boss: '#18243A',
    sister: '#2C2044',
    ceo: '#33260F',
  },
  characterAccents: {
    default: '#4CC7D1',
    tsundere: '#FF9DBF',
    sergeant: '#BCD67F',
    boss: '#9DBDF2',
    sister: '#C4A6F7',
    ceo: '#F8C65C',
  },
  onCharacterAccent: '#0E1113',
  goalColors: ['#2FB0BB', '#E8894A', '#A988F0', '#F277A0', '#62A6F0', '#72C06A', '#E3BE45', '#D883DD'],
};

/** `goal` is null for a deleted goal, and `other` for the goals that a chart does not name. */
export function getGoalColor(palette: Palette, goal: Goal | null | 'other'): string {
  if (goal === 'other') return palette.controlBorder;
  return (goal && palette.goalColors[goal.colorIndex]) ?? palette.secondaryText;
}

/** Each rank's badge and progress bar, from light to dark. The same in both themes. */
export const RANK_GRADIENTS: Record<RankId, Gradient> = {
  terminalProcrastinator: ['#C9CFD4', '#98A2AB'],
  threeDayQuitter: ['#F0B37E', '#C9783C'],
  justStarter: ['#8EDDA8', '#3BAA72'],
  enteringOrbit: ['#8FD3F7', '#3D96DB'],
  actionMuscle: ['#FFA3BF', '#E8557F'],
  routineMonster: ['#C9ABFA', '#8B5FE0'],
  actionItself: ['#FFE07A', '#F0962E'],
};

export const RANK_GLYPH_COLOR = '#1D2330';

/** The deep teal of the app icon and the Celebration. The same in both themes. */
export const BRAND_COLORS = {
  teal: '#0B6470',
  deepTeal: '#06363C',
  highlight: '#FFD98A',
  confetti: ['#F2B23D', '#F25C8F', '#8BE8EE', '#FFFFFF'],
} as const;

/** For content on `BRAND_COLORS`. */
export const BRAND_PALETTE: Palette = {
  ...DARK_PALETTE,
  secondaryText: '#DCECEE',
  mutedText: '#C3C8CC',
  warning: BRAND_COLORS.highlight,
};
