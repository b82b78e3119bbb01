import type { TextStyle } from 'react-native';

export type FontWeight = 'thin' | 'regular' | 'medium' | 'semibold' | 'bold';
export type Script = 'latin' | 'arabic';

interface TextPreset {
  fontSize: number;
  weight: FontWeight;
  letterSpacing: number;
}

const TEXT_PRESETS = {
  display: { fontSize: 34, weight: 'bold', letterSpacing: -0.8 },
  title: { fontSize: 28, weight: 'bold', letterSpacing: -0.6 },
  heading: { fontSize: 22, weight: 'bold', letterSpacing: -0.4 },
  subheading: { fontSize: 20, weight: 'bold', letterSpacing: -0.3 },
  headline: { fontSize: 17, weight: 'semibold', letterSpacing: -0.1 },
  label: { fontSize: 15, weight: 'semibold', letterSpacing: 0 },
  body: { fontSize: 15, weight: 'regular', letterSpacing: 0 },
  footnote: { fontSize: 13, weight: 'regular', letterSpacing: 0 },
  caption: { fontSize: 12, weight: 'regular', letterSpacing: 0.1 },
  overline: { fontSize: 12, weight: 'bold', letterSpacing: 0.5 },
  tiny: { fontSize: 11, weight: 'medium', letterSpacing: 0.1 },
} satisfies Record<string, TextPreset>;

export type TextVariant = keyof typeof TEXT_PRESETS;

const LINE_HEIGHT_RATIOS: Record<Script, number> = { latin: 1.34, arabic: 1.55 };

/** On a phone, each weight of a custom font is a family of its own. */
function getFontFamily(script: Script, weight: FontWeight): string {
  return `${script}-${weight}`;
}

export function getTextStyle(variant: TextVariant, script: Script, weight?: FontWeight): TextStyle {
  const preset: TextPreset = TEXT_PRESETS[variant];
  return {
    fontFamily: getFontFamily(script, weight ?? preset.weight),
    fontSize: preset.fontSize,
    lineHeight: Math.round(preset.fontSize * LINE_HEIGHT_RATIOS[script]),
    letterSpacing: script === 'arabic' ? 0 : preset.letterSpacing,
    textTransform: variant === 'overline' ? 'uppercase' : 'none',
  };
}
