import { requiresWeight } from '../../domain/dosing/calculateDose';
import { createDoseEntry } from '../../domain/dosing/listDoses';
import { usePatient } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../shared/screenProps';
import { FormularyChangedScreen } from './FormularyChangedScreen';
import { MedicationHeader } from './MedicationHeader';
import { PatientScreen } from './patient/PatientScreen';
import { DoseResult } from './result/DoseResult';
import { GivenFooter } from './result/GivenFooter';
import { OutsideBandState } from './result/OutsideBandState';

export function DoseResultScreen({ route }: ScreenProps<'DoseResult'>) {
  const medication = useRecord('medication', route.params.medicationId);
  const rule = medication?.rules.find(({ id }) => id === route.params.ruleId);
  const { weightKg } = usePatient();
  if (!medication || !rule) {
    return <FormularyChangedScreen />;
  }
  const entry = createDoseEntry(medication, rule, weightKg);
  const dose = entry.outcome.status === 'calculated' ? entry.outcome : null;
  return (
    <PatientScreen
      renderHeader={(onBack) => (
        <MedicationHeader medication={medication} onBack={onBack} />
      )}
      weightRequirement={requiresWeight(rule) ? 'required' : 'optional'}
      footer={dose && <GivenFooter entry={entry} dose={dose} />}>
      {dose ? (
        <DoseResult entry={entry} dose={dose} weightKg={weightKg} />
      ) : (
        weightKg && <OutsideBandState entry={entry} weightKg={weightKg} />
      )}
    </PatientScreen>
  );
}
