import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../../components';
import type { CalculatedDose } from '../../../domain/dosing/calculateDose';
import { formatArithmetic } from '../../../domain/dosing/formatArithmetic';
import { formatQuantity } from '../../../domain/dosing/formatDose';
import type { DoseEntry } from '../../../domain/dosing/listDoses';

interface Props {
  entry: DoseEntry;
  dose: CalculatedDose;
  weightKg: Big | null;
}

export function ArithmeticCard({ entry, dose, weightKg }: Props) {
  const { t } = useTranslation();
  const { medication, rule } = entry;
  const { doseEquation, volumeEquation } = formatArithmetic(
    medication,
    rule,
    weightKg,
    dose,
  );
  const steps = [
    doseEquation ?? t('dosing.result.fixedDose'),
    dose.isMinApplied &&
      t('dosing.result.raisedTo', {
        limit: formatQuantity(dose.amount.low, rule),
      }),
    dose.isMaxApplied &&
      t('dosing.result.cappedAt', {
        limit: formatQuantity(dose.amount.high, rule),
      }),
    volumeEquation,
  ].filter((step) => typeof step === 'string');
  return (
    <Card gap="xs">
      <Text variant="overline" tone="secondary" role="heading">
        {t('dosing.result.arithmetic')}
      </Text>
      {steps.map((step) => (
        <Text key={step} isNumeric>
          {step}
        </Text>
      ))}
    </Card>
  );
}
