import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  Banner,
  Button,
  Row,
  ScrollBody,
  SectionHeading,
  Text,
} from '../../components';
import { spacing } from '../../constants/metrics';
import {
  type CapabilityFilter,
  EMPTY_FILTER,
  isFilterActive,
} from '../../domain/hospitals/filter';
import {
  findNearestHospitals,
  SEARCH_RADIUS_KM,
} from '../../domain/hospitals/nearest';
import type { Coordinates } from '../../domain/hospitals/types';
import { useRecords } from '../../hooks/useRecords';
import { useServerNow } from '../../hooks/useServerNow';
import { usePullToSync, useSyncStatus } from '../../hooks/useSyncStatus';
import { formatFilter } from './filterLabels';
import { HospitalCard } from './HospitalCard';
import { HospitalMap } from './HospitalMap';
import { useFormatDistance } from './useFormatDistance';

interface Props {
  origin: Coordinates;
  filter: CapabilityFilter;
  selectedId: string | undefined;
  onSelect: (hospitalId: string) => void;
  onChangeFilter: (filter: CapabilityFilter) => void;
}

/** Memoized, because its parent renders on every check of the position's age. */
export const NearestList = memo(function NearestList({
  origin,
  filter,
  selectedId,
  onSelect,
  onChangeFilter,
}: Props) {
  const { t } = useTranslation();
  const hospitals = useRecords('hospital');
  const nowMs = useServerNow();
  const { summary, isOffline } = useSyncStatus();
  const pullToSync = usePullToSync();
  const radius = useFormatDistance()(SEARCH_RADIUS_KM);
  const { withinRadius, beyondRadius } = useMemo(
    () => findNearestHospitals(hospitals, origin, filter),
    [hospitals, origin, filter],
  );
  const matches = beyondRadius ? [beyondRadius] : withinRadius;
  const hasFilter = isFilterActive(filter);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  // Otherwise the nearest match could be above the visible rows.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  return (
    <ScrollBody
      ref={scrollView}
      refreshControl={<RefreshControl {...pullToSync} />}
      contentContainerStyle={styles.content}>
      <HospitalMap
        origin={origin}
        matches={matches}
        selectedId={selectedId}
        nowMs={nowMs}
        onSelect={onSelect}
      />
      {hasFilter && (
        <Row style={styles.filterSummary}>
          <Text variant="label" style={styles.filterText}>
            {formatFilter(filter)}
          </Text>
          <Button
            variant="link"
            label={t('hospitals.filter.clear')}
            onPress={() => onChangeFilter(EMPTY_FILTER)}
          />
        </Row>
      )}
      {withinRadius.length === 0 && (
        <Banner
          tone="warning"
          title={t(
            `hospitals.list.${hasFilter ? 'noMatchWithin' : 'noneWithin'}`,
            { radius },
          )}
          message={t(
            `hospitals.list.${beyondRadius ? 'beyondMessage' : 'noMatchMessage'}`,
          )}
        />
      )}
      {beyondRadius && (
        <SectionHeading title={t('hospitals.list.beyond', { radius })} />
      )}
      {isOffline && (
        <Text variant="caption" tone="warning" isCentered>
          {t('hospitals.list.offline', { summary })}
        </Text>
      )}
      {matches.map((match, index) => (
        <HospitalCard
          key={match.hospital.id}
          match={match}
          rank={index + 1}
          isSelected={match.hospital.id === selectedId}
          nowMs={nowMs}
          onPress={() => onSelect(match.hospital.id)}
        />
      ))}
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, gap: spacing.sm },
  filterSummary: { paddingLeft: spacing.xs, marginVertical: -spacing.sm },
  filterText: { flex: 1 },
});
