import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import {
  createStyles,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { GLOVED_TOUCH_TARGET, spacing } from '../../constants/metrics';
import {
  isPositionApproximate,
  isPositionStale,
} from '../../domain/hospitals/position';
import { formatAge } from '../../localization/formatAge';
import type { Origin } from './origin';
import { useFormatDistance } from './useFormatDistance';

interface Props {
  origin: Origin;
  nowMs: number;
  onSearch: () => void;
  onUseDevice: () => void;
}

function useOriginDescription(origin: Origin, nowMs: number) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  if ('name' in origin) {
    return {
      icon: MapPin,
      title: t('hospitals.origin.place', { name: origin.name }),
      warning: t('hospitals.origin.notDevice'),
    };
  }
  const warnings = [];
  if (isPositionStale(origin, nowMs)) {
    const age = formatAge(origin.measuredAt, nowMs);
    warnings.push(t('hospitals.origin.stale', { age }));
  }
  if (isPositionApproximate(origin)) {
    warnings.push(
      origin.accuracyMeters === null
        ? t('hospitals.origin.approximate')
        : t('hospitals.origin.approximateBy', {
            distance: formatDistance(origin.accuracyMeters / 1000),
          }),
    );
  }
  return {
    icon: warnings.length > 0 ? TriangleAlert : LocateFixed,
    title: t('hospitals.origin.device'),
    warning: warnings.join(' · '),
  };
}

/** Names the point from which the distances are measured. */
export function OriginBar({ origin, nowMs, onSearch, onUseDevice }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, title, warning } = useOriginDescription(origin, nowMs);
  const caption = warning || t('hospitals.origin.current');
  return (
    <Row gap="none" style={styles.bar}>
      <Touchable
        accessibilityLabel={`${title}, ${caption}, ${t('hospitals.origin.change')}`}
        onPress={() => onSearch()}
        style={styles.button}>
        <Icon icon={icon} tone={warning ? 'warning' : 'accent'} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone={warning ? 'warning' : 'secondary'}>
            {caption}
          </Text>
        </Stack>
        <Icon icon={Search} size={22} tone="secondary" />
      </Touchable>
      {'name' in origin && (
        <IconButton
          icon={LocateFixed}
          tone="accent"
          accessibilityLabel={t('hospitals.origin.useDevice')}
          onPress={onUseDevice}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    minHeight: GLOVED_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
