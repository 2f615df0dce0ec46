import { formatPatients } from '../../components/dosing/doseText';
import {
  formatPrescribedDose,
  formatQuantity,
} from '../../domain/dosing/formatDose';
import type { DoseRule } from '../../domain/dosing/formulary';
import { i18n } from '../../localization/i18n';

export type RuleFields = Omit<DoseRule, 'id'>;

export function formatRuleTitle(rule: RuleFields): string {
  return `${rule.indication}, ${rule.route}`;
}

/** The dose, its limits and its patients. */
export function listDoseLines(rule: RuleFields): string[] {
  const formatLimit = (
    key: 'minimumLine' | 'maximumLine',
    limit: number | null,
  ) =>
    limit === null
      ? ''
      : i18n.t(`formulary.rule.${key}`, {
          amount: formatQuantity(limit, rule),
        });
  return [
    formatPrescribedDose(rule),
    formatLimit('minimumLine', rule.minSingleDose),
    formatLimit('maximumLine', rule.maxSingleDose),
    formatPatients(rule),
  ].filter(Boolean);
}

export function getProtocolTitle(
  protocols: readonly { id: string; title: string }[],
  protocolId: string,
): string {
  return (
    protocols.find(({ id }) => id === protocolId)?.title ??
    i18n.t('formulary.rule.unverifiedProtocol')
  );
}
