import Plus from 'lucide-react-native/icons/plus';

import { GLOVED_TOUCH_TARGET, GUTTER } from '../../constants/metrics';
import { Icon } from '../display/Icon';
import { useBottomInset } from '../layout/useBottomInset';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

interface Props {
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingButton({ accessibilityLabel, onPress }: Props) {
  const styles = useStyles();
  const bottom = useBottomInset() + GUTTER;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}>
      <Icon icon={Plus} size={28} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    width: GLOVED_TOUCH_TARGET,
    height: GLOVED_TOUCH_TARGET,
    borderRadius: GLOVED_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    boxShadow: colors.accentGlow,
  },
}));
