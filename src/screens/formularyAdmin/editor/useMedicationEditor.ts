import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMedicationActions } from '../../../hooks/useFormularyAdmin';
import {
  ApiError,
  getErrorCode,
  getErrorStatus,
} from '../../../services/api/errors';
import type {
  MedicationDetail,
  MedicationInput,
} from '../../../services/api/generated';
import { createSubmitHandler } from '../../shared/createSubmitHandler';
import {
  medicationSchema,
  toMedicationInput,
  toMedicationValues,
} from './medicationForm';

const resolver = yupResolver(medicationSchema);
// The server writes the messages of these errors for the admin.
const EXPLAINED_ERROR_CODES = ['invalid_medication', 'duplicate_medication'];

export function useMedicationEditor(
  detail: MedicationDetail | undefined,
  isEditingRule: boolean,
) {
  const navigation = useNavigation();
  const { createDraft, saveDraft, fetchDetail } = useMedicationActions();
  const [conflictingDetail, setConflictingDetail] =
    useState<MedicationDetail>();
  const form = useForm({
    resolver,
    defaultValues: toMedicationValues(detail?.latest),
  });
  const leave = useDiscardGuard(form.formState.isDirty || isEditingRule);

  /** A draft that another admin discarded meanwhile is created again. */
  async function sendDraft(
    base: MedicationDetail | undefined,
    content: MedicationInput,
  ) {
    try {
      return await (base ? saveDraft(base, content) : createDraft(content));
    } catch (error) {
      if (getErrorStatus(error) === 404) {
        return createDraft(content);
      }
      throw error;
    }
  }

  const createSaveHandler = (base: MedicationDetail | undefined) =>
    createSubmitHandler(form, async (values) => {
      setConflictingDetail(undefined);
      try {
        const { id: medicationId } = await sendDraft(
          base,
          toMedicationInput(values),
        );
        leave(() =>
          navigation.dispatch(
            StackActions.popTo('AdminMedication', { medicationId }),
          ),
        );
      } catch (error) {
        if (base && getErrorCode(error) === 'stale_write') {
          setConflictingDetail(await fetchDetail(base.id));
        } else if (
          error instanceof ApiError &&
          EXPLAINED_ERROR_CODES.includes(error.code)
        ) {
          form.setError('root', { message: error.message });
        } else {
          throw error;
        }
      }
    });

  return {
    form,
    submit: createSaveHandler(detail),
    conflict: conflictingDetail && {
      medication: conflictingDetail.latest,
      overwrite: createSaveHandler(conflictingDetail),
      dismiss: () => setConflictingDetail(undefined),
    },
  };
}
