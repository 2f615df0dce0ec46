import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone | 'text';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone = 'text',
  isDisabled,
}: Props) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon icon={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
