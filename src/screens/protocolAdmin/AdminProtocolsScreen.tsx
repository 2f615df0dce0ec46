import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  ScrollBody,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAdminProtocols } from '../../hooks/useAdminProtocols';
import { PendingQueryState } from '../shared/PendingQueryState';
import { AdminProtocolList } from './AdminProtocolList';

export function AdminProtocolsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency } = useAccount();
  const query = useAdminProtocols();
  const openEditor = () => navigation.navigate('ProtocolEditor', {});

  function renderContent() {
    if (!query.data) return <PendingQueryState query={query} />;
    if (query.data.length === 0) {
      return (
        <ScrollBody>
          <EmptyState
            icon={BookOpen}
            {...t('protocols.admin.empty', { returnObjects: true })}>
            <Button
              label={t('protocols.admin.import')}
              onPress={() => navigation.navigate('AdminManuals')}
            />
            <Button
              variant="secondary"
              label={t('protocols.admin.create')}
              onPress={openEditor}
            />
          </EmptyState>
        </ScrollBody>
      );
    }
    return (
      <>
        <AdminProtocolList protocols={query.data} onRefresh={query.refetch} />
        <FloatingButton
          accessibilityLabel={t('protocols.admin.create')}
          onPress={openEditor}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <Header title={t('protocols.admin.title')} subtitle={agency?.name} />
      }>
      {renderContent()}
    </Screen>
  );
}
