import type { Settings } from '@/domain/schemas/settings';

export type ColorMode = 'light' | 'dark';

export interface AccentColors {
  /** Text, icons and bars on the neutrals and on `tint`. */
  accent: string;
  /** The background of white text. */
  fill: string;
  tint: string;
  /** The gradient behind white text. */
  gradientStart: string;
  gradientEnd: string;
}

export type AccentSettings = Pick<Settings, 'theme' | 'customAccent' | 'isPro'>;

const GRADIENT = { gradientStart: '#2A5BCB', gradientEnd: '#16306E' };

const COBALT: Record<ColorMode, AccentColors> = {
  light: { accent: '#2A5BCB', fill: '#2A5BCB', tint: '#DFE8FF', ...GRADIENT },
  dark: { accent: '#86AEFF', fill: '#3566D6', tint: '#16264F', ...GRADIENT },
};

export function resolveAccentColors(_settings: AccentSettings, mode: ColorMode): AccentColors {
  return COBALT[mode];
}
