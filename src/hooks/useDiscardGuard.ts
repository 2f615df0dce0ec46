import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the user leaves a changed form. Returns the function that leaves
 * without asking, by going back or through `navigate`.
 */
export function useDiscardGuard(
  isDirty: boolean,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const isConfirmed = isLeavingAllowed.current || (await confirmDiscard());
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isLeavingAllowed.current = true;
    // A slow save can finish after the user has left for another screen.
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
