import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
  type FieldPath,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The field that Return moves to. */
  nextName?: FieldPath<Values>;
}

/** A TextField bound to one string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...fieldProps
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
