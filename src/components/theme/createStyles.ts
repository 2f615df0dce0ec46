import type { StyleSheet } from 'react-native';

import {
  darkPalette,
  lightPalette,
  type Palette,
} from '../../constants/palettes';
import { useTheme } from './ThemeProvider';

/** Returns a hook that yields the styles for the active palette. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightPalette);
  const darkStyles = buildStyles(darkPalette);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
