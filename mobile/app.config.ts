import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Stayfob',
  slug: 'stayfob',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL as string | undefined },
};

export default config;
