import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

interface Props extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a native picker. */
export function PickerField({
  value,
  placeholder = '',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: Props) {
  const styles = useFieldStyles();
  const displayedText = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={`${fieldProps.label}, ${displayedText}`}
        onPress={() => onPress()}
        style={[styles.frame, !!fieldProps.error && styles.invalid]}>
        <Text
          tone={value === undefined ? 'secondary' : 'text'}
          style={{ flex: 1, fontSize: 16, paddingVertical: 14 }}>
          {displayedText}
        </Text>
        <View style={styles.trailing}>
          <Icon icon={icon} tone="secondary" />
        </View>
      </Touchable>
    </Field>
  );
}
