import * as v from 'valibot';
import { createStore } from 'zustand';

import { hasWeightTimedOut } from '../domain/dosing/weight';
import { defineSessionState } from './sessionState';

const weightEntrySchema = v.nullable(
  v.object({
    text: v.string(),
    unit: v.picklist(['kg', 'lb']),
    enteredAtMs: v.number(),
  }),
);

/** Stored, so that the weight survives the system closing the app during a call. */
export const PATIENT_WEIGHT = {
  name: 'patientWeight',
  schema: weightEntrySchema,
  defaultValue: null as v.InferOutput<typeof weightEntrySchema>,
};

interface PatientState {
  /** Null while the patient is unconfirmed: after a launch, and after the idle timeout. */
  lastUsedAtMs: number | null;
  hasSkippedWeight: boolean;
  confirmPatient(): void;
  checkIdleTimeout(): void;
  /** Restarts the idle timeout, unless it has already elapsed. */
  markUsed(): void;
}

export const usePatientStore = defineSessionState(() =>
  createStore<PatientState>((set, get) => ({
    lastUsedAtMs: null,
    hasSkippedWeight: false,
    confirmPatient: () => set({ lastUsedAtMs: Date.now() }),
    checkIdleTimeout() {
      const { lastUsedAtMs } = get();
      if (
        lastUsedAtMs !== null &&
        hasWeightTimedOut(lastUsedAtMs, Date.now())
      ) {
        set({ lastUsedAtMs: null });
      }
    },
    markUsed() {
      get().checkIdleTimeout();
      if (get().lastUsedAtMs !== null) {
        get().confirmPatient();
      }
    },
  })),
);
