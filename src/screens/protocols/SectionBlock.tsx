import { View } from 'react-native';

import { createStyles, Text } from '../../components';
import { ClinicalMarkdown } from '../../components/markdown/ClinicalMarkdown';
import { GUTTER, spacing } from '../../constants/metrics';
import { splitHeading } from '../../domain/protocols/sections';
import { useOpenLink } from '../../hooks/useOpenLink';

const MARKER_WIDTH = 4;

interface Props {
  heading: string;
  markdown: string;
  isHighlighted: boolean;
}

export function SectionBlock({ heading, markdown, isHighlighted }: Props) {
  const styles = useStyles();
  const openLink = useOpenLink();
  // A reader who jumps here has not seen the headings above, such as "Pediatric".
  const context = markdown.trimStart().startsWith('#')
    ? splitHeading(heading).parentPath
    : heading;
  return (
    <View
      testID={isHighlighted ? 'highlightedSection' : undefined}
      style={[styles.section, isHighlighted && styles.highlighted]}>
      {isHighlighted && !!context && (
        <Text variant="label" tone="secondary">
          {context}
        </Text>
      )}
      <ClinicalMarkdown markdown={markdown} onOpenLink={openLink} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: {
    paddingVertical: spacing.md,
    paddingLeft: GUTTER - MARKER_WIDTH,
    paddingRight: GUTTER,
    borderLeftWidth: MARKER_WIDTH,
    borderLeftColor: colors.canvas,
  },
  highlighted: {
    borderLeftColor: colors.accentFill,
    backgroundColor: colors.tints.accent,
  },
}));
