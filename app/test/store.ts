import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '@/store';
import { run } from '@/store/lifecycle';
import { phone } from './phone';

/** Lets requests, writes and this many milliseconds of timers go by. Needs fake timers. */
export const settle = (ms = 50) => jest.advanceTimersByTimeAsync(ms);

/** Starts the signed-in app's store, with no screens, on whatever the phone has stored. */
export async function launch({ signedIn = true } = {}) {
  if (signedIn) phone.keychain.set('session-token', 'token');
  const store = createStore();
  const quit = run(store);
  await settle();
  return { ...store, quit };
}

export async function stored(): Promise<Record<string, string>> {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** A reply that the test gives when it likes. */
export function later<Value>() {
  let give: (value: Value) => void;
  const reply = new Promise<Value>((resolve) => (give = resolve));
  return { reply, give };
}

/** Fake timers, from nine in the morning of the day on which the sample was made. */
export function onSampleMorning(): void {
  beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 0, 6, 9) }));
  afterEach(() => jest.clearAllTimers());
}
