import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  Header,
  Screen,
  ScrollBody,
  SectionHeading,
  useAndroidBack,
  useConfirm,
} from '../../../components';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { formatVial } from '../../../domain/dosing/formatDose';
import type { Concentration } from '../../../domain/dosing/formulary';
import type { RuleFields } from '../ruleText';
import { FormulaFields } from './FormulaFields';
import { MAX_LABEL_LENGTH } from './numberFields';
import { ProtocolField } from './ProtocolField';
import { ruleSchema, toRuleFields, toRuleValues } from './ruleForm';
import { RuleSwitch } from './RuleSwitch';

const MAX_INSTRUCTIONS_LENGTH = 2000;
const resolver = yupResolver(ruleSchema);

interface Props {
  vial: Concentration & { name: string };
  /** Undefined for a new rule. */
  rule: RuleFields | undefined;
  onSave: (rule: RuleFields) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function RuleEditor({ vial, rule, onSave, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    resolver,
    defaultValues: toRuleValues(rule, vial.unit),
  });
  const { isDirty } = form.formState;
  const labelInput = { form, maxLength: MAX_LABEL_LENGTH };

  async function closeEditor() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  async function removeRule() {
    const dialog = t('formulary.rule.removeDialog', { returnObjects: true });
    if (await confirm({ ...dialog, isDestructive: true })) {
      onRemove();
    }
  }

  useAndroidBack(() => void closeEditor());
  const submitRule = form.handleSubmit((values) =>
    onSave(toRuleFields(values)),
  );
  return (
    <Screen
      header={
        <Header
          title={t(
            rule ? 'formulary.rule.editTitle' : 'formulary.rule.newTitle',
          )}
          subtitle={formatVial(vial)}
          onBack={() => void closeEditor()}
        />
      }
      footer={
        <Button label={t('common.done')} onPress={() => void submitRule()} />
      }>
      <ScrollBody>
        <FormTextField
          {...labelInput}
          name="indication"
          nextName="route"
          label={t('formulary.rule.indication')}
        />
        <FormTextField
          {...labelInput}
          name="route"
          nextName="population"
          label={t('formulary.rule.route')}
          hint={t('formulary.rule.routeExample')}
          autoCorrect={false}
        />
        <FormTextField
          {...labelInput}
          name="population"
          nextName="dose"
          label={t('formulary.rule.population')}
          hint={t('formulary.rule.populationExample')}
        />
        <FormulaFields form={form} vial={vial} />
        <SectionHeading title={t('formulary.rule.notesHeading')} />
        <FormTextField
          form={form}
          name="instructions"
          label={t('formulary.rule.instructions')}
          hint={t('formulary.rule.instructionsExample')}
          maxLength={MAX_INSTRUCTIONS_LENGTH}
          multiline
          minHeight={96}
        />
        <RuleSwitch
          form={form}
          name="requiresMedicalControl"
          label={t('dosing.flags.medicalControl')}
        />
        <Controller
          control={form.control}
          name="protocolId"
          render={({ field }) => (
            <ProtocolField value={field.value} onChange={field.onChange} />
          )}
        />
        {rule && (
          <Button
            variant="destructive"
            label={t('formulary.rule.remove')}
            onPress={() => void removeRule()}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
