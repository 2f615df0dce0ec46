import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Icon,
  IconSquare,
  Stack,
  Text,
  Touchable,
  useCardStyles,
} from '../../components';
import { spacing } from '../../constants/metrics';

// Below this width, in units of the text size, a title does not fit half a row.
const MIN_TWO_COLUMN_WIDTH = 315;

interface Props {
  icon: LucideIcon;
  title: string;
  status: string;
  /** Takes a whole row. */
  isWide?: boolean;
  onPress: () => void;
}

export function HomeTile({ icon, title, status, isWide, onPress }: Props) {
  const { card } = useCardStyles();
  const { width, fontScale } = useWindowDimensions();
  const isRow = isWide ?? width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={status}
      onPress={() => onPress()}
      style={[card, styles.tile, isRow && styles.row]}>
      <IconSquare icon={icon} size={48} />
      <Stack gap="none" isFlexible={isRow}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" tone="secondary" isNumeric>
          {status}
        </Text>
      </Stack>
      {isRow && <Icon icon={ChevronRight} tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingRight: spacing.md,
    paddingVertical: 14,
    borderRadius: 12,
    gap: spacing.sm,
  },
  row: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
