import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { type DoseEntry, listDoses } from '../domain/dosing/listDoses';
import { sortMedications } from '../domain/dosing/medicationList';
import { usePatient } from './usePatient';
import { useRecords } from './useRecords';

export function useOpenDose(): (
  dose: Pick<DoseEntry, 'medication' | 'rule'>,
) => void {
  const navigation = useNavigation();
  return ({ medication, rule }) =>
    navigation.navigate('DoseResult', {
      medicationId: medication.id,
      ruleId: rule.id,
    });
}

/** The props of a LinkedDoseList: the doses that link to the protocol, at the patient's weight. */
export function useLinkedDoses(protocolId: string) {
  const medications = useRecords('medication');
  const { weightKg } = usePatient();
  const entries = useMemo(
    () =>
      listDoses(
        sortMedications(medications),
        weightKg,
        (rule) => rule.protocolId === protocolId,
      ),
    [medications, weightKg, protocolId],
  );
  return { entries, weightKg, onOpen: useOpenDose() };
}
