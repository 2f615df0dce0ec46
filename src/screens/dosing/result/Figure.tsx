import { StyleSheet, useWindowDimensions } from 'react-native';

import { Stack, Text } from '../../../components';

const NARROW_WINDOW_WIDTH = 360;

interface Props {
  label: string;
  /** A number or a range, a space and the unit. */
  value: string;
  tone: 'text' | 'accent';
}

export function Figure({ label, value, tone }: Props) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const unitIndex = value.lastIndexOf(' ');
  const isRange = value.indexOf(' ') < unitIndex;
  return (
    <Stack
      gap="none"
      accessible
      aria-label={`${label}, ${value}`}
      style={styles.figure}>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text
        variant="display"
        tone={tone}
        isNumeric
        maxFontSizeMultiplier={1.5}
        style={!isNarrow && !isRange && styles.large}>
        {value.slice(0, unitIndex)}
        <Text
          variant="display"
          tone={tone}
          maxFontSizeMultiplier={1.5}
          style={[styles.unit, !isNarrow && !isRange && styles.largeUnit]}>
          {value.slice(unitIndex)}
        </Text>
      </Text>
    </Stack>
  );
}

// A nested line height would replace that of the whole line, so both parts share it.
const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
  unit: { fontSize: 20, letterSpacing: -0.3 },
  large: { fontSize: 42, lineHeight: 50 },
  largeUnit: { fontSize: 22, lineHeight: 50 },
});
