import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { GUTTER, spacing } from '../../constants/metrics';
import { Button } from '../controls/Button';
import { TONE_ICONS } from '../display/Banner';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { playResultHaptic } from '../haptics';
import { Row, Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

interface ToastOptions {
  tone: 'success' | 'error' | 'accent';
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  if (options.tone !== 'accent') {
    playResultHaptic(options.tone);
  }
  AccessibilityInfo.announceForAccessibility(
    `${options.title}. ${options.message ?? ''}`,
  );
  const isUrgent = options.tone === 'error' || options.action !== undefined;
  Toast.show({
    type: 'card',
    props: options,
    visibilityTime: isUrgent ? 7000 : 3000,
  });
}

function ToastCard({ tone, title, message, action }: ToastOptions) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <View style={[styles.disc, { backgroundColor: colors.tints[tone] }]}>
        <Icon icon={TONE_ICONS[tone]} tone={tone} />
      </View>
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {!!message && (
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        )}
      </Stack>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would find it.
const renderNothing = () => null;
const toastConfig: ToastConfig = {
  success: renderNothing,
  card: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + spacing.sm} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: 60,
    marginHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px -6px ${colors.backdrop}`,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
