import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/metrics';
import { Row } from '../layout/Stack';
import { Text } from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: Props) {
  return (
    <Row style={styles.row}>
      <Text
        variant="overline"
        tone="secondary"
        role="heading"
        style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
