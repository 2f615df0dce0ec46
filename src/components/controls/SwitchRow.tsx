import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { spacing } from '../../constants/metrics';
import { IconSquare } from '../display/Icon';
import { Text } from '../display/Text';
import { playSelectionHaptic } from '../haptics';
import { Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';
import { Switch } from 'react-native-paper';

interface Props {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target, since a switch is too small for a glove. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.row}>
      {icon && <IconSquare icon={icon} size={32} />}
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        {!!description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Stack>
      <View aria-hidden style={styles.switch}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: 58,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  switch: { pointerEvents: 'none' },
}));
