import { toApiError } from '@kalitka/api-client';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** Shows the `fields` of a 422 response beside the form's inputs. Returns whether any matched. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
) {
  const fieldErrors = Object.entries(toApiError(error).fields ?? {}).filter(
    (entry): entry is [Path<Values>, string] => entry[0] in form.getValues(),
  );
  for (const [fieldName, errorType] of fieldErrors) {
    form.setError(fieldName, { type: 'server', message: errorType });
  }
  return fieldErrors.length > 0;
}
