import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../../components';
import { formatVial } from '../../../domain/dosing/formatDose';
import { showSaveError } from '../../../hooks/errorMessages';
import { getErrorStatus } from '../../../services/api/errors';
import type { MedicationDetail } from '../../../services/api/generated';

type ReviewAction = 'verify' | 'retire' | 'discard';

/**
 * Returns the factory of a Button's props: it asks, sends the request and goes back.
 * When `detail` turns out to be stale, it calls `onStale` instead.
 */
export function useReviewAction(detail: MedicationDetail, onStale: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [busyAction, setBusyAction] = useState<ReviewAction>();

  async function runAction(
    action: ReviewAction,
    sendRequest: () => Promise<unknown>,
  ) {
    const isConfirmed = await confirm({
      title: t(`formulary.review.${action}.title`, {
        vial: formatVial(detail.latest),
      }),
      message: t(`formulary.review.${action}.message`),
      confirmLabel: t(`formulary.review.${action}.action`),
      isDestructive: action !== 'verify',
    });
    if (!isConfirmed) {
      return;
    }
    setBusyAction(action);
    try {
      await sendRequest();
      showToast({
        tone: 'success',
        title: t(`formulary.review.${action}.done`),
      });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      if ([404, 409].includes(getErrorStatus(error) ?? 0)) {
        showToast({
          tone: 'error',
          ...t('formulary.review.stale', { returnObjects: true }),
        });
        onStale();
      } else {
        showSaveError(error);
      }
    }
    setBusyAction(undefined);
  }

  return (action: ReviewAction, sendRequest: () => Promise<unknown>) => ({
    label: t(`formulary.review.${action}.action`),
    isBusy: busyAction === action,
    onPress: () => void runAction(action, sendRequest),
  });
}
