import Constants from 'expo-constants';

/** The dev API runs on the machine that serves the bundle. */
export function getApiBaseUrl(bundleHostName: string): string {
  return `http://${bundleHostName}:${Constants.expoConfig?.extra?.apiPort}`;
}
