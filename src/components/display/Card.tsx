import type { ComponentProps } from 'react';

import { spacing } from '../../constants/metrics';
import { Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';

export const useCardStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
}));

export function Card({ style, ...stackProps }: ComponentProps<typeof Stack>) {
  const styles = useCardStyles();
  return <Stack {...stackProps} style={[styles.card, style]} />;
}
