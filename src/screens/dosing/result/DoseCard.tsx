import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  Divider,
  Icon,
  Row,
  Stack,
  Text,
} from '../../../components';
import { listLimitLabels } from '../../../components/dosing/doseText';
import { spacing } from '../../../constants/metrics';
import type { CalculatedDose } from '../../../domain/dosing/calculateDose';
import {
  formatConcentration,
  formatDose,
  formatPrescribedDose,
  formatSmallVolume,
  formatVolume,
} from '../../../domain/dosing/formatDose';
import type { DoseEntry } from '../../../domain/dosing/listDoses';
import { DoseDetails } from './DoseDetails';
import { DropRates } from './DropRates';
import { Figure } from './Figure';
import { SyringeDrawing } from './SyringeDrawing';

interface Props {
  entry: DoseEntry;
  dose: CalculatedDose;
  hasOtherVial: boolean;
}

export function DoseCard({ entry, dose, hasOtherVial }: Props) {
  const { t } = useTranslation();
  const { medication, rule } = entry;
  const volume = formatVolume(dose, rule);
  const smallVolume = formatSmallVolume(dose, rule);
  const concentration = formatConcentration(medication);
  const warnings = [
    ...(hasOtherVial && concentration
      ? [t('dosing.result.checkVial', { concentration })]
      : []),
    ...listLimitLabels(dose),
  ];
  return (
    <Card>
      <Row gap="sm" isWrapping style={styles.heading}>
        <Text variant="section" role="heading" style={styles.indication}>
          {rule.indication}
        </Text>
        <Badge label={rule.route} />
        {rule.population !== '' && (
          <Badge label={rule.population} tone="secondary" />
        )}
      </Row>
      {rule.isInfusion && rule.dosePerKg !== null && (
        <Text variant="row" tone="secondary" isNumeric>
          {formatPrescribedDose(rule)}
        </Text>
      )}
      <Row isWrapping style={styles.figures}>
        <Figure
          label={t('dosing.result.dose')}
          value={formatDose(dose.amount, rule)}
          tone="text"
        />
        {!!volume && (
          <Figure
            label={t(
              rule.isInfusion ? 'dosing.result.rate' : 'dosing.result.volume',
            )}
            value={volume}
            tone="accent"
          />
        )}
      </Row>

      {warnings.length > 0 && (
        <Stack gap="xs">
          {warnings.map((warning) => (
            <Row key={warning} gap="sm">
              <Icon icon={TriangleAlert} size={18} tone="warning" />
              <Text variant="row" tone="warning" style={styles.warning}>
                {warning}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      {!!smallVolume && (
        <Banner
          tone="warning"
          title={t('dosing.flags.smallVolume')}
          message={t('dosing.result.smallVolume', { volume: smallVolume })}
        />
      )}
      {dose.volume &&
        (rule.isInfusion ? (
          <DropRates mlPerHour={dose.volume} />
        ) : (
          <SyringeDrawing volumeMl={dose.volume} />
        ))}
      <Divider />
      <DoseDetails entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: spacing.xs },
  indication: { flexGrow: 1, flexShrink: 1 },
  figures: { rowGap: spacing.sm },
  warning: { flex: 1 },
});
