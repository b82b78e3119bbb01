import {
  resolveAccentColors,
  type AccentColors,
  type AccentSettings,
  type ColorMode,
} from './accentThemes';

const LIGHT_COLORS = {
  background: '#F4F4F5',
  card: '#FFFFFF',
  /** The 1 px border of a card. */
  outline: '#FFFFFF',
  track: '#E4E4E7',
  /** A surface on top of `track`, such as the thumb of a segmented control. */
  raised: '#FFFFFF',
  primary: '#18181B',
  secondary: '#52525B',
  white: '#FFFFFF',
  /** Text on `success` and `danger`. */
  inverse: '#FFFFFF',
  low: '#047857',
  medium: '#B45309',
  high: '#B91C1C',
  streak: '#C2410C',
  success: '#047857',
  danger: '#B91C1C',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#09090B',
  card: '#1C1C22',
  outline: '#2C2C31',
  track: '#2C2C34',
  raised: '#45454F',
  primary: '#F4F4F5',
  secondary: '#A1A1AA',
  white: '#FFFFFF',
  inverse: '#09090B',
  low: '#34D399',
  medium: '#FBBF24',
  high: '#F87171',
  streak: '#FB923C',
  success: '#34D399',
  danger: '#F87171',
};

export const NIGHT_GRADIENT = ['#0C1024', '#080B16', '#05070F'] as const;

const NIGHT_COLORS: typeof LIGHT_COLORS = {
  ...DARK_COLORS,
  background: NIGHT_GRADIENT[0],
  card: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.07)',
  track: 'rgba(255, 255, 255, 0.11)',
};

const SURFACE_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS, night: NIGHT_COLORS };

/** `night` is the always-dark surface of Focus and Upgrade, with translucent cards. */
export type Surface = ColorMode | 'night';
export type Palette = typeof LIGHT_COLORS & AccentColors;
export type ColorName = keyof Palette;

export function createPalette(settings: AccentSettings, surface: Surface): Palette {
  const accentColors = resolveAccentColors(settings, surface === 'light' ? 'light' : 'dark');
  return { ...SURFACE_COLORS[surface], ...accentColors };
}

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
