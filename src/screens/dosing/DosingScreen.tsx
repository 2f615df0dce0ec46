import { useTranslation } from 'react-i18next';

import { LoadingState, Screen } from '../../components';
import { AgencyHeader } from '../shared/AgencyHeader';

export function DosingScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<AgencyHeader title={t('common.tabs.Dosing')} />}>
      <LoadingState />
    </Screen>
  );
}
