import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

// Expo transpiles only this file, so app.config.test.ts compares these values with the app's.
const BRAND_COLOR = '#0B4F4A';
const BACKGROUND_COLORS = { light: '#E6EFED', dark: '#0A1514' };
const CAMERA_PERMISSION_TEXTS = {
  en: 'Stayfob uses the camera only to scan the QR code of your booking.',
  de: 'Stayfob verwendet die Kamera nur, um den QR-Code Ihrer Buchung zu scannen.',
  fr: 'Stayfob utilise l’appareil photo uniquement pour scanner le code QR de votre réservation.',
  es: 'Stayfob usa la cámara solo para escanear el código QR de su reserva.',
  tr: 'Stayfob kamerayı yalnızca rezervasyonunuzun QR kodunu taramak için kullanır.',
};

function readSettings() {
  // Xcode and Gradle evaluate this file without NODE_ENV, so an unset value means a release.
  const apiUrlSchema =
    process.env.NODE_ENV === 'development'
      ? z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional()
      : z.url({
          protocol: /^https$/,
          error:
            "must be the backend's https URL in a release build, such as https://api.example.com",
        });
  const result = z
    .object({
      API_URL: apiUrlSchema,
      APP_ID: z
        .string()
        .regex(
          /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
          'must be a reverse domain name of letters and digits',
        )
        .default('com.stayfob.app'),
      BUILD_NUMBER: z
        .string()
        .regex(/^[1-9]\d*$/, 'must be a positive integer')
        .default('1'),
      SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
      SENTRY_AUTH_TOKEN: z.string().optional(),
    })
    .safeParse(
      Object.fromEntries(
        Object.entries<string | undefined>(process.env).map(([name, value]) => [
          name,
          value?.trim() || undefined,
        ]),
      ),
    );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '),
  );
}

export default function createConfig(): ExpoConfig {
  const settings = readSettings();
  return {
    name: 'Stayfob',
    slug: 'stayfob',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: settings.APP_ID,
      buildNumber: settings.BUILD_NUMBER,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: settings.APP_ID,
      versionCode: Number(settings.BUILD_NUMBER),
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptiveIcon.png',
        monochromeImage: './assets/images/monochromeIcon.png',
        backgroundColor: BRAND_COLOR,
      },
      allowBackup: false,
      // Expo's template, expo-file-system and netinfo declare these.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    locales: Object.fromEntries(
      Object.entries(CAMERA_PERMISSION_TEXTS).map(([locale, text]) => [
        locale,
        { ios: { NSCameraUsageDescription: text } },
      ]),
    ),
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXTS.en,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      // No supported language is right-to-left, so the layout must not mirror on such a phone.
      [
        'expo-localization',
        { supportedLocales: Object.keys(CAMERA_PERMISSION_TEXTS), supportsRTL: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          // The size of the logo on LaunchScreen, which replaces the splash screen.
          imageWidth: 96,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { image: './assets/images/splash.png', backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      '@react-native-community/datetimepicker',
      // The plugin only uploads source maps and symbols, and fails the build without a token.
      ...(settings.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
    extra: { apiUrl: settings.API_URL, sentryDsn: settings.SENTRY_DSN },
  };
}
