import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { useServices } from '../store/contexts';

/** Opens a URL in another app, or shows a toast when none handles it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return useCallback(
    (url) => {
      links
        .open(url)
        .catch(() =>
          showToast({ tone: 'error', title: t('common.linkFailed') }),
        );
    },
    [links, t],
  );
}
