import { canUseTheme } from '@/domain/freeLimits';
import { clamp } from '@/domain/numbers';
import type { Settings } from '@/domain/schemas/settings';

import { deriveShade, getLuminance } from './colorMath';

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

type AccentTheme = Record<ColorMode, AccentColors>;

export type AccentSettings = Pick<Settings, 'theme' | 'customAccent' | 'isPro'>;

export const PRESET_THEME_IDS = ['cobalt', 'lagoon', 'ember', 'iris', 'berry', 'moss'] as const;
export type PresetThemeId = (typeof PRESET_THEME_IDS)[number];

const DEFAULT_THEME_ID = 'cobalt';

/**
 * Derives a theme from the hue of `baseColor`. Contrast depends on luminance alone, so shades of
 * fixed luminance keep 4.5:1 for every base colour.
 */
export function deriveTheme(baseColor: string): AccentTheme {
  const fill = deriveShade(baseColor, clamp(getLuminance(baseColor), 0.07, 0.125), 0.7);
  const gradient = { gradientStart: fill, gradientEnd: deriveShade(baseColor, 0.033, 0.4) };
  return {
    light: { accent: fill, fill, tint: deriveShade(baseColor, 0.81, 0.12), ...gradient },
    dark: {
      accent: deriveShade(baseColor, 0.43, 0.5),
      fill: deriveShade(baseColor, 0.15, 0.7),
      tint: deriveShade(baseColor, 0.022, 0.2),
      ...gradient,
    },
  };
}

const COBALT_GRADIENT = { gradientStart: '#2A5BCB', gradientEnd: '#16306E' };

export const PRESET_THEMES: Record<PresetThemeId, AccentTheme> = {
  cobalt: {
    light: { accent: '#2A5BCB', fill: '#2A5BCB', tint: '#DFE8FF', ...COBALT_GRADIENT },
    dark: { accent: '#86AEFF', fill: '#3566D6', tint: '#16264F', ...COBALT_GRADIENT },
  },
  lagoon: deriveTheme('#0F766E'),
  ember: deriveTheme('#B8432B'),
  iris: deriveTheme('#7C45C4'),
  berry: deriveTheme('#BE185D'),
  moss: deriveTheme('#46691A'),
};

function resolvePresetThemeId(settings: AccentSettings): PresetThemeId {
  const themeId = PRESET_THEME_IDS.find((id) => id === settings.theme);
  return themeId && canUseTheme(settings, themeId) ? themeId : DEFAULT_THEME_ID;
}

function resolveCustomAccent(settings: AccentSettings): string | null {
  const isActive = settings.theme === 'custom' && canUseTheme(settings, 'custom');
  return isActive ? settings.customAccent : null;
}

/** Returns the theme on screen. An unknown theme, or a Pro theme after a lapse, is the default. */
export function resolveThemeId(settings: AccentSettings): PresetThemeId | 'custom' {
  return resolveCustomAccent(settings) ? 'custom' : resolvePresetThemeId(settings);
}

export function resolveAccentColors(settings: AccentSettings, mode: ColorMode): AccentColors {
  const customAccent = resolveCustomAccent(settings);
  if (customAccent) return deriveTheme(customAccent)[mode];
  return PRESET_THEMES[resolvePresetThemeId(settings)][mode];
}
