// NativeWind's rem is 14 on a phone and 16 in a browser, so every scale is defined in px.
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24];

// The values are set by ThemeScope, from the palette field of the same name.
const COLOR_NAMES = [
  'background',
  'card',
  'outline',
  'track',
  'raised',
  'primary',
  'secondary',
  'accent',
  'fill',
  'tint',
  'low',
  'medium',
  'high',
  'streak',
  'success',
  'danger',
];

module.exports = {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}', './dev/{fakes,panel}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      chip: '8px',
      control: '12px',
      card: '16px',
      hero: '22px',
      sheet: '28px',
      full: '999px',
    },
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--color-${name})`])),
    },
    extend: { maxWidth: { content: '600px', dialog: '360px' } },
  },
};
