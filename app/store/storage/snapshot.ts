import { LIMITS } from '@astro/contract';
import type { RootState } from '..';
import { newestFirst } from '../chat/threads';
import { outlookKey, selectOutlook, type KeptOutlook } from '../readings';
import { encode, keyOf, type Part, type ValueOf } from './schema';

export const KEPT_THREADS = 50;

/** In UTF-8 bytes. Android caps AsyncStorage as a whole, and cannot read back a value of 2 MB. */
const BUDGET = { total: 3_800_000, value: 600_000, outlooks: 1_700_000 };

/** Room for a key and the wrapping round a value. */
const OVERHEAD = 256;

const encoder = new TextEncoder();
const sizes = new WeakMap<object, number>();

/** The store's records never change in place, so each is measured once. */
function sizeOf(record: object): number {
  let size = sizes.get(record);
  if (size === undefined) sizes.set(record, (size = encoder.encode(JSON.stringify(record)).length + 1));
  return size;
}

const totalSize = (records: object[]): number =>
  records.reduce((sum, record) => sum + sizeOf(record), OVERHEAD);

/** The leading records that fit in `room`. */
function fitting<Item extends object>(records: Item[], room: number): Item[] {
  let used = OVERHEAD;
  return records.filter((record) => (used += sizeOf(record)) <= room);
}

/** What each profile shows today, then the user's own coming days, then the others'. */
function outlooksByNeed(state: RootState): KeptOutlook[] {
  const { today } = state.device;
  const selfId = state.account.profiles?.find(({ relation }) => relation === 'self')?.id;
  const rank = ({ outlook }: KeptOutlook): number => {
    if (outlook === selectOutlook(state, outlook.profileId, today)) return 0;
    return outlook.profileId === selfId ? 1 : 2;
  };
  return Object.values(state.readings.outlooks)
    .filter((kept) => kept.outlook.date >= today || rank(kept) === 0)
    .sort((a, b) => rank(a) - rank(b) || a.outlook.date.localeCompare(b.outlook.date));
}

export interface Entry {
  /** The records in the value: while these are the same objects, it needs no writing. */
  sources: unknown[];
  text: () => string;
}

/** The slices that a snapshot is made from. Unsaved threads and answers under way are in none of them. */
export const snapshotInputs = (state: RootState): unknown[] => [
  state.account,
  state.readings,
  state.threads,
  state.matches,
  state.alerts,
];

/** All that the phone should hold, by key. The most needed goes in first, and nothing past the budget. */
export function snapshot(state: RootState): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  const { user, profiles, activeProfileId } = state.account;
  if (!user || !profiles) return entries;

  let room = BUDGET.total;
  function add<P extends Part>(
    part: P,
    id: string,
    value: ValueOf<P>,
    records: object[],
    note?: unknown,
  ): void {
    const size = totalSize(records);
    if (size > Math.min(room, BUDGET.value)) return;
    room -= size;
    entries.set(keyOf(part, id), { sources: [...records, note], text: () => encode(value) });
  }

  add('account', '', { user, profiles, activeProfileId }, [user, ...profiles], activeProfileId);
  for (const kept of fitting(outlooksByNeed(state), BUDGET.outlooks)) {
    add('outlook', outlookKey(kept.outlook), kept, [kept]);
  }
  for (const chart of Object.values(state.readings.charts)) add('chart', chart.profileId, chart, [chart]);

  const { rules, inbox, unread } = state.alerts;
  if (rules) add('alerts', '', rules, rules);
  if (inbox) {
    const hits = inbox.items.slice(0, LIMITS.pageSize);
    add('inbox', '', { hits, unread }, hits, unread);
  }
  if (state.matches.pages) {
    const matches = fitting(state.matches.pages.items, BUDGET.value);
    add('matches', '', matches, matches);
  }

  // Threads share what is left. The oldest goes first, so that what the short ones leave passes to the newest.
  const threads = newestFirst(Object.values(state.threads.byId)).slice(0, KEPT_THREADS).reverse();
  threads.forEach((thread, index) => {
    const { items = [], asOf = null } = state.threads.transcripts[thread.id] ?? {};
    const share = Math.min(room / (threads.length - index), BUDGET.value) - sizeOf(thread);
    const messages = fitting(items.slice(0, LIMITS.pageSize), share);
    add('thread', thread.id, { thread, messages, asOf }, [thread, ...messages], asOf);
  });
  return entries;
}
