import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { playResultHaptic } from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { getErrorCode } from '../../services/api/errors';

/** For each API error code, the field that shows it and the message. */
type FieldErrors<Values extends FieldValues> = Record<
  string,
  [FieldPath<Values>, string]
>;

/** Shows a failure of `submit` under its field, or else above the SubmitButton. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
  fieldErrors: FieldErrors<Values> = {},
): () => void {
  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await submit(values);
    } catch (error) {
      const [name, message] = fieldErrors[getErrorCode(error) ?? ''] ?? [
        'root' as const,
        getErrorMessage(error),
      ];
      form.setError(name, { message });
      playResultHaptic('error');
    }
  });
  return () => void handleSubmit();
}
