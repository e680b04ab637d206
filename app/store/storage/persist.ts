import AsyncStorage from '@react-native-async-storage/async-storage';
import { shallowEqual } from 'react-redux';
import { keepToken, loadToken } from '@/services/token';
import type { AppStore } from '..';
import { restored, started } from '../actions';
import { decodeAll, partOf, PREFIX, type Stored } from './schema';
import { snapshot, snapshotInputs } from './snapshot';

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

const neededForToday = (key: string): boolean => ['account', 'outlook'].includes(partOf(key) ?? '');

/** Storage that cannot be read counts as empty: all of it is a copy of what the backend has. */
async function read(wanted: (key: string) => boolean): Promise<Stored> {
  try {
    const pairs = await AsyncStorage.multiGet((await storedKeys()).filter(wanted));
    return decodeAll(pairs.map(([key, text]) => [key, text ?? '']));
  } catch {
    return decodeAll([]);
  }
}

/** Reads what Today needs, lets it be drawn, and then reads the rest. */
export async function restore(store: AppStore): Promise<void> {
  const [token, stored] = await Promise.all([loadToken().catch(() => null), read(neededForToday)]);
  store.dispatch(started({ token, stored: token ? stored : decodeAll([]) }));
  if (!token) return;
  await new Promise((resolve) => setTimeout(resolve));
  const rest = await read((key) => !neededForToday(key));
  if (store.getState().account.token === token) store.dispatch(restored(rest));
}

/** Keeps the phone's storage equal to the store's snapshot, one write at a time. Returns how to stop. */
export function persist(store: AppStore): () => void {
  const written = new Map<string, unknown[]>();
  let inputs: unknown[] = [];
  let { token } = store.getState().account;
  let queue = Promise.resolve();
  let waiting = false;

  async function write(): Promise<void> {
    waiting = false;
    const state = store.getState();
    const entries = snapshot(state);
    const unwanted = (await storedKeys()).filter((key) => !entries.has(key));
    if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
    for (const key of unwanted) written.delete(key);

    const changed = [...entries].filter(([key, { sources }]) => !shallowEqual(written.get(key), sources));
    if (changed.length > 0) await AsyncStorage.multiSet(changed.map(([key, { text }]) => [key, text()]));
    for (const [key, { sources }] of changed) written.set(key, sources);
  }

  // A full or refusing disk costs only the offline copy, and the next change tries again.
  const enqueue = (job: () => Promise<void>) => (queue = queue.then(job).catch(() => undefined));

  function onChange(): void {
    const state = store.getState();
    if (state.account.token !== token) {
      const current = (token = state.account.token);
      enqueue(() => keepToken(current));
    }
    const current = snapshotInputs(state);
    if (shallowEqual(inputs, current)) return;
    inputs = current;
    if (!waiting) enqueue(write);
    waiting = true;
  }

  onChange();
  return store.subscribe(onChange);
}
