import { useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ScrollBody } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { AgencyDataState } from '../shared/AgencyDataState';
import { AgencyHeader } from '../shared/AgencyHeader';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { MedicationList } from './MedicationList';
import { PatientScreen } from './patient/PatientScreen';

export function DosingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medications = useRecords('medication');

  function renderHeader(onBack?: () => void) {
    const headerProps = {
      title: t('common.tabs.Dosing'),
      actions: <MedicalControlButton isInHeader />,
    };
    return onBack ? (
      <Header {...headerProps} onBack={onBack} />
    ) : (
      <AgencyHeader {...headerProps} />
    );
  }

  if (medications.length === 0) {
    return (
      <Screen header={renderHeader()}>
        <ScrollBody>
          <AgencyDataState
            icon={Syringe}
            noAgency={t('dosing.noAgency', { returnObjects: true })}
            empty={t('dosing.empty', { returnObjects: true })}
            adminAction={{
              label: t('dosing.empty.adminAction'),
              onPress: () => navigation.navigate('AdminFormulary'),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <PatientScreen renderHeader={renderHeader} weightRequirement="suggested">
      <MedicationList medications={medications} />
    </PatientScreen>
  );
}
