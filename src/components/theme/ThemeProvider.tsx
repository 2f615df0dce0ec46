import { createContext, type ReactNode, useContext } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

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

function createPaperTheme({ isDark, colors }: Theme): typeof MD3DarkTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.canvas,
      surface: colors.card,
      onSurface: colors.text,
      outline: colors.fieldBorder,
      error: colors.error,
    },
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
