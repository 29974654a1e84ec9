import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { failureOf } from '@/api/failure';

/**
 * Puts the server's refusals beside the fields that they name; `renamed` maps the API's names to the form's.
 * Returns false when there is none to show there, and the caller must then say what failed.
 */
export function showRefusedFields<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  renamed: Partial<Record<string, FieldPath<NoInfer<Values>>>> = {},
): boolean {
  const failure = failureOf(error);
  if (failure.kind !== 'refused') return false;
  const isField = (name: string): name is FieldPath<Values> => name in form.getValues();
  let isShown = false;
  for (const [apiName, code] of Object.entries(failure.fields ?? {})) {
    const name = renamed[apiName] ?? apiName;
    if (!isField(name)) continue;
    form.setError(name, { message: code }, { shouldFocus: !isShown });
    isShown = true;
  }
  return isShown;
}
