import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components';

/** Form fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flex: 1 },
});
