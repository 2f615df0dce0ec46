import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { Touchable } from '../controls/Touchable';
import { Stack } from '../layout/Stack';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  secondary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  onPress,
  children,
}: Props) {
  const { colors } = useTheme();
  const style = [styles.banner, { backgroundColor: colors.tints[tone] }];
  const content = (
    <>
      <View style={!!children && styles.topAligned}>
        <Icon icon={icon} tone={tone} />
      </View>
      <Stack gap="sm" isFlexible>
        <View>
          <Text
            variant="bodyStrong"
            tone={tone === 'secondary' ? 'text' : tone}>
            {title}
          </Text>
          {!!message && <Text variant="caption">{message}</Text>}
        </View>
        {children}
      </Stack>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={message ? `${title}, ${message}` : title}
      onPress={() => onPress()}
      style={style}>
      {content}
      <Icon icon={ChevronRight} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    padding: spacing.md,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  topAligned: { alignSelf: 'flex-start', marginTop: 1 },
});
