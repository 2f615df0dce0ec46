import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { createPhoneUrl } from '../domain/phoneUrl';
import { useAccount } from './useAccount';
import { useOpenLink } from './useOpenLink';

/** Returns the action that dials medical control, or explains why it cannot. */
export function useCallMedicalControl(): () => void {
  const { t } = useTranslation();
  const phone = useAccount().agency?.medicalControlPhone;
  const openLink = useOpenLink();
  return () =>
    phone
      ? openLink(createPhoneUrl(phone))
      : showToast({
          tone: 'accent',
          title: t('common.medicalControl.missingTitle'),
          message: t('common.medicalControl.missingMessage'),
        });
}
