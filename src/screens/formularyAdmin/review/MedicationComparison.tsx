import { useTranslation } from 'react-i18next';

import { formatVial } from '../../../domain/dosing/formatDose';
import type { DoseRule, Medication } from '../../../domain/dosing/formulary';
import { useRecords } from '../../../hooks/useRecords';
import { DosePreview } from '../DosePreview';
import { formatRuleTitle, getProtocolTitle, listDoseLines } from '../ruleText';
import { ComparisonCard } from './ComparisonCard';

interface Props {
  medication: Medication;
  /** Pass `medication` itself when there is nothing to compare it with. */
  baseline: Medication;
}

function listVialLines(medication: Medication): string[] {
  return [formatVial(medication), medication.presentation].filter(Boolean);
}

/** A rule keeps its id while its indication, route, population and band stay the same. */
export function MedicationComparison({ medication, baseline }: Props) {
  const { t } = useTranslation();
  const protocols = useRecords('protocol');
  const baselineRulesById = new Map(
    baseline.rules.map((rule) => [rule.id, rule]),
  );
  const ruleIds = new Set(medication.rules.map((rule) => rule.id));

  function listRuleLines(rule: DoseRule): string[] {
    const protocolLine =
      rule.protocolId &&
      t('formulary.rule.protocolLine', {
        title: getProtocolTitle(protocols, rule.protocolId),
      });
    return [
      ...listDoseLines(rule),
      rule.requiresMedicalControl ? t('dosing.flags.medicalControl') : '',
      rule.instructions,
      protocolLine ?? '',
    ].filter(Boolean);
  }

  return (
    <>
      <ComparisonCard
        title={t('formulary.review.stocked')}
        lines={listVialLines(medication)}
        baselineLines={listVialLines(baseline)}
      />
      {medication.rules.map((rule) => {
        const baselineRule = baselineRulesById.get(rule.id);
        return (
          <ComparisonCard
            key={rule.id}
            title={formatRuleTitle(rule)}
            lines={listRuleLines(rule)}
            baselineLines={baselineRule && listRuleLines(baselineRule)}>
            <DosePreview vial={medication} formula={rule} />
          </ComparisonCard>
        );
      })}
      {baseline.rules
        .filter((rule) => !ruleIds.has(rule.id))
        .map((rule) => (
          <ComparisonCard
            key={rule.id}
            title={formatRuleTitle(rule)}
            lines={undefined}
            baselineLines={listDoseLines(rule)}
          />
        ))}
    </>
  );
}
