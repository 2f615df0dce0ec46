import { createContext, type ReactNode, useContext } from 'react';
import { PaperProvider } from 'react-native-paper';

import {
  darkPalette,
  lightPalette,
  type Palette,
} from '../../constants/palettes';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

const lightTheme: Theme = { isDark: false, colors: lightPalette };
const darkTheme: Theme = { isDark: true, colors: darkPalette };

/** Importing Paper's base themes would bundle every Paper component. */
function createPaperTheme({ isDark, colors }: Theme) {
  return {
    dark: isDark,
    colors: { primary: colors.accent, onSurface: colors.text },
  };
}

const lightPaperTheme = createPaperTheme(lightTheme);
const darkPaperTheme = createPaperTheme(darkTheme);

const ThemeContext = createContext(darkTheme);

interface Props {
  isDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isDark, children }: Props) {
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
