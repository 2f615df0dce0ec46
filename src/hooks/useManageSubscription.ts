import { Platform } from 'react-native';

import { useOpenLink } from './useOpenLink';

/** Returns the action that opens the subscription list of this phone's app store. */
export function useManageSubscription(): () => void {
  const openLink = useOpenLink();
  return () =>
    openLink(
      Platform.OS === 'android'
        ? 'https://play.google.com/store/account/subscriptions'
        : 'https://apps.apple.com/account/subscriptions',
    );
}
