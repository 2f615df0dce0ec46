import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, useAndroidBack } from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import { EMPTY_FILTER } from '../../domain/hospitals/filter';
import { useAccount } from '../../hooks/useAccount';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useRecord } from '../../hooks/useRecords';
import { FilterChips } from './FilterChips';
import { HospitalSheet } from './HospitalSheet';
import { NearestList } from './NearestList';
import type { NamedOrigin } from './origin';
import { OriginBar } from './OriginBar';
import { OriginSearch } from './OriginSearch';

interface Props {
  /** The hospital whose detail sheet is open. */
  openHospitalId: string | undefined;
  onOpenHospital: (hospitalId: string | undefined) => void;
}

export function HospitalFinder({ openHospitalId, onOpenHospital }: Props) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isAdmin } = useAccount();
  const openHospital = useRecord('hospital', openHospitalId);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedId, setSelectedId] = useState<string>();
  const [chosenOrigin, setChosenOrigin] = useState<NamedOrigin | null>(null);
  // Null outside the search, so an arriving position never interrupts typing.
  const [query, setQuery] = useState<string | null>(null);
  const device = useDevicePosition(isFocused && chosenOrigin === null);
  const origin = chosenOrigin ?? device.position;
  useAndroidBack(() => setQuery(null), isFocused && query !== null);

  function chooseOrigin(nextOrigin: NamedOrigin) {
    setChosenOrigin(nextOrigin);
    setQuery(null);
    onOpenHospital(undefined);
  }

  const selectHospital = useCallback(
    (hospitalId: string) => {
      setSelectedId(hospitalId);
      onOpenHospital(hospitalId);
    },
    [onOpenHospital],
  );

  function editHospital() {
    onOpenHospital(undefined);
    navigation.navigate('HospitalEditor', { hospitalId: openHospitalId });
  }

  return (
    <>
      {origin === null || query !== null ? (
        <OriginSearch
          query={query ?? ''}
          device={device}
          onChangeQuery={setQuery}
          onSelectPlace={chooseOrigin}
          onOpenHospital={selectHospital}
          onCancel={origin ? () => setQuery(null) : undefined}
        />
      ) : (
        <>
          <Stack gap="xs" style={styles.controls}>
            <OriginBar
              origin={origin}
              nowMs={device.nowMs}
              onSearch={() => setQuery('')}
              onUseDevice={() => setChosenOrigin(null)}
            />
            <FilterChips filter={filter} onChange={setFilter} />
          </Stack>
          <NearestList
            origin={origin}
            filter={filter}
            selectedId={selectedId}
            onSelect={selectHospital}
            onChangeFilter={setFilter}
          />
        </>
      )}
      {openHospital && isFocused && (
        <HospitalSheet
          hospital={openHospital}
          origin={origin}
          onUseAsOrigin={() => chooseOrigin(openHospital)}
          onEdit={isAdmin ? editHospital : undefined}
          onClose={() => onOpenHospital(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: spacing.md },
});
