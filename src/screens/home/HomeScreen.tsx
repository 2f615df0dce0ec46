import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Row, Screen, ScrollBody } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { AgencyHeader } from '../shared/AgencyHeader';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { HomeTile } from './HomeTile';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const { summary } = useSyncStatus();
  return (
    <Screen
      header={
        <AgencyHeader
          title={t('common.appName')}
          actions={<MedicalControlButton isInHeader />}
        />
      }>
      <ScrollBody>
        <Row isWrapping>
          <HomeTile
            icon={Plus}
            title={t('home.tiles.assistant')}
            status={summary}
            onPress={() => navigation.navigate('Assistant')}
          />
          <HomeTile
            icon={Plus}
            title={t('home.tiles.narrative')}
            status=""
            onPress={() => navigation.navigate('Narrative')}
          />
          <HomeTile
            icon={Plus}
            title={t('home.tiles.shifts')}
            status=""
            onPress={() => navigation.navigate('Shifts')}
          />
          <HomeTile
            icon={Plus}
            title={t('home.tiles.certifications')}
            status=""
            onPress={() => navigation.navigate('Certifications')}
          />
          {isAdmin && (
            <HomeTile
              icon={Plus}
              title={t('home.tiles.admin')}
              status=""
              onPress={() => navigation.navigate('AdminConsole')}
            />
          )}
        </Row>
      </ScrollBody>
    </Screen>
  );
}
