import type { Message, Thread } from '@astro/contract';
import { createSlice } from '@reduxjs/toolkit';
import { failureOf } from '@/services/failure';
import { restored, signedOut } from '../actions';
import { threadsApi, type ThreadScope } from '../api/threads';
import { onePage, withPage, type Pages } from '../pages';
import { goneThreads } from '../removals';
import { exchangeSaved } from './actions';
import { overlay } from './messages';

export interface Transcript extends Pages<Message> {
  /** The thread's `updatedAt` when these messages were read. */
  asOf: string | null;
}

/** Only what the backend has stored. This is the part of chat that the phone keeps. */
interface ThreadsState {
  byId: Record<string, Thread>;
  transcripts: Record<string, Transcript>;
  /** How far each scope's list has been read. */
  lists: Record<string, Omit<Pages<Thread>, 'items'>>;
}

const initialState: ThreadsState = { byId: {}, transcripts: {}, lists: {} };

export const scopeKey = ({ profileId = '', matchId = '' }: ThreadScope): string => `${profileId}/${matchId}`;

export const inScope = (thread: Pick<Thread, 'profileId' | 'matchId'>, scope: ThreadScope): boolean =>
  (scope.profileId ?? thread.profileId) === thread.profileId &&
  (scope.matchId ?? thread.matchId) === thread.matchId;

export const newestFirst = <Dated extends { updatedAt: string }>(threads: Dated[]): Dated[] =>
  [...threads].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));

function forget(state: ThreadsState, id: string): void {
  delete state.byId[id];
  delete state.transcripts[id];
}

function drop(state: ThreadsState, gone: (thread: Thread) => boolean): void {
  for (const thread of Object.values(state.byId)) if (gone(thread)) forget(state, thread.id);
}

const { threads, messages, savePrepared, clearHistory } = threadsApi.endpoints;

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => {
        for (const { thread, messages, asOf } of payload.threads) {
          state.byId[thread.id] ??= thread;
          if (messages.length > 0) state.transcripts[thread.id] ??= { ...onePage(messages), asOf };
        }
      })
      .addCase(signedOut, () => initialState)
      .addCase(exchangeSaved, (state, { payload: { thread, messages } }) => {
        state.byId[thread.id] = { ...thread, title: state.byId[thread.id]?.title ?? thread.title };
        const transcript = (state.transcripts[thread.id] ??= { ...onePage([]), asOf: null });
        transcript.items = overlay([...transcript.items].reverse(), messages).reverse();
      })
      .addMatcher(threads.matchFulfilled, (state, { payload, meta }) => {
        const { cursor, ...scope } = meta.arg.originalArgs;
        if (!cursor) {
          // What the first page would hold and doesn't was deleted on another device.
          const listed = new Set(payload.threads.map(({ id }) => id));
          const since = (payload.next && payload.threads.at(-1)?.updatedAt) ?? '';
          drop(
            state,
            (thread) => inScope(thread, scope) && thread.updatedAt > since && !listed.has(thread.id),
          );
        }
        for (const thread of payload.threads) state.byId[thread.id] = thread;
        const key = scopeKey(scope);
        if (cursor || !state.lists[key]?.deep)
          state.lists[key] = { next: payload.next, deep: Boolean(cursor) };
      })
      .addMatcher(messages.matchFulfilled, (state, { payload, meta }) => {
        const { threadId, cursor } = meta.arg.originalArgs;
        const newest = [...payload.messages].reverse();
        state.transcripts[threadId] = {
          ...withPage(state.transcripts[threadId], newest, payload.next, cursor),
          asOf: state.byId[threadId]?.updatedAt ?? null,
        };
      })
      .addMatcher(messages.matchRejected, (state, { payload, meta }) => {
        if (failureOf(payload).code === 'not_found') forget(state, meta.arg.originalArgs.threadId);
      })
      .addMatcher(savePrepared.matchFulfilled, (state, { payload }) => {
        if (payload) state.byId[payload.id] = payload;
      })
      .addMatcher(clearHistory.matchFulfilled, (state) => {
        state.byId = {};
        state.transcripts = {};
        for (const list of Object.values(state.lists)) list.next = null;
      })
      .addDefaultCase((state, action) => {
        const gone = goneThreads(action);
        if (gone) drop(state, gone);
      }),
});
