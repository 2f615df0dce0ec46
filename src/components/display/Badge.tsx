import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { Row } from '../layout/Stack';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'accent', icon }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors.tints[tone] }]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 6,
    maxWidth: '100%',
  },
  label: { fontSize: 12, flexShrink: 1 },
});
