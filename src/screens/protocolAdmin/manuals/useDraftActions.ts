import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../../components';
import { showSaveError } from '../../../hooks/errorMessages';
import { useManualActions } from '../../../hooks/useManualImports';
import { getErrorCode, getErrorStatus } from '../../../services/api/errors';
import type {
  ManualDraftSummary,
  ManualImportDetail,
} from '../../../services/api/generated';

interface Action {
  question: { title: string; message: string; label: string };
  isDestructive?: boolean;
  sendRequest: () => Promise<unknown>;
  successTitle: string;
  /** The draft to review afterwards. Without one the screen closes. */
  destination: ManualDraftSummary | undefined;
}

/** The actions that end the review of `draft`. Each asks first. */
export function useDraftActions(
  manual: ManualImportDetail,
  draft: ManualDraftSummary,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { verifyDraft, discardDraft, mergeDrafts, reload } = useManualActions();
  const [isBusy, setIsBusy] = useState(false);
  const index = manual.drafts.findIndex(({ id }) => id === draft.id);
  const nextPending = manual.drafts
    .slice(index + 1)
    .find(({ status }) => status === 'draft');

  function showError(error: unknown) {
    const status = getErrorStatus(error);
    if (status === 409 || status === 404) {
      showToast({
        tone: 'error',
        ...t('protocols.review.stale', { returnObjects: true }),
      });
    } else if (getErrorCode(error) === 'text_too_long') {
      showToast({ tone: 'error', title: t('manuals.merge.tooLong') });
    } else {
      showSaveError(error);
    }
  }

  async function runAction({
    question: { label, ...text },
    destination,
    ...action
  }: Action) {
    const { isDestructive } = action;
    if (!(await confirm({ ...text, confirmLabel: label, isDestructive })))
      return;
    setIsBusy(true);
    try {
      await action.sendRequest();
      showToast({ tone: 'success', title: action.successTitle });
      if (!navigation.isFocused()) return;
      if (destination) {
        navigation.navigate('ManualDraft', {
          importId: manual.id,
          protocolId: destination.id,
        });
      } else {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
    }
    await reload();
    setIsBusy(false);
  }

  function endReview(name: 'verify' | 'discard') {
    const values = {
      title: draft.title,
      version: 1,
      returnObjects: true,
    } as const;
    void runAction({
      question: t(`protocols.review.confirm.${name}`, values),
      isDestructive: name === 'discard',
      sendRequest: () =>
        (name === 'verify' ? verifyDraft : discardDraft)(draft),
      successTitle: t(`protocols.review.done.${name}`),
      destination: nextPending,
    });
  }

  function mergeDraftPair(
    first: ManualDraftSummary,
    following: ManualDraftSummary,
  ) {
    const values = { title: first.title, following: following.title };
    void runAction({
      question: {
        title: t('manuals.merge.title'),
        message: t('manuals.merge.message', values),
        label: t('manuals.merge.label'),
      },
      sendRequest: () => mergeDrafts(first, following),
      successTitle: t('manuals.merge.done'),
      destination: first,
    });
  }

  return { index, isBusy, endReview, mergeDraftPair };
}
