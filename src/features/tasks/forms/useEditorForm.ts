import { useFormik } from 'formik';
import { useCallback, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type * as z from 'zod/mini';

import { validateWithSchema } from '@/shared/forms/validateWithSchema';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { goBack } from '@/shared/navigation/goBack';

interface EditorFormOptions<Values, Output> {
  initialValues: NoInfer<Values>;
  schema: z.ZodMiniType<Output, Values>;
  getMessage: (field: keyof Values, issue: z.core.$ZodIssue) => string;
  /** Must be idempotent. Returns false if the save is refused, which keeps the draft on screen. */
  onSave: (output: Output) => boolean | Promise<boolean>;
}

/** Associates an input with the path of its value, such as `subtasks.2.title`. */
export type RegisterInput = (path: string, input: TextInput | null) => void;

/** The form of an editor screen. It asks before edits are discarded, and closes only once. */
export function useEditorForm<Values extends object, Output>(
  options: EditorFormOptions<Values, Output>,
) {
  const { initialValues, schema, getMessage, onSave } = options;
  const playHaptic = useHaptics();
  const inputsRef = useRef(new Map<string, TextInput>());
  const isClosedRef = useRef(false);
  const form = useFormik<Values>({
    initialValues,
    validate: (values) => validateWithSchema(schema, values, getMessage),
    onSubmit: async (values) => onSave(schema.parse(values)),
  });
  const disableDiscardGuard = useDiscardGuard(form.dirty);

  const registerInput = useCallback<RegisterInput>((path, input) => {
    if (input) inputsRef.current.set(path, input);
    else inputsRef.current.delete(path);
  }, []);

  function getFocusedInput(): TextInput | undefined {
    return [...inputsRef.current.values()].find((input) => input.isFocused());
  }

  /** Leaves the screen by calling `navigate`, without the discard question. */
  function closeEditor(navigate = goBack): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    Keyboard.dismiss();
    disableDiscardGuard();
    navigate();
  }

  /** Saves and closes, or focuses the first invalid field. */
  async function submitEditor(): Promise<void> {
    if (isClosedRef.current) return;
    const firstIssue = schema.safeParse(form.values).error?.issues[0];
    const isSaved: boolean | undefined = await form.submitForm();
    if (isSaved) {
      playHaptic('confirmation');
      closeEditor();
    } else if (firstIssue) {
      playHaptic('error');
      inputsRef.current.get(firstIssue.path.join('.'))?.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  /** Returns the props of a text field. Its error shows from the first attempt to save. */
  function getInputProps(field: keyof Values & string) {
    const { value, error } = form.getFieldMeta(field);
    return {
      value: String(value),
      error: form.submitCount > 0 ? error : undefined,
      onChangeText: (text: string) => void form.setFieldValue(field, text),
      ref: (input: TextInput | null) => registerInput(field, input),
    };
  }

  const frameProps = { onSave: submitEditor, getFocusedInput };
  return { form, frameProps, getInputProps, registerInput, closeEditor };
}
