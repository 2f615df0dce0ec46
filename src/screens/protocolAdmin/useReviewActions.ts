import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../components';
import { showSaveError } from '../../hooks/errorMessages';
import { useProtocolActions } from '../../hooks/useAdminProtocols';
import { getErrorStatus } from '../../services/api/errors';
import type { ProtocolDetail } from '../../services/api/generated';

export type ReviewAction = 'verify' | 'retire' | 'discard';

/** Each action asks first and applies only to the revision that is on screen. */
export function useReviewActions(
  protocol: ProtocolDetail,
  refetch: () => Promise<unknown>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { verifyProtocol, retireProtocol, discardDraft } = useProtocolActions();
  const [isBusy, setIsBusy] = useState(false);
  const requests = {
    verify: verifyProtocol,
    retire: retireProtocol,
    discard: discardDraft,
  };

  async function runAction(action: ReviewAction): Promise<void> {
    const values = {
      title: (protocol.pendingEdit ?? protocol).title,
      version: protocol.version + 1,
    };
    const isConfirmed = await confirm({
      title: t(`protocols.review.confirm.${action}.title`, values),
      message: t(`protocols.review.confirm.${action}.message`, values),
      confirmLabel: t(`protocols.review.confirm.${action}.label`),
      isDestructive: action !== 'verify',
    });
    if (!isConfirmed) return;

    setIsBusy(true);
    try {
      await requests[action](protocol);
      showToast({
        tone: 'success',
        title: t(`protocols.review.done.${action}`),
      });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      const status = getErrorStatus(error);
      if (status === 409 || status === 404) {
        showToast({
          tone: 'error',
          ...t('protocols.review.stale', { returnObjects: true }),
        });
        await refetch();
      } else {
        showSaveError(error);
      }
    } finally {
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
