import { View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../../constants/metrics';

interface StackProps extends ViewProps {
  gap?: SpacingName | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap = 'md',
  isFlexible,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        gap !== 'none' && { gap: spacing[gap] },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ isWrapping, style, ...stackProps }: RowProps) {
  return (
    <Stack
      {...stackProps}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
