import './localization/i18n';

import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutRoot } from './navigation/SignedOutRoot';
import type { Services } from './services/services';
import { createAuthStore } from './store/authStore';
import {
  AuthStoreContext,
  ServicesContext,
  SessionContext,
} from './store/contexts';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [authStore] = useState(() => createAuthStore(services));
  const { session, isRestoring, restoreSession } = useStore(authStore);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_300Light,
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  if (isRestoring || (!areFontsLoaded && !fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AuthStoreContext value={authStore}>
              {session ? (
                <SessionContext key={session.userId} value={session}>
                  <SignedInRoot />
                </SessionContext>
              ) : (
                <SignedOutRoot />
              )}
            </AuthStoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
