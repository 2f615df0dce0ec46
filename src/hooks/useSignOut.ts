import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components';
import { logOut } from '../services/api/generated';
import { useAuthStore, useSession } from '../store/contexts';
import { useUnsentAttachmentCount } from './useAttachmentStore';

/** Returns the action that asks, naming any unsent changes, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const authStore = useAuthStore();
  const { client, records } = useSession();
  const unsentAttachmentCount = useUnsentAttachmentCount();
  return async () => {
    const count = records.state.getState().edits.length + unsentAttachmentCount;
    const isConfirmed = await confirm({
      title: t('settings.signOut.question'),
      message:
        count > 0
          ? t('settings.signOut.unsent', { count })
          : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await authStore.getState().endSession('requested');
      // Offline, the server's session expires by itself; its token is already deleted.
      await logOut({ client }).catch(() => undefined);
    }
  };
}
