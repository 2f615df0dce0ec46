import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface Props {
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  accessibilityLabel: string;
  tone?: 'accentFill' | 'success' | 'warning' | 'error';
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'accentFill',
}: Props) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.cardBorder }]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
