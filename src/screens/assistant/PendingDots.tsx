import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, Row } from '../../components';
import { spacing } from '../../constants/metrics';

const PULSE_DURATION_MS = 450;
const DELAYS_MS = [0, 150, 300];

/** Reanimated skips the pulse when the system asks for reduced motion. */
function Dot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(pulse, -1, true)));
  }, [opacity, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function PendingDots() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('assistant.pending')}
      style={styles.row}>
      {DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { padding: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
