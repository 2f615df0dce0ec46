import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label and visible press feedback. */
export function Touchable({ style, disabled, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
