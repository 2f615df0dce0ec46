import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconSquare,
  RootHeader,
  Row,
  Screen,
  ScrollBody,
  SettingsGroup,
  SettingsRow,
  Stack,
  Text,
} from '../../components';
import { useAccessText } from '../../hooks/useAccessText';
import { useAccount } from '../../hooks/useAccount';
import { useDeleteAccount } from '../../hooks/useAccountActions';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { PreferencesGroup } from './PreferencesGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, agency, isAdmin } = useAccount();
  const { summary } = useSyncStatus();
  const { headline } = useAccessText();
  const manageSubscription = useManageSubscription();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  return (
    <Screen header={<RootHeader title={t('common.tabs.Settings')} />}>
      <ScrollBody>
        <Card>
          <Row>
            <IconSquare icon={UserRound} size={48} />
            <Stack gap="none" isFlexible>
              <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
                {email}
              </Text>
              <Text variant="caption" tone="secondary">
                {t(
                  isAdmin ? 'settings.roles.admin' : 'settings.roles.provider',
                )}
              </Text>
            </Stack>
          </Row>
        </Card>
        <SettingsGroup title={t('settings.groups.agency')}>
          <SettingsRow
            icon={Ambulance}
            label={agency?.name ?? t('common.noAgency.name')}
            description={t('settings.changeAgency')}
            onPress={() => navigation.navigate('AgencyChoice')}
          />
          <SettingsRow
            icon={RefreshCw}
            label={t('settings.sync.title')}
            description={summary}
            onPress={() => navigation.navigate('SyncStatus')}
          />
          {isAdmin && (
            <SettingsRow
              icon={ShieldCheck}
              label={t('agencyAdmin.title')}
              onPress={() => navigation.navigate('AdminConsole')}
            />
          )}
        </SettingsGroup>
        <PreferencesGroup />
        <SettingsGroup title={t('settings.groups.subscription')}>
          <SettingsRow
            icon={CreditCard}
            label={t('billing.title')}
            description={headline}
            onPress={() => navigation.navigate('Paywall')}
          />
          <SettingsRow
            icon={ExternalLink}
            label={t('billing.manage')}
            onPress={manageSubscription}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.account')}>
          <SettingsRow
            icon={KeyRound}
            label={t('account.changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SettingsRow
            icon={LogOut}
            label={t('settings.signOut.title')}
            onPress={signOut}
          />
          <SettingsRow
            isDestructive
            icon={Trash}
            label={t('settings.deletion.title')}
            onPress={deletion.mutate}
          />
        </SettingsGroup>
        <Text variant="caption" tone="secondary" isCentered>
          {t('settings.version', {
            version: Constants.expoConfig?.version ?? '',
          })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
