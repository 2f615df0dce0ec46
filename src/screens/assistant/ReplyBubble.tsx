import type { ReactNode } from 'react';

import { createStyles, Logo, Row, Stack } from '../../components';
import { spacing } from '../../constants/metrics';

interface Props {
  /** Takes the width of its content, and not the whole line. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The frame of everything that the assistant says. */
export function ReplyBubble({ isNarrow, children }: Props) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <Logo size={32} />
      <Stack isFlexible={!isNarrow} style={styles.bubble}>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  bubble: {
    padding: spacing.md,
    borderRadius: 18,
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
