import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../components';
import {
  changePassword,
  deleteAccount,
  type PasswordChange,
} from '../services/api/generated';
import { useAuthStore, useSession } from '../store/contexts';
import { getErrorMessage } from './errorMessages';
import { useLastAdminWarning } from './useAgencyChoice';

export function useChangePassword(): (
  body: PasswordChange,
) => Promise<unknown> {
  const { client } = useSession();
  return (body) => changePassword({ client, body });
}

/** Asks, then deletes the account on the server and its data on this device. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const authStore = useAuthStore();
  const { client } = useSession();
  const getLastAdminWarning = useLastAdminWarning();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await confirm({
        title: t('settings.deletion.question'),
        message: [t('settings.deletion.message'), await getLastAdminWarning()]
          .filter(Boolean)
          .join('\n\n'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteAccount({ client });
        await authStore.getState().endSession('accountDeleted');
      }
    },
    onError: (error) =>
      showToast({
        tone: 'error',
        title: t('settings.deletion.failed'),
        message: getErrorMessage(error),
      }),
  });
}
