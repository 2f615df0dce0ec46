import { useTranslation } from 'react-i18next';

import { Button, RootHeader, Screen, ScrollBody } from '../../components';
import { useSignOut } from '../../hooks/useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen header={<RootHeader title={t('common.tabs.Settings')} />}>
      <ScrollBody>
        <Button label={t('settings.signOut.title')} onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
