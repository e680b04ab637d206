import type { LocalDate, Message } from '@astro/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Finish, Piece } from '@/services/answerStream';
import { failureOf, type FailureCode } from '@/services/failure';
import { signedOut } from '../actions';
import { threadsApi } from '../api/threads';
import { dropWhere } from '../pages';
import { goneThreads } from '../removals';
import { exchangeSaved } from './actions';
import { emptyAnswer, messageKey, overlay } from './messages';

/** A thread that has been open since the app started. None of this ever reaches the phone's storage. */
export interface Conversation {
  id: string;
  profileId: string;
  matchId: string | null;
  /** Whether the backend may have a thread of this id. */
  remote: boolean;
  /** Once true it stays so, whatever happens to the setting. */
  unsaved: boolean;
  /** An outlook's question and answer, shown until the backend's copy of them arrives. */
  prepared: { date: LocalDate; messages: Message[] } | null;
  /** What the backend has not stored, or not yet: these lie over its transcript. */
  live: Message[];
  /** Why the last question was turned away. */
  refusal: FailureCode | null;
}

interface ConversationsState {
  byId: Record<string, Conversation>;
  drafts: Record<string, string>;
  /** Questions left on that date, as of the last answer. */
  allowance: { date: LocalDate; remaining: number } | null;
}

const initialState: ConversationsState = { byId: {}, drafts: {}, allowance: null };

type About<More = unknown> = PayloadAction<{ threadId: string } & More>;
type AboutAnswer<More = unknown> = About<{ questionId: string } & More>;

const answerIn = (state: ConversationsState, { threadId, questionId }: AboutAnswer['payload']) =>
  state.byId[threadId]?.live.find((message) => message.questionId === questionId);

function dropLive(conversation: Conversation, settled: Message[]): void {
  const keys = new Set(settled.map(messageKey));
  conversation.live = conversation.live.filter((message) => !keys.has(messageKey(message)));
}

const { threads, messages, savePrepared } = threadsApi.endpoints;

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    opened(state, { payload }: PayloadAction<Omit<Conversation, 'unsaved' | 'live' | 'refusal'>>) {
      state.byId[payload.id] ??= { ...payload, unsaved: false, live: [], refusal: null };
    },
    drafted(state, { payload }: PayloadAction<{ key: string; text: string }>) {
      state.drafts[payload.key] = payload.text;
    },
    asked(state, { payload }: About<{ exchange: Message[]; save: boolean }>) {
      const conversation = state.byId[payload.threadId];
      if (!conversation) return;
      conversation.live = overlay(conversation.live, payload.exchange);
      conversation.unsaved ||= !payload.save;
      conversation.refusal = null;
    },
    streamed(state, { payload }: AboutAnswer<{ pieces: Piece[] }>) {
      const answer = answerIn(state, payload);
      if (!answer) return;
      for (const { event, data } of payload.pieces) {
        if (event === 'delta') answer.text += data.text;
        else answer.text = answer.text.slice(0, answer.text.length - data.text.length);
      }
    },
    finished(state, { payload }: AboutAnswer<{ finish: Finish; date: LocalDate }>) {
      const { remaining, saved, ...details } = payload.finish;
      state.allowance = { date: payload.date, remaining };
      const conversation = state.byId[payload.threadId];
      if (conversation) conversation.unsaved ||= !saved;
      Object.assign(answerIn(state, payload) ?? {}, details, { status: 'done' });
    },
    failed(state, { payload }: AboutAnswer) {
      const conversation = state.byId[payload.threadId];
      if (!conversation) return;
      const answer = emptyAnswer(payload.threadId, payload.questionId);
      conversation.live = overlay(conversation.live, [{ ...answer, status: 'failed' }]);
      conversation.remote ||= !conversation.unsaved;
    },
    /** The question was not taken, or its answer is the backend's to finish (no `refusal`). */
    withdrawn(state, { payload }: About<{ exchange: Message[]; refusal: FailureCode | null }>) {
      const conversation = state.byId[payload.threadId];
      if (!conversation) return;
      dropLive(conversation, payload.exchange);
      conversation.refusal = payload.refusal;
    },
    /** For a conversation that the backend never had. */
    discarded(state, { payload }: PayloadAction<string>) {
      delete state.byId[payload];
      delete state.drafts[payload];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(exchangeSaved, (state, { payload }) => {
        const conversation = state.byId[payload.thread.id];
        if (!conversation) return;
        conversation.remote = true;
        dropLive(conversation, payload.messages);
      })
      .addMatcher(savePrepared.matchFulfilled, (state, { payload, meta }) => {
        const conversation = state.byId[meta.arg.originalArgs.threadId];
        if (conversation) conversation[payload ? 'remote' : 'unsaved'] = true;
      })
      .addMatcher(messages.matchFulfilled, (state, { payload, meta }) => {
        const conversation = state.byId[meta.arg.originalArgs.threadId];
        if (!conversation) return;
        conversation.prepared = null;
        // An answer that the backend finished replaces one whose stream we lost.
        dropLive(
          conversation,
          payload.messages.filter(({ status }) => status === 'done'),
        );
      })
      .addMatcher(threads.matchFulfilled, (state, { payload }) => {
        // A thread opened by its address alone learns here whose it is.
        for (const { id, profileId, matchId } of payload.threads) {
          Object.assign(state.byId[id] ?? {}, { profileId, matchId, remote: true });
        }
      })
      .addMatcher(messages.matchRejected, (state, { payload, meta }) => {
        const conversation = state.byId[meta.arg.originalArgs.threadId];
        if (conversation && failureOf(payload).code === 'not_found') conversation.remote = false;
      })
      .addDefaultCase((state, action) => {
        const gone = goneThreads(action);
        if (!gone) return;
        dropWhere(state.drafts, (_text, id) => state.byId[id] && gone(state.byId[id]));
        dropWhere(state.byId, gone);
      }),
});

export const { opened, drafted, asked, streamed, finished, failed, withdrawn, discarded } =
  conversationsSlice.actions;
