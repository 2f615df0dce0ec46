import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';

import { ConfirmProvider, ThemeProvider, ToastHost } from '../components';
import { darkPalette, lightPalette } from '../constants/palettes';

const lightTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightPalette.canvas },
};
const darkTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkPalette.canvas },
};

function createQueryClient(): QueryClient {
  // By default React Query pauses offline, and a screen would wait without a message.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      // Admin data is fetched anew by each screen that shows it.
      queries: { ...options, gcTime: 0 },
      // A pending mutation without an observer polls at this interval.
      mutations: { ...options, gcTime: Infinity },
    },
  });
}

interface Props {
  theme: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** The providers of a navigator. Their state ends with the session that mounts them. */
export function NavigationShell({ theme, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) !== 'light';
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider isDark={isDark}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <NavigationContainer
          theme={isDark ? darkTheme : lightTheme}
          onReady={hideSplashScreen}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </NavigationContainer>
        <ToastHost />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
