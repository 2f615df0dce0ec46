import { Fragment } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';

import type { HighlightedText } from '../../domain/highlightedText';

interface Props {
  value: HighlightedText;
  highlightStyle: StyleProp<TextStyle>;
}

/** The children of a Text: `value` with its ranges in `highlightStyle`. */
export function Highlights({ value: { text, ranges }, highlightStyle }: Props) {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={highlightStyle}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
