import { StyleSheet } from 'react-native';

import { Row } from '../layout/Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: Props) {
  return (
    <Row accessible style={styles.row}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" isNumeric style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
