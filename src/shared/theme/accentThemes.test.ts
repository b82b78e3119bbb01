import fc from 'fast-check';

import {
  deriveTheme,
  PRESET_THEME_IDS,
  PRESET_THEMES,
  resolveAccentColors,
  resolveThemeId,
  type AccentSettings,
} from './accentThemes';
import { getLuminance } from './colorMath';
import { createPalette, NIGHT_GRADIENT, type Surface } from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES: Surface[] = ['light', 'dark', 'night'];
const WHITE = '#FFFFFF';

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendColors(overlay: string, opacity: number, background: string): string {
  const hexChannels = [1, 3, 5].map((index) => {
    const getChannel = (color: string) => parseInt(color.slice(index, index + 2), 16);
    const channel = getChannel(overlay) * opacity + getChannel(background) * (1 - opacity);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}

/** Returns the opaque backgrounds of `surface`. Night has a glow of `fill` and translucent cards. */
function getNeutralBackgrounds(settings: AccentSettings, surface: Surface) {
  const { background, card, track, fill } = createPalette(settings, surface);
  if (surface !== 'night') return { background, card, track };
  const glow = blendColors(fill, 0.2, background);
  return { background, bottom: NIGHT_GRADIENT[2], glow, card: blendColors(WHITE, 0.07, glow) };
}

function listTextPairs(settings: AccentSettings, surface: Surface): [string, string, string][] {
  const palette = createPalette(settings, surface);
  const { white, fill, tint, gradientStart, gradientEnd } = palette;
  const backgrounds = Object.entries({ ...getNeutralBackgrounds(settings, surface), tint });
  const gradientMiddle = blendColors(gradientStart, 0.5, gradientEnd);
  return [
    ...['accent', 'primary', 'secondary'].flatMap((textName) =>
      backgrounds.map(([name, color]) => [`${textName} on ${name}`, palette[textName], color]),
    ),
    ['white on fill', white, fill],
    ['white on gradientStart', white, gradientStart],
    ['white on gradientEnd', white, gradientEnd],
    ['white on the ring of the gradient', white, blendColors(WHITE, 0.1, gradientStart)],
    ['white on a button of the gradient', white, blendColors(WHITE, 0.15, gradientMiddle)],
    ['gradientEnd on white', gradientEnd, white],
  ];
}

function listLowContrastPairs(settings: AccentSettings): string[] {
  return SURFACES.flatMap((surface) =>
    listTextPairs(settings, surface)
      .filter(([, text, background]) => !(getContrastRatio(text, background) >= MIN_TEXT_CONTRAST))
      .map(([name]) => `${surface}: ${name}`),
  );
}

function buildSettings(fields: Partial<AccentSettings>): AccentSettings {
  return { theme: 'custom', customAccent: null, isPro: true, ...fields };
}

describe('contrast', () => {
  test.each([
    ['#000000', 21],
    ['#767676', 4.54],
  ])('of %s on white is the WCAG value %d', (color, expectedRatio) => {
    expect(getContrastRatio(color, WHITE)).toBeCloseTo(expectedRatio);
  });

  test.each(PRESET_THEME_IDS)('is at least 4.5 for all text in the theme %s', (theme) => {
    expect(listLowContrastPairs(buildSettings({ theme }))).toEqual([]);
  });

  test.each(['#000000', '#FFFFFF', '#808080', '#FFFF00', '#0000FF', '#00FF00', '#FFFFFE'])(
    'is at least 4.5 for all text with the extreme custom accent %s',
    (customAccent) => {
      expect(listLowContrastPairs(buildSettings({ customAccent }))).toEqual([]);
    },
  );

  test('is at least 4.5 for all text with any custom accent', () => {
    const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
      fc.property(fc.noBias(hexColors), (customAccent) => {
        expect(listLowContrastPairs(buildSettings({ customAccent }))).toEqual([]);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});

describe('theme resolution', () => {
  test('derives the colours of the custom theme from the custom accent', () => {
    const settings = buildSettings({ customAccent: '#F97316' });

    expect(resolveAccentColors(settings, 'dark')).toEqual(deriveTheme('#F97316').dark);
  });

  test('keeps a custom accent that is already dark enough', () => {
    expect(deriveTheme('#BE185D').light.accent).toBe('#BE185D');
  });

  test('gives a free user the second free theme', () => {
    expect(resolveThemeId(buildSettings({ theme: 'lagoon', isPro: false }))).toBe('lagoon');
  });

  test.each([
    ['a Pro theme after a lapse', { theme: 'iris', isPro: false }],
    ['a custom accent after a lapse', { customAccent: '#F97316', isPro: false }],
    ['the custom theme without a colour', { customAccent: null }],
    ['an unknown theme', { theme: 'constructor' }],
  ])('falls back to the default for %s', (_, fields) => {
    expect(resolveAccentColors(buildSettings(fields), 'light')).toBe(PRESET_THEMES.cobalt.light);
  });
});
