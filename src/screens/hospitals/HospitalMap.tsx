import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, Icon, Row, Text, useTheme } from '../../components';
import { spacing } from '../../constants/metrics';
import type { HospitalMatch } from '../../domain/hospitals/nearest';
import { computeNearestRegion } from '../../domain/hospitals/region';
import { isOnDiversion } from '../../domain/hospitals/status';
import type { Coordinates } from '../../domain/hospitals/types';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { MapMarker } from '../../services/device/map';
import { useServices } from '../../store/contexts';
import { RankDisc } from './RankDisc';

const WINDOW_HEIGHT_FRACTION = 0.21;

interface Props {
  origin: Coordinates;
  matches: HospitalMatch[];
  selectedId: string | undefined;
  nowMs: number;
  onSelect: (hospitalId: string) => void;
}

export function HospitalMap({
  origin,
  matches,
  selectedId,
  nowMs,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const { map } = useServices();
  const { isOffline } = useSyncStatus();
  const { isDark } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();

  if (!map.isConfigured || isOffline) {
    return (
      <Row style={[styles.frame, styles.note]}>
        <Icon icon={MapIcon} tone="secondary" />
        <Text variant="caption" tone="secondary" style={styles.noteText}>
          {t(
            map.isConfigured
              ? 'hospitals.map.offline'
              : 'hospitals.map.unavailable',
          )}
        </Text>
      </Row>
    );
  }

  const hospitals = matches.map(({ hospital }) => hospital);
  const markers = hospitals.map((hospital, index): MapMarker => ({
    id: hospital.id,
    lat: hospital.lat,
    lng: hospital.lng,
    accessibilityLabel: t('hospitals.map.marker', {
      rank: index + 1,
      name: hospital.name,
    }),
    zIndex: hospitals.length - (hospital.id === selectedId ? -1 : index),
    icon: (
      <RankDisc
        rank={index + 1}
        isOnDiversion={isOnDiversion(hospital, nowMs)}
        isSelected={hospital.id === selectedId}
      />
    ),
    onPress: () => onSelect(hospital.id),
  }));
  const originMarker: MapMarker = {
    id: 'origin',
    lat: origin.lat,
    lng: origin.lng,
    accessibilityLabel: t('hospitals.map.origin'),
    zIndex: 0,
    icon: <View style={styles.origin} />,
  };
  return (
    <View style={[styles.frame, { height: height * WINDOW_HEIGHT_FRACTION }]}>
      <map.View
        region={computeNearestRegion(origin, matches)}
        markers={[originMarker, ...markers]}
        isDark={isDark}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  note: { padding: spacing.md },
  noteText: { flex: 1 },
  origin: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 5,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));
