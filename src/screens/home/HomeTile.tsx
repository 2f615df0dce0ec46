import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import {
  IconSquare,
  Stack,
  Text,
  Touchable,
  useCardStyles,
} from '../../components';
import { spacing } from '../../constants/metrics';

interface Props {
  icon: LucideIcon;
  title: string;
  status: string;
  onPress: () => void;
}

export function HomeTile({ icon, title, status, onPress }: Props) {
  const { card } = useCardStyles();
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={status}
      onPress={() => onPress()}
      style={[card, styles.tile]}>
      <IconSquare icon={icon} size={48} />
      <Stack gap="none">
        <Text variant="row">{title}</Text>
        <Text variant="caption" tone="secondary" isNumeric>
          {status}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: 12, gap: spacing.md },
});
