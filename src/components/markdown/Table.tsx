import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/metrics';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';

/** The width of a digit at the body size, so that no number wraps inside itself. */
const CHARACTER_WIDTH = 9.5;
const CELL_PADDING = spacing.sm;

export function Table({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  return (
    <Stack gap="xs" style={styles.container}>
      {/* A column can be hidden exactly at the edge, where nothing else reveals it. */}
      {contentWidth > viewportWidth + 1 && (
        <Row gap="xs">
          <Icon icon={MoveHorizontal} size={16} tone="secondary" />
          <Text variant="caption" tone="secondary">
            {t('protocols.markdown.swipeTable')}
          </Text>
        </Row>
      )}
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) =>
          setViewportWidth(nativeEvent.layout.width)
        }
        onContentSizeChange={setContentWidth}
        style={styles.frame}
        contentContainerStyle={styles.rows}>
        {children}
      </ScrollView>
    </Stack>
  );
}

interface RowProps {
  isFirst: boolean;
  children: ReactNode;
}

export function TableRow({ isFirst, children }: RowProps) {
  const styles = useStyles();
  return <View style={[styles.row, !isFirst && styles.rule]}>{children}</View>;
}

interface CellProps {
  isHeader: boolean;
  /** The same for every cell of a column, which aligns the rows. */
  characterCount: number;
  children: ReactNode;
}

export function TableCell({ isHeader, characterCount, children }: CellProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = characterCount * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
  return (
    <View
      style={[
        styles.cell,
        isHeader && styles.header,
        { width, flexGrow: characterCount },
      ]}>
      <Text variant={isHeader ? 'label' : 'body'}>{children}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { marginVertical: spacing.xs },
  frame: {
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  rows: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  rule: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  cell: { padding: CELL_PADDING },
  header: { backgroundColor: colors.inset },
}));
