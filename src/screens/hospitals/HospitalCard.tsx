import { useTranslation } from 'react-i18next';

import {
  Card,
  createStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { spacing } from '../../constants/metrics';
import type { HospitalMatch } from '../../domain/hospitals/nearest';
import { isOnDiversion } from '../../domain/hospitals/status';
import {
  formatCapabilities,
  formatDiversion,
  formatRestrictions,
} from '../shared/hospitalLabels';
import { HospitalActions } from './HospitalActions';
import { HospitalSummary } from './HospitalSummary';
import { RankDisc } from './RankDisc';
import { useFormatDistance } from './useFormatDistance';

interface Props {
  match: HospitalMatch;
  rank: number;
  isSelected: boolean;
  nowMs: number;
  onPress: () => void;
}

export function HospitalCard({
  match: { hospital, distanceKm },
  rank,
  isSelected,
  nowMs,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const distance = useFormatDistance()(distanceKm);
  const isDiverting = isOnDiversion(hospital, nowMs);
  const accessibilityLabel = [
    hospital.name,
    t('hospitals.list.distance', { distance }),
    ...(isDiverting ? [formatDiversion(hospital, nowMs)] : []),
    ...formatRestrictions(hospital),
    ...formatCapabilities(hospital),
  ].join(', ');
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={styles.details}>
        <Row gap="sm">
          <RankDisc
            rank={rank}
            isOnDiversion={isDiverting}
            isSelected={isSelected}
          />
          <Text variant="row" style={styles.name}>
            {hospital.name}
          </Text>
          <Stack gap="none" style={styles.distance}>
            <Text variant="section" isNumeric>
              {distance}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('hospitals.list.straightLine')}
            </Text>
          </Stack>
        </Row>
        <HospitalSummary hospital={hospital} nowMs={nowMs} />
      </Touchable>
      <HospitalActions hospital={hospital} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.md },
  selected: { borderColor: colors.accentFill },
  details: { gap: spacing.sm },
  name: { flex: 1 },
  distance: { maxWidth: '40%', alignItems: 'flex-end' },
}));
