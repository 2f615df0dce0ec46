import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  Screen,
  ScrollBody,
  Sheet,
  Text,
} from '../../components';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import type { ScreenProps } from '../shared/screenProps';
import { SubmitButton } from '../shared/SubmitButton';
import { MedicationFields } from './editor/MedicationFields';
import { toConcentration } from './editor/medicationForm';
import { RuleEditor } from './editor/RuleEditor';
import { useMedicationEditor } from './editor/useMedicationEditor';
import { MedicationComparison } from './review/MedicationComparison';
import type { RuleFields } from './ruleText';

/** `detail` is a parameter and not a query, so that no refetch advances the revision being edited. */
export function MedicationEditorScreen({
  route,
}: ScreenProps<'MedicationEditor'>) {
  const { t } = useTranslation();
  const { detail } = route.params;
  const [ruleIndex, setRuleIndex] = useState<number | null>(null);
  const { form, submit, conflict } = useMedicationEditor(
    detail,
    ruleIndex !== null,
  );

  // The rule editor is a view of this screen, so a swipe back would close both.
  const navigation = useNavigation();
  useEffect(
    () => navigation.setOptions({ gestureEnabled: ruleIndex === null }),
    [navigation, ruleIndex],
  );

  function replaceRule(index: number, replacements: RuleFields[]) {
    const rules = [...form.getValues('rules')];
    rules.splice(index, 1, ...replacements);
    form.setValue('rules', rules, { shouldDirty: true });
    form.clearErrors(['rules', 'root']);
    setRuleIndex(null);
  }

  if (ruleIndex !== null) {
    const values = form.getValues();
    return (
      <RuleEditor
        vial={{ name: values.name, ...toConcentration(values) }}
        rule={values.rules[ruleIndex]}
        onSave={(rule) => replaceRule(ruleIndex, [rule])}
        onRemove={() => replaceRule(ruleIndex, [])}
        onClose={() => setRuleIndex(null)}
      />
    );
  }
  return (
    <Screen
      header={
        <Header
          title={t(
            detail ? 'formulary.editor.editTitle' : 'formulary.editor.newTitle',
          )}
          subtitle={t('formulary.editor.subtitle')}
        />
      }
      footer={
        <SubmitButton
          form={form}
          label={t('formulary.editor.save')}
          onPress={submit}
        />
      }>
      <ScrollBody>
        <AdminOfflineBanner />
        <MedicationFields form={form} onEditRule={setRuleIndex} />
      </ScrollBody>
      {detail && conflict && (
        <Sheet
          title={t('formulary.editor.conflictTitle')}
          onClose={conflict.dismiss}>
          <Text tone="secondary">{t('formulary.editor.conflictMessage')}</Text>
          <MedicationComparison
            medication={conflict.medication}
            baseline={detail.latest}
          />
          <Button
            variant="destructive"
            label={t('formulary.editor.overwrite')}
            onPress={conflict.overwrite}
          />
          <Button
            variant="secondary"
            label={t('common.discard.cancel')}
            onPress={conflict.dismiss}
          />
        </Sheet>
      )}
    </Screen>
  );
}
