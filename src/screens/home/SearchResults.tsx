import { useNavigation } from '@react-navigation/native';
import Hospital from 'lucide-react-native/icons/hospital';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconSquare,
  LoadingState,
  RecordRow,
  SectionHeading,
  Stack,
} from '../../components';
import { ProtocolSearchRow } from '../../components/protocols/ProtocolSearchRow';
import { formatVial } from '../../domain/dosing/formatDose';
import {
  listIndications,
  searchMedications,
} from '../../domain/dosing/medicationList';
import { searchHospitalsByName } from '../../domain/hospitals/nameSearch';
import { useAccessText } from '../../hooks/useAccessText';
import { useProtocolSearch } from '../../hooks/useProtocolSearch';
import { useRecords } from '../../hooks/useRecords';

const MAX_PROTOCOL_COUNT = 5;
const MAX_OTHER_COUNT = 3;

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccessText();
  const { results: protocols, isIndexing } = useProtocolSearch(
    query,
    MAX_PROTOCOL_COUNT,
  );
  const medications = searchMedications(useRecords('medication'), query).slice(
    0,
    MAX_OTHER_COUNT,
  );
  const hospitals = searchHospitalsByName(
    useRecords('hospital'),
    query,
    MAX_OTHER_COUNT,
  );

  if (access.state === 'expired') {
    return (
      <EmptyState
        icon={Lock}
        title={t('home.search.lockedTitle')}
        message={access.headline}>
        <Button
          label={t('home.search.seePlans')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </EmptyState>
    );
  }
  if (protocols.length + medications.length + hospitals.length === 0) {
    return isIndexing ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('home.search.emptyTitle')}
        message={t('home.search.emptyMessage')}>
        <Button
          variant="secondary"
          label={t('home.tiles.assistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
      </EmptyState>
    );
  }
  return (
    <Stack gap="sm">
      {medications.length > 0 && (
        <SectionHeading title={t('home.search.medications')} />
      )}
      {medications.map((medication) => (
        <RecordRow
          key={medication.id}
          title={formatVial(medication)}
          subtitle={listIndications(medication).join(', ')}
          leading={<IconSquare icon={Syringe} />}
          onPress={() =>
            navigation.navigate('MedicationDoses', {
              medicationId: medication.id,
            })
          }
        />
      ))}
      {hospitals.length > 0 && (
        <SectionHeading title={t('home.search.hospitals')} />
      )}
      {hospitals.map(({ id, name, address }) => (
        <RecordRow
          key={id}
          title={name}
          subtitle={address}
          leading={<IconSquare icon={Hospital} />}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Hospitals',
              params: { hospitalId: id },
            })
          }
        />
      ))}
      {protocols.length > 0 && (
        <SectionHeading title={t('home.search.protocols')} />
      )}
      {protocols.map((result) => (
        <ProtocolSearchRow
          key={result.protocol.id}
          result={result}
          onPress={(params) => navigation.navigate('ProtocolDetail', params)}
        />
      ))}
    </Stack>
  );
}
