import Constants from 'expo-constants';

export function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('extra.apiUrl is missing from the app config; set API_URL when building');
  }
  return apiUrl;
}
