import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Icon, RecordRow, ScrollBody, SectionHeading } from '../../components';
import { DoseRow } from '../../components/dosing/DoseRow';
import { formatPatients, joinDetails } from '../../components/dosing/doseText';
import { spacing } from '../../constants/metrics';
import { formatWeightKg } from '../../domain/dosing/formatDose';
import type { Medication } from '../../domain/dosing/formulary';
import {
  type DoseEntry,
  listDoses,
  partitionDoses,
} from '../../domain/dosing/listDoses';
import { useOpenDose } from '../../hooks/useLinkedDoses';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../shared/screenProps';
import { FormularyChangedScreen } from './FormularyChangedScreen';
import { MedicationHeader } from './MedicationHeader';
import { PatientScreen } from './patient/PatientScreen';

function IndicationList({ medication }: { medication: Medication }) {
  const { t } = useTranslation();
  const { weightKg } = usePatient();
  const openDose = useOpenDose();
  const { matching, otherPopulations, outsideBand } = partitionDoses(
    listDoses([medication], weightKg),
  );
  const renderRow = (entry: DoseEntry) => (
    <DoseRow
      key={entry.rule.id}
      entry={entry}
      title={entry.rule.indication}
      onOpen={openDose}
    />
  );
  return (
    <ScrollBody contentContainerStyle={{ gap: spacing.sm, paddingTop: 0 }}>
      {matching.length > 0 && (
        <SectionHeading title={t('dosing.list.chooseIndication')} />
      )}
      {matching.map(renderRow)}
      {otherPopulations.length > 0 && (
        <SectionHeading title={t('dosing.list.otherPopulations')} />
      )}
      {otherPopulations.map(renderRow)}
      {weightKg && outsideBand.length > 0 && (
        <SectionHeading
          title={t('dosing.list.outsideBand', {
            weight: formatWeightKg(weightKg),
          })}
        />
      )}
      {outsideBand.map(({ rule }) => (
        <RecordRow
          key={rule.id}
          title={rule.indication}
          subtitle={joinDetails(rule.route, formatPatients(rule))}
          trailing={<Icon icon={Ban} tone="secondary" />}
        />
      ))}
    </ScrollBody>
  );
}

export function MedicationDosesScreen({
  route,
}: ScreenProps<'MedicationDoses'>) {
  const medication = useRecord('medication', route.params.medicationId);
  if (!medication) {
    return <FormularyChangedScreen />;
  }
  return (
    <PatientScreen
      renderHeader={(onBack) => (
        <MedicationHeader medication={medication} onBack={onBack} />
      )}
      weightRequirement="optional">
      <IndicationList medication={medication} />
    </PatientScreen>
  );
}
