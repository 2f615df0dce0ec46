import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { parseWeight, type WeightUnit } from '../domain/dosing/weight';
import { PATIENT_WEIGHT, usePatientStore } from '../store/patient';
import { useStoredValue } from './useCollection';
import { useNow } from './useNow';

const IDLE_CHECK_INTERVAL_MS = 10_000;

export function usePatient() {
  const store = usePatientStore();
  const { confirmPatient, checkIdleTimeout, markUsed } = store.getState();
  const isConfirmed = useStore(store, (state) => state.lastUsedAtMs !== null);
  const hasSkippedWeight = useStore(store, (state) => state.hasSkippedWeight);
  const {
    value: entry,
    isLoaded,
    updateValue,
  } = useStoredValue(PATIENT_WEIGHT);
  const nowMs = useNow(IDLE_CHECK_INTERVAL_MS);
  useEffect(checkIdleTimeout, [checkIdleTimeout, nowMs]);

  const enteredWeight = useMemo(() => {
    const parsed = entry && parseWeight(entry.text, entry.unit);
    return entry && parsed?.isValid
      ? { ...parsed.weight, enteredAtMs: entry.enteredAtMs }
      : null;
  }, [entry]);

  const weight = isConfirmed ? enteredWeight : null;

  function clearWeight() {
    if (entry) {
      void updateValue(() => null);
    }
  }

  return {
    isLoaded,
    isConfirmed,
    hasSkippedWeight,
    /** Null until a weight is entered, and while it awaits confirmation. */
    weight,
    weightKg: weight?.kg ?? null,
    unconfirmedWeight: isConfirmed ? null : enteredWeight,
    confirmPatient,
    markUsed,
    clearWeight,
    setWeight(text: string, unit: WeightUnit) {
      const newEntry = { text, unit, enteredAtMs: Date.now() };
      void updateValue(() => newEntry);
      confirmPatient();
    },
    skipWeight() {
      clearWeight();
      store.setState({ hasSkippedWeight: true });
      confirmPatient();
    },
    resetPatient() {
      clearWeight();
      store.setState({ hasSkippedWeight: false });
      confirmPatient();
    },
  };
}
