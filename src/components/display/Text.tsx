import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { Tone } from '../../constants/palettes';
import {
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../constants/typography';
import { useTheme } from '../theme/ThemeProvider';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'text' | 'onAccent';
  /** Tabular figures, for doses, money and times. */
  isNumeric?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  tone = 'text',
  isNumeric,
  isCentered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[tone] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
