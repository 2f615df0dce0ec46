import { useTranslation } from 'react-i18next';

import { createStyles, RecordRow, Stack, Text } from '../../components';
import { joinDetails } from '../../components/dosing/doseText';
import { spacing } from '../../constants/metrics';
import type { MedicationSummary } from '../../domain/callLog/callLog';
import {
  formatConcentration,
  formatVial,
} from '../../domain/dosing/formatDose';
import type { Medication } from '../../domain/dosing/formulary';
import { listIndications } from '../../domain/dosing/medicationList';
import { formatAge } from '../../localization/formatAge';

interface Props {
  medication: Medication;
  givenSummary: MedicationSummary | null;
  nowMs: number;
  onPress: () => void;
}

export function MedicationRow({
  medication,
  givenSummary,
  nowMs,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const concentration = formatConcentration(medication);
  const indications = joinDetails(...listIndications(medication));
  const givenText =
    givenSummary &&
    t('dosing.given.last', {
      age: formatAge(givenSummary.lastEntry.givenAtMs, nowMs),
    });
  return (
    <RecordRow
      title={medication.name}
      accessibilityLabel={[formatVial(medication), indications, givenText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      trailing={
        !!concentration && (
          <Stack style={styles.concentration}>
            <Text variant="bodyStrong" isNumeric isCentered>
              {concentration}
            </Text>
          </Stack>
        )
      }>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {indications}
      </Text>
      {!!givenText && (
        <Text variant="label" tone="success">
          {givenText}
        </Text>
      )}
    </RecordRow>
  );
}

const useStyles = createStyles((colors) => ({
  concentration: {
    maxWidth: '50%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 8,
    backgroundColor: colors.inset,
  },
}));
