/** The dev API runs on the machine that serves the bundle. */
export function getApiBaseUrl(bundleHostName: string): string {
  return `http://${bundleHostName}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
