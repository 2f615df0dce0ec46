import type { DoseOutcome } from '../../domain/dosing/calculateDose';
import { formatAmount } from '../../domain/dosing/formatDose';
import type { DoseRule, WeightBand } from '../../domain/dosing/formulary';
import { i18n } from '../../localization/i18n';

/** Null for a rule with no band. */
export function formatWeightBand(band: WeightBand): string | null {
  const { isMinWeightInclusive, isMaxWeightInclusive } = band;
  const [min, max] = [band.minWeightKg, band.maxWeightKg].map((weightKg) =>
    weightKg === null ? null : formatAmount(weightKg),
  );
  if (min && max) {
    return i18n.t('dosing.band.between', {
      min: isMinWeightInclusive
        ? min
        : i18n.t('dosing.band.exclusiveMin', { weight: min }),
      max: isMaxWeightInclusive
        ? max
        : i18n.t('dosing.band.exclusiveMax', { weight: max }),
    });
  }
  if (min) {
    const key = isMinWeightInclusive ? 'from' : 'over';
    return i18n.t(`dosing.band.${key}`, { weight: min });
  }
  if (max) {
    const key = isMaxWeightInclusive ? 'upTo' : 'under';
    return i18n.t(`dosing.band.${key}`, { weight: max });
  }
  return null;
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Such as "Pediatric · Under 40 kg". */
export function formatPatients(
  rule: WeightBand & Pick<DoseRule, 'population'>,
) {
  return joinDetails(rule.population, formatWeightBand(rule));
}

export function listLimitLabels(outcome: DoseOutcome): string[] {
  if (outcome.status !== 'calculated') {
    return [];
  }
  return [
    ...(outcome.isMinApplied ? [i18n.t('dosing.flags.minApplied')] : []),
    ...(outcome.isMaxApplied ? [i18n.t('dosing.flags.maxApplied')] : []),
  ];
}
