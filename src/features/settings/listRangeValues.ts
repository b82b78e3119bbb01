import type { NumberRange } from '@/domain/numbers';

/** Returns the values from `min` to `max` inclusive, `step` apart. */
export function listRangeValues({ min, max }: NumberRange, step = 1): number[] {
  const length = Math.floor((max - min) / step) + 1;
  return Array.from({ length }, (_, index) => min + index * step);
}
