import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../components';
import type { Tone } from '../../constants/palettes';

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

export function Note({ icon, text, tone = 'secondary' }: Props) {
  return (
    <Row gap="sm" aria-live="polite">
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
