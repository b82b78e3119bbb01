import { setIn, type FormikErrors } from 'formik';
import type * as z from 'zod/mini';

/**
 * Adapts a zod schema to formik's `validate`. `getMessage` receives the top-level field name and
 * the issue, and returns the translated text to show beside the field.
 */
export function validateWithSchema<Values extends object>(
  schema: z.ZodMiniType,
  values: Values,
  getMessage: (field: keyof Values, issue: z.core.$ZodIssue) => string,
): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduce<FormikErrors<Values>>(
    (errors, issue) =>
      setIn(errors, issue.path.join('.'), getMessage(issue.path[0] as keyof Values, issue)),
    {},
  );
}
