import { useWindowDimensions } from 'react-native';

import { Stack, Text } from '../../../components';

const NARROW_WINDOW_WIDTH = 360;
const MAX_SINGLE_VALUE_LENGTH = 9;
const MAX_RANGE_LENGTH = 16;

// A nested line height replaces that of the whole line, so both parts share it.
function createSize(numberSize: number, unitSize: number) {
  const lineHeight = Math.round(numberSize * 1.2);
  return {
    number: { fontSize: numberSize, lineHeight },
    unit: { fontSize: unitSize, lineHeight, letterSpacing: -0.3 },
  };
}

/** The largest size at which the unit stays on the line of its number. */
function selectSize(value: string, isNarrow: boolean) {
  if (value.length > MAX_RANGE_LENGTH && isNarrow) {
    return createSize(26, 17);
  }
  return isNarrow || value.length > MAX_SINGLE_VALUE_LENGTH
    ? createSize(32, 20)
    : createSize(42, 22);
}

interface Props {
  label: string;
  /** A number or a range, a space and the unit. */
  value: string;
  tone: 'text' | 'accent';
}

export function Figure({ label, value, tone }: Props) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const unitIndex = value.lastIndexOf(' ');
  const size = selectSize(value, isNarrow);
  return (
    <Stack
      gap="none"
      accessible
      aria-label={`${label}, ${value}`}
      style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text
        variant="display"
        tone={tone}
        isNumeric
        maxFontSizeMultiplier={1.5}
        style={size.number}>
        {value.slice(0, unitIndex)}
        <Text
          variant="display"
          tone={tone}
          maxFontSizeMultiplier={1.5}
          style={size.unit}>
          {value.slice(unitIndex)}
        </Text>
      </Text>
    </Stack>
  );
}
