import {
  type FieldValues,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';

/** Every value of a form whose fields all have defaults. It re-renders on each change. */
export function useFormValues<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
): Values {
  return useWatch({
    control: form.control,
    compute: (values: Values) => values,
  });
}
