import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { LoadingState, Screen, useAndroidBack } from '../../../components';
import { useCallLog } from '../../../hooks/useCallLog';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { usePatient } from '../../../hooks/usePatient';
import { PatientBar } from './PatientBar';
import { PatientConfirmation } from './PatientConfirmation';
import { WeightEntry } from './WeightEntry';

interface Props {
  /** `onBack` closes the keypad while it covers the screen's content. */
  renderHeader: (onBack?: () => void) => ReactNode;
  /** With no weight, `suggested` opens the keypad but lets the medic skip it. */
  weightRequirement: 'required' | 'suggested' | 'optional';
  footer?: ReactNode;
  children: ReactNode;
}

/** Shows its content only while no weight is being typed and the patient is not in doubt. */
export function PatientScreen({
  renderHeader,
  weightRequirement,
  footer,
  children,
}: Props) {
  const patient = usePatient();
  const { weight, unconfirmedWeight, hasSkippedWeight, markUsed } = patient;
  const { openLog } = useCallLog();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);
  const stopEditing = () => setIsEditing(false);
  useAndroidBack(stopEditing, isFocused && isEditing);
  useFocusEffect(
    useCallback(() => {
      markUsed();
      return () => setIsEditing(false);
    }, [markUsed]),
  );

  const header = renderHeader(isEditing ? stopEditing : undefined);
  const needsWeight =
    weightRequirement === 'required' ||
    (weightRequirement === 'suggested' && !hasSkippedWeight);

  if (!patient.isLoaded) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  if (unconfirmedWeight || (openLog && !patient.isConfirmed)) {
    return (
      <Screen header={header}>
        <PatientConfirmation />
      </Screen>
    );
  }
  if (isEditing || (!weight && needsWeight)) {
    return (
      <Screen header={header}>
        <WeightEntry
          // Leaving discards a half-typed weight, which could be taken for the next patient's.
          key={String(isFocused && isForeground)}
          isSkippable={weightRequirement !== 'required'}
          onDone={stopEditing}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <PatientBar weight={weight} onEditWeight={startEditing} />
      {children}
    </Screen>
  );
}
