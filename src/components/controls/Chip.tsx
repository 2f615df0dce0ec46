import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { GUTTER, spacing, TOUCH_TARGET } from '../../constants/metrics';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { playSelectionHaptic } from '../haptics';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Omit for a chip that is an action and has no selected state. */
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const leadingIcon = isSelected ? Check : icon;
  const tone = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon icon={leadingIcon} size={16} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** A scrolling line of chips that extends over its parent's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 40,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.tints.accent,
  },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { paddingHorizontal: GUTTER, gap: spacing.sm },
}));
