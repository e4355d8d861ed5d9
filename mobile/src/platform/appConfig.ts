import Constants from 'expo-constants';

/** Returns the `extra` values of app.config.ts. */
export function readAppConfig(): { apiUrl: string; sentryDsn: string | undefined } {
  const { apiUrl, sentryDsn }: Record<string, unknown> = Constants.expoConfig?.extra ?? {};
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config; set API_URL when building');
  }
  return { apiUrl, sentryDsn: typeof sentryDsn === 'string' ? sentryDsn : undefined };
}
