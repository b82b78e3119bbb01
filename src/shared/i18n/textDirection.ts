import type { LanguageCode } from '@/domain/schemas/settings';

const ARABIC_CHARACTER = /[\u0600-\u06FF]/;
const LATIN_LETTER = /[A-Za-z\u00C0-\u024F]/;

export function isRtlLanguage(language: LanguageCode): boolean {
  return language === 'ar';
}

export function containsArabic(text: string): boolean {
  return ARABIC_CHARACTER.test(text);
}

/** Isolates `text` if it runs against `language`, so that it cannot reorder its neighbours. */
export function isolateOppositeText(text: string, language: LanguageCode): string {
  const isOpposite = isRtlLanguage(language) ? LATIN_LETTER.test(text) : containsArabic(text);
  return isOpposite ? `\u2068${text}\u2069` : text;
}
