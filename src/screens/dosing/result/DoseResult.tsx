import { useNavigation } from '@react-navigation/native';
import type Big from 'big.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  IconSquare,
  RecordRow,
  ScrollBody,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/metrics';
import type { CalculatedDose } from '../../../domain/dosing/calculateDose';
import { formatWeightKg } from '../../../domain/dosing/formatDose';
import type { DoseEntry } from '../../../domain/dosing/listDoses';
import { hasOtherVial } from '../../../domain/dosing/medicationList';
import { useCallMedicalControl } from '../../../hooks/useCallMedicalControl';
import { useOpenDose } from '../../../hooks/useLinkedDoses';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { ArithmeticCard } from './ArithmeticCard';
import { DoseCard } from './DoseCard';

interface Props {
  entry: DoseEntry;
  dose: CalculatedDose;
  weightKg: Big | null;
}

export function DoseResult({ entry, dose, weightKg }: Props) {
  const { t } = useTranslation();
  const { medication, rule, bandedAlternative } = entry;
  const navigation = useNavigation();
  const openDose = useOpenDose();
  const callMedicalControl = useCallMedicalControl();
  const medications = useRecords('medication');
  const protocol = useRecord('protocol', rule.protocolId);
  useWakeLock(true);
  return (
    <ScrollBody contentContainerStyle={{ gap: spacing.sm, paddingTop: 0 }}>
      {bandedAlternative && weightKg && (
        <Banner
          tone="error"
          title={t('dosing.result.alternativeTitle', {
            population: rule.population,
          })}
          message={t('dosing.result.alternativeMessage', {
            weight: formatWeightKg(weightKg),
          })}
          onPress={() => openDose({ medication, rule: bandedAlternative })}
        />
      )}
      {rule.requiresMedicalControl && (
        <Banner
          tone="warning"
          icon={Phone}
          title={t('dosing.flags.medicalControl')}
          onPress={callMedicalControl}
        />
      )}
      <DoseCard
        entry={entry}
        dose={dose}
        hasOtherVial={hasOtherVial(medications, medication)}
      />
      {rule.instructions !== '' && (
        <Card gap="xs">
          <Text variant="overline" tone="secondary" role="heading">
            {t('dosing.result.instructions')}
          </Text>
          <Text variant="reading">{rule.instructions}</Text>
        </Card>
      )}
      <ArithmeticCard entry={entry} dose={dose} weightKg={weightKg} />
      {protocol && (
        <RecordRow
          title={protocol.title}
          subtitle={t('dosing.result.protocol')}
          leading={<IconSquare icon={BookOpen} />}
          onPress={() =>
            navigation.navigate('ProtocolDetail', { protocolId: protocol.id })
          }
        />
      )}
    </ScrollBody>
  );
}
