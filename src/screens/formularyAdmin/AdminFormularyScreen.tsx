import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  IconButton,
  Screen,
  ScrollBody,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAdminMedications } from '../../hooks/useFormularyAdmin';
import { PendingQueryState } from '../shared/PendingQueryState';
import { AdminMedicationList } from './AdminMedicationList';

export function AdminFormularyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency } = useAccount();
  const query = useAdminMedications();
  const openEditor = () => navigation.navigate('MedicationEditor', {});
  const openImport = () => navigation.navigate('FormularyImport');
  const importLabel = t('formulary.import.action');

  function renderContent() {
    if (!query.data) {
      return <PendingQueryState query={query} />;
    }
    if (query.data.length === 0) {
      return (
        <ScrollBody>
          <EmptyState
            icon={Pill}
            {...t('formulary.empty', { returnObjects: true })}>
            <Button label={importLabel} onPress={openImport} />
            <Button
              variant="secondary"
              label={t('formulary.add')}
              onPress={openEditor}
            />
          </EmptyState>
        </ScrollBody>
      );
    }
    return (
      <>
        <AdminMedicationList medications={query.data} />
        <FloatingButton
          accessibilityLabel={t('formulary.add')}
          onPress={openEditor}
        />
      </>
    );
  }

  const importButton = !!query.data?.length && (
    <IconButton
      icon={FileUp}
      tone="accent"
      accessibilityLabel={importLabel}
      onPress={openImport}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={t('formulary.title')}
          subtitle={agency?.name}
          actions={importButton}
        />
      }>
      {renderContent()}
    </Screen>
  );
}
