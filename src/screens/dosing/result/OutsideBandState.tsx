import { useNavigation } from '@react-navigation/native';
import type Big from 'big.js';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollBody } from '../../../components';
import { formatWeightBand } from '../../../components/dosing/doseText';
import { formatWeightKg } from '../../../domain/dosing/formatDose';
import type { DoseEntry } from '../../../domain/dosing/listDoses';

interface Props {
  entry: DoseEntry;
  weightKg: Big;
}

export function OutsideBandState({ entry, weightKg }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicationId = entry.medication.id;
  return (
    <ScrollBody>
      <EmptyState
        icon={Ban}
        title={t('dosing.result.outsideBandTitle', {
          weight: formatWeightKg(weightKg),
        })}
        message={t('dosing.result.outsideBandMessage', {
          band: formatWeightBand(entry.rule) ?? '',
        })}>
        <Button
          label={t('dosing.result.chooseAnother')}
          onPress={() =>
            navigation.navigate(
              'MedicationDoses',
              { medicationId },
              { pop: true },
            )
          }
        />
      </EmptyState>
    </ScrollBody>
  );
}
