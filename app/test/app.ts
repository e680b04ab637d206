import { renderRouter } from 'expo-router/testing-library';
import { phone } from './phone';

/** The whole app with its real routes and store, at `url`. `renderRouter` turns fake timers on. */
export function renderApp(url = '/', { signedIn = true } = {}) {
  if (signedIn) phone.keychain.set('session-token', 'token');
  return renderRouter('app', { initialUrl: url });
}
