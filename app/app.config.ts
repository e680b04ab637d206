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
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT,
    },
    // Stored readings hold birth details, which should not travel in a device backup.
    allowBackup: false,
  },
  web: { output: 'single', themeColor: NIGHT, favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NIGHT }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT },
};

export default config;
