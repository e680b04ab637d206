import { decodeAll } from '@/store/storage/schema';
import storage from './fixtures/storage-v1.json';

/** The phone's storage as the first release wrote it, after a day's use against the real backend. */
export const STORAGE_V1 = Object.entries(storage).map(([key, value]): [string, string] => [
  key,
  JSON.stringify(value),
]);

const stored = decodeAll(STORAGE_V1);
const [self, relative] = stored.account.profiles;

/** Real records of every kind. `relative` is the other profile, and the partner in `match`. */
export const sample = {
  user: stored.account.user,
  self,
  relative,
  outlook: stored.outlooks[0].outlook,
  chart: stored.charts[0],
  thread: stored.threads[0].thread,
  messages: [...stored.threads[0].messages].reverse(),
  match: stored.matches[0],
  alert: stored.alerts[0],
  hit: stored.inbox.hits[0],
};
