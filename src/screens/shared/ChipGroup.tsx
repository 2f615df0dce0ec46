import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components';
import { spacing } from '../../constants/metrics';

/** Chips on as many lines as they need. Their touch targets already space the lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping gap="none" style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: spacing.sm } });
