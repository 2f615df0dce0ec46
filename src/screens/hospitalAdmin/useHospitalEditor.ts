import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHospitalAdmin } from '../../hooks/useHospitalAdmin';
import { getErrorStatus } from '../../services/api/errors';
import type { HospitalRecord } from '../../services/api/generated';
import { describeChanges } from './fieldLabels';
import { hospitalSchema, toFormValues } from './hospitalForm';

const resolver = yupResolver(hospitalSchema);
const CONFLICT_STATUSES: unknown[] = [404, 409];

/** Holds the form and `hospital`, the saved version on which the form is based. */
export function useHospitalEditor(initialHospital: HospitalRecord | undefined) {
  const { t } = useTranslation();
  const { fetchLatestHospital } = useHospitalAdmin();
  const [hospital, setHospital] = useState(initialHospital);
  const [conflictMessage, setConflictMessage] = useState<string | null>(null);
  const form = useForm({ resolver, defaultValues: toFormValues(hospital) });
  // `keepDirtyValues` works only for a form that reads `dirtyFields`.
  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;

  /** Takes the other admin's values for the fields that this admin left alone. */
  async function rebaseOnLatest(previous: HospitalRecord): Promise<void> {
    const latest = await fetchLatestHospital(previous.id);
    setHospital(latest);
    if (!latest) {
      setConflictMessage(t('hospitals.editor.conflict.deleted'));
      return;
    }
    form.reset(toFormValues(latest), { keepDirtyValues: true });
    const changes = describeChanges(
      toFormValues(previous),
      toFormValues(latest),
    );
    setConflictMessage(
      [...changes, t('hospitals.editor.conflict.message')].join('\n'),
    );
  }

  /** Resolves to false after a conflict, and rejects on any other failure. */
  async function runWrite(
    write: () => Promise<HospitalRecord | void>,
  ): Promise<boolean> {
    try {
      setHospital((await write()) ?? hospital);
      setConflictMessage(null);
      return true;
    } catch (error) {
      if (!hospital || !CONFLICT_STATUSES.includes(getErrorStatus(error))) {
        throw error;
      }
      await rebaseOnLatest(hospital);
      return false;
    }
  }

  return { form, isDirty, hospital, conflictMessage, runWrite };
}

export type RunWrite = ReturnType<typeof useHospitalEditor>['runWrite'];
