import { Text as InlineText } from 'react-native';

import { fonts } from '../../constants/typography';
import type { IdentifierSpan } from '../../domain/masking/identifierSpan';
import { buildPreview } from '../../domain/masking/preview';
import { Text } from '../display/Text';
import { createStyles } from '../theme/createStyles';

export interface MaskingProps {
  /** The text before masking. */
  text: string;
  spans: IdentifierSpan[];
  onSetMasked: (value: string, isMasked: boolean) => void;
}

/** The text as it will be sent. Pressing a word masks it; a placeholder, unmasks it. */
export function MaskedTextPreview({ text, spans, onSetMasked }: MaskingProps) {
  const styles = useStyles();
  return (
    <Text variant="reading" testID="maskedTextPreview" style={styles.text}>
      {buildPreview(text, spans).map((segment, index) => {
        if (segment.type === 'separator') {
          return segment.text;
        }
        return segment.type === 'placeholder' ? (
          <InlineText
            key={index}
            onPress={() => onSetMasked(segment.value, false)}
            style={styles.placeholder}>
            {segment.text}
          </InlineText>
        ) : (
          <InlineText
            key={index}
            onPress={() => onSetMasked(segment.text, true)}>
            {segment.text}
          </InlineText>
        );
      })}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  // Tall lines keep a gloved finger from hitting the word above or below.
  text: { lineHeight: 36 },
  placeholder: {
    fontFamily: fonts.semibold,
    color: colors.onAccent,
    backgroundColor: colors.accentFill,
  },
}));
