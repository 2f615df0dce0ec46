import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Intercepts Android's back button while `isEnabled`. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
