import {
  type FieldValues,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';

import { Banner, Button } from '../../components';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  label: string;
  onPress: () => void;
}

/** The button of a form, below the error that belongs to none of its fields. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  label,
  onPress,
}: Props<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {!!errors.root?.message && (
        <Banner tone="error" title={errors.root.message} />
      )}
      <Button label={label} onPress={onPress} isBusy={isSubmitting} />
    </>
  );
}
