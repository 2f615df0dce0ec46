import { useMemo } from 'react';

import { spacing } from '../../constants/metrics';
import { fonts } from '../../constants/typography';
import { getSectionMarkdown } from '../../domain/protocols/sections';
import type { ProtocolSearchResult } from '../../domain/search/ProtocolIndex';
import { Touchable } from '../controls/Touchable';
import { useCardStyles } from '../display/Card';
import { IconSquare } from '../display/Icon';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { getCategoryIcon } from './categoryIcons';
import { Highlights } from './Highlights';

interface Props {
  result: ProtocolSearchResult;
  /** Receives the params of the ProtocolDetail route. */
  onPress: (params: { protocolId: string; sectionAnchor?: string }) => void;
}

export function ProtocolSearchRow({ result, onPress }: Props) {
  const styles = useStyles();
  const { card } = useCardStyles();
  const { protocol, section, highlighter } = result;
  const snippet = useMemo(
    () =>
      section &&
      highlighter.createSnippet(getSectionMarkdown(protocol, section)),
    [protocol, section, highlighter],
  );
  const subtitle = section?.heading ?? protocol.category;
  return (
    <Touchable
      accessibilityLabel={[protocol.title, subtitle, snippet?.text]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        onPress({ protocolId: protocol.id, sectionAnchor: section?.anchor })
      }
      style={[card, styles.row]}>
      <Row>
        <IconSquare icon={getCategoryIcon(protocol.category)} />
        <Stack gap="none" isFlexible>
          <Text variant="row">
            <Highlights
              value={highlighter.highlightMatches(protocol.title)}
              highlightStyle={styles.titleMatch}
            />
          </Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </Stack>
      </Row>
      {/* No line limit: an ellipsis could turn "0.2 mg/kg" into "0.2 mg…". */}
      {!!snippet?.text && (
        <Text>
          <Highlights value={snippet} highlightStyle={styles.snippetMatch} />
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: spacing.md, borderRadius: 12, gap: spacing.sm },
  titleMatch: { color: colors.accent },
  snippetMatch: {
    fontFamily: fonts.semibold,
    color: colors.accent,
    backgroundColor: colors.tints.accent,
  },
}));
