import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Card,
  Chip,
  DetailRow,
  Field,
  FormTextField,
  Row,
  Text,
} from '../../components';
import { sumHours } from '../../domain/certifications/progress';
import {
  getNremtRequirements,
  NREMT_LEVELS,
  type NremtLevel,
} from '../../domain/certifications/templates';
import { ChipGroup } from '../shared/ChipGroup';
import { useFormValues } from '../shared/useFormValues';
import {
  type CertificationValues,
  readRequirements,
  toRequirementValues,
} from './certificationForm';

const MARK_DIRTY = { shouldDirty: true };

export function RequirementFields() {
  const { t } = useTranslation();
  const form = useFormContext<CertificationValues>();
  const values = useFormValues(form);
  const getLevelName = (level: NremtLevel | null) =>
    t(`certifications.requirements.levels.${level ?? 'none'}`);
  const getTemplateName = (level: NremtLevel | null) =>
    level === null
      ? ''
      : t('certifications.requirements.templateName', {
          level: getLevelName(level),
        });

  function applyTemplate(level: NremtLevel | null): void {
    if (level === values.template) {
      return;
    }
    // A name that the user typed is kept.
    if (values.name === getTemplateName(values.template) || !values.name) {
      form.setValue('name', getTemplateName(level) || values.name);
    }
    const requirements = level === null ? [] : getNremtRequirements(level);
    form.clearErrors(['name', 'requirements']);
    form.setValue('requirements', toRequirementValues(requirements));
    form.setValue('template', level, MARK_DIRTY);
  }

  return (
    <Card gap="lg">
      <Text variant="overline" tone="secondary" role="heading">
        {t('certifications.progress.title')}
      </Text>
      <Field label={t('certifications.requirements.template')}>
        <ChipGroup>
          {[null, ...NREMT_LEVELS].map((level) => (
            <Chip
              key={String(level)}
              label={getLevelName(level)}
              isSelected={level === values.template}
              onPress={() => applyTemplate(level)}
            />
          ))}
        </ChipGroup>
      </Field>
      {values.requirements.length === 0 ? (
        <FormTextField
          form={form}
          name="requiredCeHours"
          label={t('certifications.requirements.total')}
          hint={t('certifications.requirements.totalHint')}
          suffix="h"
          keyboardType="decimal-pad"
        />
      ) : (
        <>
          <Banner
            tone="warning"
            title={t('certifications.requirements.checkTitle')}
            message={t('certifications.requirements.checkMessage')}
          />
          <Row isWrapping style={styles.grid}>
            {values.requirements.map(({ category }, index) => (
              <FormTextField
                key={category}
                form={form}
                name={`requirements.${index}.hours`}
                label={category}
                suffix="h"
                keyboardType="decimal-pad"
                style={styles.hours}
              />
            ))}
          </Row>
          <DetailRow
            label={t('certifications.requirements.sum')}
            value={t('certifications.progress.hours', {
              hours: sumHours(readRequirements(values)),
            })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', justifyContent: 'space-between' },
  hours: { width: '47%' },
});
