import { useNavigation } from '@react-navigation/native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import {
  Header,
  Screen,
  ScrollBody,
  SettingsGroup,
  SettingsRow,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';

const ROW_GROUPS = [
  {
    title: 'content',
    rows: [
      { key: 'protocols', route: 'AdminProtocols', icon: BookOpen },
      { key: 'manuals', route: 'AdminManuals', icon: FileUp },
      { key: 'formulary', route: 'AdminFormulary', icon: Pill },
      { key: 'hospitals', route: 'AdminHospitals', icon: Hospital },
    ],
  },
  {
    title: 'agency',
    rows: [
      { key: 'details', route: 'AdminAgency', icon: Ambulance },
      { key: 'members', route: 'AdminMembers', icon: Users },
    ],
  },
] as const;

export function AdminConsoleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency } = useAccount();
  return (
    <Screen
      header={
        <Header title={t('agencyAdmin.title')} subtitle={agency?.name} />
      }>
      <ScrollBody>
        <AdminOfflineBanner />
        {ROW_GROUPS.map(({ title, rows }) => (
          <SettingsGroup key={title} title={t(`agencyAdmin.${title}`)}>
            {rows.map(({ key, route, icon }) => (
              <SettingsRow
                key={key}
                icon={icon}
                label={t(`agencyAdmin.${key}.label`)}
                description={t(`agencyAdmin.${key}.description`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </SettingsGroup>
        ))}
      </ScrollBody>
    </Screen>
  );
}
