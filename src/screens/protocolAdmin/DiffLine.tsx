import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, Row, Text, useTheme } from '../../components';
import { Highlights } from '../../components/protocols/Highlights';
import { spacing } from '../../constants/metrics';
import { fonts } from '../../constants/typography';
import type { DiffRow } from '../../domain/protocols/textDiff';

/** Icons, because a plain + or - would read as part of the clinical text. */
const CHANGE_MARKS = {
  added: { icon: CirclePlus, tone: 'success' },
  removed: { icon: CircleMinus, tone: 'error' },
} as const;
const MARK_SIZE = 18;

export function DiffLine({ row }: { row: DiffRow }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (row.kind === 'collapsed') {
    return (
      <Text
        variant="caption"
        tone="secondary"
        isCentered
        style={styles.collapsed}>
        {t('protocols.diff.collapsed', { count: row.lineCount })}
      </Text>
    );
  }
  if (row.kind === 'unchanged') {
    return (
      <Text tone="secondary" style={[styles.line, styles.unchanged]}>
        {row.text}
      </Text>
    );
  }
  const { icon, tone } = CHANGE_MARKS[row.kind];
  return (
    <Row
      accessible
      aria-label={t(`protocols.diff.${row.kind}`, { text: row.text })}
      gap="sm"
      style={[styles.line, { backgroundColor: colors.tints[tone] }]}>
      <View style={styles.mark}>
        <Icon icon={icon} size={MARK_SIZE} tone={tone} />
      </View>
      <Text style={styles.text}>
        <Highlights
          value={row}
          highlightStyle={[
            styles.changedWord,
            { backgroundColor: colors[tone] },
          ]}
        />
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  line: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  unchanged: { paddingLeft: spacing.md + MARK_SIZE + spacing.sm },
  collapsed: { padding: spacing.xs, backgroundColor: colors.inset },
  mark: { alignSelf: 'flex-start', marginTop: 2 },
  text: { flex: 1 },
  changedWord: { fontFamily: fonts.bold, color: colors.canvas },
}));
