import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  Screen,
  ScrollBody,
} from '../../components';
import { useOpenDosingTab } from './patient/useNewPatient';

/** Replaces a medication or a dose that a sync removed while it was open. */
export function FormularyChangedScreen() {
  const { t } = useTranslation();
  const openDosingTab = useOpenDosingTab();
  return (
    <Screen header={<Header title={t('common.tabs.Dosing')} />}>
      <ScrollBody>
        <EmptyState
          icon={RefreshCw}
          title={t('dosing.removed.title')}
          message={t('dosing.removed.message')}>
          <Button label={t('dosing.removed.action')} onPress={openDosingTab} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
