import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../components';
import { useProtocolActions } from '../../hooks/useAdminProtocols';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getErrorStatus } from '../../services/api/errors';
import type {
  ProtocolDetail,
  ProtocolText,
} from '../../services/api/generated';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import { importedProtocolSchema, protocolSchema } from './protocolSchema';

export function useProtocolForm(protocol: ProtocolDetail | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { createDraft, saveDraft, fetchProtocol } = useProtocolActions();
  // A refetch must not advance the revision, or the save would overwrite an edit that was never shown.
  const [openedProtocol] = useState(protocol);
  const [conflictingProtocol, setConflictingProtocol] =
    useState<ProtocolDetail | null>(null);
  const {
    title = '',
    category = '',
    bodyMd = '',
    originalPages = [],
  } = openedProtocol?.pendingEdit ?? openedProtocol ?? {};
  const form = useForm({
    resolver: yupResolver(
      originalPages.length > 0 ? importedProtocolSchema : protocolSchema,
    ),
    defaultValues: { title, category, bodyMd },
  });
  const leave = useDiscardGuard(form.formState.isDirty);

  function finishEditing(navigate?: () => void): void {
    showToast({ tone: 'success', title: t('protocols.editor.saved') });
    leave(navigate);
  }

  async function saveAsNew(text: ProtocolText): Promise<void> {
    const { id: protocolId } = await createDraft(text);
    finishEditing(() =>
      navigation.dispatch(StackActions.popTo('AdminProtocol', { protocolId })),
    );
  }

  async function saveOver(
    base: ProtocolDetail,
    text: ProtocolText,
  ): Promise<void> {
    try {
      await saveDraft(base, text);
      finishEditing();
    } catch (error) {
      const status = getErrorStatus(error);
      if (status === 409) {
        setConflictingProtocol(await fetchProtocol(base.id));
      } else if (status !== 404) {
        throw error;
      } else if (
        await confirm(t('protocols.editor.deleted', { returnObjects: true }))
      ) {
        await saveAsNew(text);
      }
    }
  }

  const createSaveHandler = (base: ProtocolDetail | null | undefined) =>
    createSubmitHandler(form, (text) => {
      setConflictingProtocol(null);
      return base ? saveOver(base, text) : saveAsNew(text);
    });

  return {
    form,
    submit: createSaveHandler(openedProtocol),
    conflict: conflictingProtocol && {
      content: conflictingProtocol.pendingEdit ?? conflictingProtocol,
      overwrite: createSaveHandler(conflictingProtocol),
      dismiss: () => setConflictingProtocol(null),
    },
  };
}
