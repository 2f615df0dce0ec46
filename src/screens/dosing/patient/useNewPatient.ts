import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components';
import { useCallLog } from '../../../hooks/useCallLog';
import { usePatient } from '../../../hooks/usePatient';

export function useOpenDosingTab(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Dosing' }, { pop: true });
}

/** Asks first in the middle of a call, where a stray tap would reset the running totals. */
export function useNewPatient(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isConfirmed: isPatientConfirmed, resetPatient } = usePatient();
  const { openLog, closeLog } = useCallLog();
  const openDosingTab = useOpenDosingTab();
  return async () => {
    const isConfirmed =
      !openLog ||
      !isPatientConfirmed ||
      (await confirm({
        title: t('dosing.newPatient.title'),
        message: t('dosing.newPatient.message'),
        confirmLabel: t('dosing.newPatient.label'),
      }));
    if (isConfirmed) {
      resetPatient();
      openDosingTab();
      await closeLog();
    }
  };
}
