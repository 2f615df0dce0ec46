import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { createStyles, Row, Stack, Text } from '../../components';
import { spacing } from '../../constants/metrics';
import { calculateDose } from '../../domain/dosing/calculateDose';
import {
  formatAmount,
  formatDose,
  formatSmallVolume,
  formatVolume,
} from '../../domain/dosing/formatDose';
import type { Concentration, DoseFormula } from '../../domain/dosing/formulary';
import { listPreviewWeights } from '../../domain/dosing/previewWeights';

interface Props {
  vial: Concentration;
  formula: DoseFormula;
}

function PreviewRow({ vial, formula, weightKg }: Props & { weightKg: Big }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dose = calculateDose(vial, formula, weightKg);
  if (dose.status !== 'calculated') {
    return null;
  }
  const smallVolume = formatSmallVolume(dose, formula);
  const volume = smallVolume ?? formatVolume(dose, formula);
  return (
    <Row gap="sm" accessible style={styles.row}>
      <Text variant="caption" tone="secondary" isNumeric style={styles.weight}>
        {formula.dosePerKg === null
          ? t('formulary.preview.fixed')
          : `${formatAmount(weightKg)} kg`}
      </Text>
      <Text variant="label" isNumeric style={styles.dose}>
        {formatDose(dose.amount, formula)}
        {(dose.isMaxApplied || dose.isMinApplied) && (
          <Text variant="caption" tone="warning">
            {` ${t(dose.isMaxApplied ? 'formulary.preview.maximum' : 'formulary.preview.minimum')}`}
          </Text>
        )}
      </Text>
      {!!volume && (
        <Text variant="label" tone="accent" isNumeric style={styles.volume}>
          {volume}
        </Text>
      )}
    </Row>
  );
}

/** What the Dosing screen gives at sample weights. A fixed dose needs one row. */
export function DosePreview({ vial, formula }: Props) {
  const styles = useStyles();
  const weights = listPreviewWeights(formula);
  return (
    <Stack gap="xs" style={styles.table}>
      {(formula.dosePerKg === null ? weights.slice(0, 1) : weights).map(
        (weightKg) => (
          <PreviewRow
            key={weightKg.toString()}
            vial={vial}
            formula={formula}
            weightKg={weightKg}
          />
        ),
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  table: {
    padding: spacing.md,
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  row: { alignItems: 'flex-start' },
  weight: { width: '22%' },
  dose: { flex: 1 },
  volume: { maxWidth: '38%', textAlign: 'right' },
}));
