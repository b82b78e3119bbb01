import type { Preset } from '@/domain/schemas/session';
import type { Settings } from '@/domain/schemas/settings';
import { SECOND_MS } from '@/domain/time';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** iOS ignores `numberingSystem`, so Arabic numbers are formatted in English and then mapped. */
export function createNumberFormats({
  lang,
  arabicDigits,
}: Pick<Settings, 'lang' | 'arabicDigits'>) {
  const usesArabicIndic = lang === 'ar' && arabicDigits === 'arabicIndic';
  const numberFormat = new Intl.NumberFormat(lang === 'fr' ? 'fr' : 'en', {
    maximumFractionDigits: 1,
  });

  function localizeDigits(text: string): string {
    if (!usesArabicIndic) return text;
    return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
  }

  function formatNumber(value: number): string {
    const text = numberFormat.format(value);
    return usesArabicIndic ? localizeDigits(text).replace(/,/g, '٬').replace('.', '٫') : text;
  }

  /** Formats `remainingMs` as `mm:ss`. Seconds round up, so 00:00 shows only at the end. */
  function formatCountdown(remainingMs: number): string {
    const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
    const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
    return localizeDigits(parts.map((part) => String(part).padStart(2, '0')).join(':'));
  }

  function formatPreset({ focusMin, breakMin }: Preset): string {
    return localizeDigits(`${focusMin}/${breakMin}`);
  }

  return { localizeDigits, formatNumber, formatCountdown, formatPreset };
}
