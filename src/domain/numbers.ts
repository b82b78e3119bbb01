export interface NumberRange {
  min: number;
  max: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Parses a whole number in Latin, Arabic-Indic or Persian digits. Returns NaN for other text. */
export function parseWholeNumber(text: string): number {
  // Both digit blocks start at a multiple of 16, so the low four bits are the digit's value.
  const latinText = text.trim().replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(latinText) ? Number(latinText) : NaN;
}
