import { type StyleProp, View, type ViewStyle } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../constants/metrics';
import { Text } from '../display/Text';
import { playSelectionHaptic } from '../haptics';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="bodyStrong"
              tone={isSelected ? 'onAccent' : 'secondary'}
              isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accentFill },
}));
