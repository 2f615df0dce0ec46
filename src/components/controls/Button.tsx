import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import {
  GLOVED_TOUCH_TARGET,
  spacing,
  TOUCH_TARGET,
} from '../../constants/metrics';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  destructive: 'error',
  link: 'accent',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  /** 48 pt high instead of 56. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  const isSmall = isCompact ?? variant === 'link';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.base, isSmall && styles.compact, styles[variant], style]}>
      {variant === 'primary' && (
        <LinearGradient
          colors={colors.accentGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy ? (
        <ActivityIndicator size={22} color={colors[tone]} />
      ) : (
        <>
          {icon && <Icon icon={icon} tone={tone} />}
          <Text
            variant={isSmall ? 'bodyStrong' : 'button'}
            tone={tone}
            isCentered
            style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    minHeight: GLOVED_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  compact: {
    minHeight: TOUCH_TARGET,
    borderRadius: 12,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  tinted: { backgroundColor: colors.tints.accent },
  destructive: { backgroundColor: colors.tints.error },
  link: {},
}));
