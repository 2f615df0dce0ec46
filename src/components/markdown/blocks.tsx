import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/metrics';
import { fonts } from '../../constants/typography';
import { formatMarker } from '../../domain/markdown/clinicalMarkdown';
import { Text } from '../display/Text';
import { createStyles } from '../theme/createStyles';

export type BodyVariant = 'reading' | 'body';

const POINTS_PER_SPACE = 7;
/** Four levels of steps. Any deeper leaves no room for text at 320 pt. */
const MAX_INDENT = 13;

interface HeadingProps {
  isMajor: boolean;
  children: ReactNode;
}

export function Heading({ isMajor, children }: HeadingProps) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant={isMajor ? 'section' : 'row'}
      tone={isMajor ? 'accent' : 'text'}
      style={styles.heading}>
      {children}
    </Text>
  );
}

interface PassageProps {
  variant: BodyVariant;
  /** As written in the source; empty for a paragraph. */
  marker: string;
  /** Leading spaces in the source. */
  indent: number;
  children: ReactNode;
}

export function Passage({ variant, marker, indent, children }: PassageProps) {
  const styles = useStyles();
  const marginLeft = Math.min(indent, MAX_INDENT) * POINTS_PER_SPACE;
  return (
    <View
      style={[
        styles.passage,
        marker === '>' && styles.callout,
        { marginLeft },
      ]}>
      {!!marker && (
        <Text
          variant={variant}
          tone="secondary"
          style={[styles.marker, marker.length > 1 && styles.stepMarker]}>
          {formatMarker(marker)}
        </Text>
      )}
      <Text variant={variant} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { marginTop: spacing.xs },
  passage: { flexDirection: 'row', gap: spacing.sm },
  callout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
  marker: { minWidth: 11, fontFamily: fonts.semibold },
  stepMarker: { minWidth: 20 },
  text: { flex: 1 },
}));
