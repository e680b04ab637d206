import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 3000;

/** The API's base URL, ending in `/api`. */
export function apiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string' && extra.apiUrl) return extra.apiUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return `${window.location.origin}/api`;
  // In Expo Go the backend runs on the computer that serves the bundle.
  const host = hostUri?.replace(/:\d+(\/.*)?$/, '') ?? 'localhost';
  return `http://${host}:${extra?.apiPort ?? DEFAULT_PORT}/api`;
}
