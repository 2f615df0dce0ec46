import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components';
import { useAdminMedication } from '../../hooks/useFormularyAdmin';
import { getErrorStatus } from '../../services/api/errors';
import { PendingQueryState } from '../shared/PendingQueryState';
import type { ScreenProps } from '../shared/screenProps';
import { MedicationReview } from './review/MedicationReview';

export function AdminMedicationScreen({
  route,
}: ScreenProps<'AdminMedication'>) {
  const { t } = useTranslation();
  const query = useAdminMedication(route.params.medicationId);
  if (!query.data || getErrorStatus(query.error) === 404) {
    return (
      <Screen header={<Header title={t('formulary.title')} />}>
        <PendingQueryState
          query={query}
          notFound={t('formulary.deleted', { returnObjects: true })}
        />
      </Screen>
    );
  }
  return (
    // The key resets the tenfold confirmation when another revision arrives.
    <MedicationReview
      key={query.data.revision}
      detail={query.data}
      onStale={() => void query.refetch()}
    />
  );
}
