import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/metrics';
import { requiresWeight } from '../../domain/dosing/calculateDose';
import {
  formatDose,
  formatPrescribedDose,
  formatSmallVolume,
  formatVolume,
} from '../../domain/dosing/formatDose';
import type { DoseEntry } from '../../domain/dosing/listDoses';
import { Badge, RecordRow, Row, Text } from '..';
import { formatPatients, joinDetails, listLimitLabels } from './doseText';

interface Props {
  entry: DoseEntry;
  title: string;
  /** Precedes the route, when the title does not name the indication. */
  detail?: string;
  onOpen: (entry: DoseEntry) => void;
}

/** Without a weight, a dose shows as its protocol states it. */
export function DoseRow({ entry, title, detail, onOpen }: Props) {
  const { t } = useTranslation();
  const { rule, outcome } = entry;
  const dose = outcome.status === 'calculated' ? outcome : null;
  const doseText = dose
    ? formatDose(dose.amount, rule)
    : formatPrescribedDose(rule);
  const smallVolume = dose && formatSmallVolume(dose, rule);
  const volume = smallVolume ?? (dose && formatVolume(dose, rule));
  // The weight does not select this dose, so the medic must check its population.
  const isSelectedByAge = !requiresWeight(rule);
  const patients = formatPatients(rule);
  const subtitle = joinDetails(detail ?? null, !isSelectedByAge && patients);
  const warnings = [
    ...listLimitLabels(outcome),
    ...(smallVolume ? [t('dosing.flags.smallVolume')] : []),
    ...(rule.requiresMedicalControl ? [t('dosing.flags.medicalControl')] : []),
  ];
  const spokenParts = [title, rule.route, detail, patients, doseText, volume];
  return (
    <RecordRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[...spokenParts, ...warnings]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(entry)}>
      <Row isWrapping style={styles.figures}>
        <Badge label={rule.route} />
        {isSelectedByAge && <Badge label={patients} tone="warning" />}
        <Row isWrapping style={styles.amounts}>
          <Text variant="section" isNumeric>
            {doseText}
          </Text>
          {!!volume && (
            <Text variant="section" tone="accent" isNumeric>
              {volume}
            </Text>
          )}
        </Row>
      </Row>
      {warnings.map((warning) => (
        <Text key={warning} variant="label" tone="warning">
          {warning}
        </Text>
      ))}
    </RecordRow>
  );
}

const styles = StyleSheet.create({
  figures: { marginTop: spacing.xs, rowGap: spacing.xs },
  amounts: { flexShrink: 1, rowGap: 0 },
});
