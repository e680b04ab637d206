import Constants from 'expo-constants';
import { apiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

test.each([
  [
    { extra: { apiUrl: 'https://stars.example.org/api/' }, hostUri: '10.0.0.5:8081' },
    'https://stars.example.org/api',
  ],
  [{ extra: { apiPort: '4100' }, hostUri: '192.168.1.20:8081' }, 'http://192.168.1.20:4100/api'],
  [{ extra: {}, hostUri: '[fd00::1]:8081' }, 'http://[fd00::1]:3000/api'],
])('%j gives %s', (expoConfig, url) => {
  Object.assign(Constants, { expoConfig });
  expect(apiUrl()).toBe(url);
});
