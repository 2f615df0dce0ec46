import { Header } from '../../components';
import { joinDetails } from '../../components/dosing/doseText';
import { formatConcentration } from '../../domain/dosing/formatDose';
import type { Medication } from '../../domain/dosing/formulary';
import { MedicalControlButton } from '../shared/MedicalControlButton';

interface Props {
  medication: Medication;
  onBack?: () => void;
}

export function MedicationHeader({ medication, onBack }: Props) {
  return (
    <Header
      title={medication.name}
      subtitle={joinDetails(
        formatConcentration(medication),
        medication.presentation,
      )}
      actions={<MedicalControlButton isInHeader />}
      onBack={onBack}
    />
  );
}
