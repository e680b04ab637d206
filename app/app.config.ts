import type { ExpoConfig } from 'expo/config';

// The theme's page colour: this file is read before any module of the app can be.
const NIGHT = '#130827';
const APP_ID = 'app.astrologyguidance';

const config: ExpoConfig = {
  name: 'Astrology Guidance',
  slug: 'astrology-guidance',
  scheme: 'astrology-guidance',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Stored readings hold birth details, which should not travel in a device backup.
    allowBackup: false,
  },
  web: { output: 'single', themeColor: NIGHT },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
