import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
} from '@react-navigation/native';
import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { AgencyDataState } from '../shared/AgencyDataState';
import { AgencyHeader } from '../shared/AgencyHeader';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { HospitalFinder } from './HospitalFinder';

type Routes = { Hospitals: { hospitalId?: string } | undefined };

export function HospitalsScreen({ route }: { route: RouteProp<Routes> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setParams } = useNavigation<NavigationProp<Routes>>();
  const hasHospitals = useRecords('hospital').length > 0;
  return (
    <Screen
      header={
        <AgencyHeader
          title={t('common.tabs.Hospitals')}
          actions={<MedicalControlButton isInHeader />}
        />
      }>
      {hasHospitals ? (
        <HospitalFinder
          openHospitalId={route.params?.hospitalId}
          onOpenHospital={(hospitalId) => setParams({ hospitalId })}
        />
      ) : (
        <ScrollBody>
          <AgencyDataState
            icon={Hospital}
            noAgency={t('hospitals.noAgency', { returnObjects: true })}
            empty={t('hospitals.empty', { returnObjects: true })}
            adminAction={{
              label: t('hospitals.empty.add'),
              onPress: () => navigation.navigate('AdminHospitals'),
            }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
