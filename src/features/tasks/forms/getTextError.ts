import type * as z from 'zod/mini';

import type { Localizer } from '@/shared/i18n/localizer';

/** Returns the length message for text that is too long, and otherwise `blankMessage`. */
export function getTextError(
  issue: z.core.$ZodIssue,
  blankMessage: string,
  t: Localizer['t'],
): string {
  return issue.code === 'too_big'
    ? t('tasks.tooLongError', { max: Number(issue.maximum) })
    : blankMessage;
}
