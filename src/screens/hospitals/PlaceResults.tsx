import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  IconSquare,
  RecordRow,
  SectionHeading,
  Text,
} from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceSearch, useRecentPlaces } from '../../hooks/usePlaces';
import type { Place } from '../../services/api/generated';

/** Keeps the matching hospitals within reach of a short scroll. */
const PLACE_COUNT_ABOVE_HOSPITALS = 3;

interface Props {
  query: string;
  hasHospitalResults: boolean;
  onSelect: (place: Place) => void;
}

/** The server's places for `query`, or else the recent places. */
export function PlaceResults({ query, hasHospitalResults, onSelect }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { places, isSearching, error, retry } = usePlaceSearch(query);
  const { recentPlaces, addRecentPlace } = useRecentPlaces();
  const isShowingRecent = query.trim() === '' || !isOnline || !!error;
  const listedPlaces = isShowingRecent
    ? recentPlaces
    : places.slice(
        0,
        hasHospitalResults ? PLACE_COUNT_ABOVE_HOSPITALS : undefined,
      );
  const hasNoPlaces = !isShowingRecent && places.length === 0;

  return (
    <>
      {!isOnline && (
        <Banner
          tone="secondary"
          icon={WifiOff}
          title={t('hospitals.search.offlineTitle')}
          message={t('hospitals.search.offlineMessage')}
        />
      )}
      {error && (
        <Banner
          tone="error"
          title={t('hospitals.search.failed')}
          message={getErrorMessage(error)}>
          <Button
            variant="secondary"
            isCompact
            label={t('common.retry')}
            onPress={retry}
          />
        </Banner>
      )}
      {hasNoPlaces && isSearching && (
        <SectionHeading title={t('hospitals.search.searching')} />
      )}
      {hasNoPlaces && !isSearching && !hasHospitalResults && (
        <EmptyState
          icon={SearchX}
          title={t('hospitals.search.noResults')}
          message={t('hospitals.search.noResultsMessage')}
        />
      )}
      {listedPlaces.length > 0 && (
        <SectionHeading
          title={t(`hospitals.search.${isShowingRecent ? 'recent' : 'places'}`)}
        />
      )}
      {listedPlaces.map((place) => (
        <RecordRow
          key={`${place.name}, ${place.county}`}
          title={place.name}
          subtitle={place.county}
          leading={<IconSquare icon={isShowingRecent ? History : MapPin} />}
          onPress={() => {
            addRecentPlace(place);
            onSelect(place);
          }}
        />
      ))}
      {places.length > 0 && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('hospitals.search.credit')}
        </Text>
      )}
    </>
  );
}
