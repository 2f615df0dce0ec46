import { type FieldPathByValue, useController } from 'react-hook-form';

import { SwitchRow } from '../../../components';
import type { RuleForm, RuleValues } from './ruleForm';

interface Props {
  form: RuleForm;
  name: FieldPathByValue<RuleValues, boolean>;
  label: string;
  description?: string;
}

export function RuleSwitch({ form, name, ...rowProps }: Props) {
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}
