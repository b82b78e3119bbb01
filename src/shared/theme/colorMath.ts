/** Red, green and blue, each from 0 to 1. */
type Rgb = [red: number, green: number, blue: number];

/** Halves the lightness range until it is narrower than one 8-bit step. */
const BISECTION_STEP_COUNT = 12;

function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (index: number) => parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function formatHexColor(rgb: Rgb): string {
  const hexChannels = rgb.map((channel) =>
    Math.round(channel * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}

function linearizeChannel(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance of `hexColor`, from 0 for black to 1 for white. */
export function getLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the largest chroma that a colour of the HSL `lightness` can have. */
function getChromaCapacity(lightness: number): number {
  return 1 - Math.abs(2 * lightness - 1);
}

/** Returns `rgb` at another HSL `lightness`. It keeps its saturation up to `maxChroma`. */
function applyLightness(rgb: Rgb, lightness: number, maxChroma: number): Rgb {
  const sourceChroma = Math.max(...rgb) - Math.min(...rgb);
  if (sourceChroma === 0) return [lightness, lightness, lightness];
  const sourceLightness = (Math.max(...rgb) + Math.min(...rgb)) / 2;
  const saturation = sourceChroma / getChromaCapacity(sourceLightness);
  const chroma = Math.min(saturation * getChromaCapacity(lightness), maxChroma);
  const mapChannel = (channel: number) =>
    lightness + ((channel - sourceLightness) / sourceChroma) * chroma;
  return [mapChannel(rgb[0]), mapChannel(rgb[1]), mapChannel(rgb[2])];
}

/**
 * Returns the colour with the hue of `hexColor` and the relative `luminance`. `maxChroma`, from 0
 * to 1, limits the difference between its channels, which keeps light shades from being neon.
 */
export function deriveShade(hexColor: string, luminance: number, maxChroma = 1): string {
  const rgb = parseHexColor(hexColor);
  const getShade = (lightness: number) => formatHexColor(applyLightness(rgb, lightness, maxChroma));
  let minLightness = 0;
  let maxLightness = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const lightness = (minLightness + maxLightness) / 2;
    if (getLuminance(getShade(lightness)) < luminance) minLightness = lightness;
    else maxLightness = lightness;
  }
  return getShade(maxLightness);
}
