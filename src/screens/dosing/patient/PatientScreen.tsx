import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { LoadingState, Screen, useAndroidBack } from '../../../components';
import { usePatient } from '../../../hooks/usePatient';
import { PatientBar } from './PatientBar';
import { WeightConfirmation } from './WeightConfirmation';
import { WeightEntry } from './WeightEntry';

interface Props {
  /** `onBack` closes the keypad while it covers the screen's content. */
  renderHeader: (onBack?: () => void) => ReactNode;
  /** With no weight, `suggested` opens the keypad but lets the medic skip it. */
  weightRequirement: 'required' | 'suggested' | 'optional';
  footer?: ReactNode;
  children: ReactNode;
}

/** Shows its content only while the weight is neither being typed nor in doubt. */
export function PatientScreen({
  renderHeader,
  weightRequirement,
  footer,
  children,
}: Props) {
  const patient = usePatient();
  const { weight, unconfirmedWeight, hasSkippedWeight, markUsed } = patient;
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);
  const stopEditing = () => setIsEditing(false);
  useAndroidBack(stopEditing, useIsFocused() && isEditing);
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
  if (unconfirmedWeight && !isEditing) {
    return (
      <Screen header={header}>
        <WeightConfirmation
          weight={unconfirmedWeight}
          onConfirm={patient.confirmWeight}
          onEditWeight={startEditing}
        />
      </Screen>
    );
  }
  if (isEditing || (!weight && needsWeight)) {
    return (
      <Screen header={header}>
        <WeightEntry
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
