import type { ReactNode } from 'react';
import {
  type FieldValues,
  FormProvider,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ScrollBody, Text } from '../../components';
import { SubmitButton } from './SubmitButton';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A pushed screen with a scrolling form, provided as context, and its button in the footer. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  subtitle,
  submitLabel,
  onSubmit,
  children,
}: Props<Values>) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  // The field with the error can be scrolled out of view.
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={
        <>
          {hasFieldErrors && (
            <Text variant="label" tone="error" isCentered>
              {t('shifts.input.checkFields')}
            </Text>
          )}
          <SubmitButton
            form={form}
            label={submitLabel ?? t('common.save')}
            onPress={onSubmit}
          />
        </>
      }>
      <FormProvider {...form}>
        <ScrollBody>{children}</ScrollBody>
      </FormProvider>
    </Screen>
  );
}
