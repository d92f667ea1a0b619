import type { ExpoConfig } from 'expo/config';
import englishLocale from './assets/locales/en.json';
import palettes from './src/theme/palettes.json';

const { NSCameraUsageDescription, NSCalendarsUsageDescription } = englishLocale.ios;
const appIdentifier = process.env.APP_IDENTIFIER || 'jp.meguri.app';

// Libraries and Expo's template request these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

function getApiHostname(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address, but it is ${apiUrl || 'unset'}`,
    );
  }
  return new URL(apiUrl).hostname;
}

const config: ExpoConfig = {
  name: 'Meguri',
  slug: 'meguri',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ja: './assets/locales/ja.json' },
  ios: {
    bundleIdentifier: appIdentifier,
    buildNumber: process.env.APP_BUILD_NUMBER || '1',
    associatedDomains: [`webcredentials:${getApiHostname()}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appIdentifier,
    versionCode: Number(process.env.APP_BUILD_NUMBER || '1'),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // The cache holds profiles, messages and gift codes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      // The system's event dialog needs a permission on iOS 16 only.
      'expo-calendar',
      {
        calendarPermission: NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.primary },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
  ],
};

export default config;
