import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  Row,
  RowSeparator,
  SearchField,
  SectionHeading,
  Stack,
  useContentPadding,
} from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import type { DevicePosition } from '../../hooks/useDevicePosition';
import { useHospitalsByName } from '../../hooks/useHospitalsByName';
import { useServerNow } from '../../hooks/useServerNow';
import { HospitalRow } from '../shared/HospitalRow';
import { LocationPrompt } from './LocationPrompt';
import type { NamedOrigin } from './origin';
import { PlaceResults } from './PlaceResults';

interface Props {
  query: string;
  device: DevicePosition;
  onChangeQuery: (query: string) => void;
  onSelectPlace: (place: NamedOrigin) => void;
  onOpenHospital: (hospitalId: string) => void;
  /** Undefined while there is no origin to return to. */
  onCancel: (() => void) | undefined;
}

export function OriginSearch({
  query,
  device,
  onChangeQuery,
  onSelectPlace,
  onOpenHospital,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const hospitals = useHospitalsByName(query);
  const nowMs = useServerNow();
  const padding = useContentPadding();
  const header = (
    <Stack gap="sm" style={styles.listHeader}>
      {!onCancel && query === '' && <LocationPrompt device={device} />}
      <PlaceResults
        query={query}
        hasHospitalResults={hospitals.length > 0}
        onSelect={onSelectPlace}
      />
      {hospitals.length > 0 && (
        <SectionHeading title={t('hospitals.search.hospitals')} />
      )}
    </Stack>
  );
  return (
    <>
      <Row gap="xs" style={styles.searchBar}>
        <Stack isFlexible>
          <SearchField
            accessibilityLabel={t('hospitals.search.field')}
            autoFocus={!!onCancel}
            value={query}
            onChangeText={onChangeQuery}
          />
        </Stack>
        {onCancel && (
          <Button
            variant="link"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
      </Row>
      <FlashList
        data={hospitals}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <HospitalRow
            hospital={item}
            nowMs={nowMs}
            onPress={() => {
              Keyboard.dismiss();
              onOpenHospital(item.id);
            }}
          />
        )}
        ListHeaderComponent={header}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={{ ...padding, paddingTop: spacing.xs }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  listHeader: { paddingBottom: spacing.sm },
});
