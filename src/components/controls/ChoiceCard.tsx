import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/metrics';
import { Icon, IconSquare } from '../display/Icon';
import { Text } from '../display/Text';
import { playSelectionHaptic } from '../haptics';
import { Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  description?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceCard({
  title,
  description,
  icon,
  trailing,
  isSelected,
  onSelect,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      accessibilityLabel={description ? `${title}, ${description}` : title}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      style={[styles.card, isSelected && styles.selectedCard]}>
      {icon && <IconSquare icon={icon} />}
      <Stack gap="none" isFlexible>
        <Text variant="row">{title}</Text>
        {!!description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing}
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        {isSelected && <Icon icon={Check} size={16} tone="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    minHeight: 80,
    padding: spacing.lg,
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  selectedCard: {
    borderColor: colors.accentFill,
    backgroundColor: colors.tints.accent,
  },
  disc: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDisc: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
}));
