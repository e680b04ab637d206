import type { Message, Thread } from '@astro/contract';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import type { Conversation } from './conversations';
import { overlay, titleFrom } from './messages';
import { newestFirst } from './threads';

export const selectConversation = (state: RootState, threadId: string): Conversation | undefined =>
  state.conversations.byId[threadId];

const selectSettled = createSelector(
  (state: RootState, threadId: string) => selectConversation(state, threadId)?.prepared,
  (state: RootState, threadId: string) => state.threads.transcripts[threadId]?.items,
  (prepared, stored = []): Message[] => [...(prepared?.messages ?? []), ...[...stored].reverse()],
);

/** What a thread shows, oldest first. */
export const selectMessages = createSelector(
  selectSettled,
  (state: RootState, threadId: string) => selectConversation(state, threadId)?.live,
  (settled, live = []): Message[] => overlay(settled, live),
);

export const selectQuestionOf = (state: RootState, { threadId, questionId }: Message): Message | undefined =>
  selectMessages(state, threadId).find(({ id }) => id === questionId);

/** Whether the next question in this thread would be stored. */
export const selectSaves = (state: RootState, threadId: string): boolean =>
  Boolean(state.account.user?.saveChats) && !selectConversation(state, threadId)?.unsaved;

/** A first question is drafted under its profile, so that it is still there after leaving the empty chat. */
export function selectDraftKey(state: RootState, threadId: string): string {
  const conversation = selectConversation(state, threadId);
  if (!conversation || conversation.remote || selectMessages(state, threadId).length > 0) return threadId;
  return `new:${conversation.matchId ?? conversation.profileId}`;
}

export interface ThreadSummary extends Omit<Thread, 'userId'> {
  unsaved: boolean;
}

/** The backend's threads and those that are only in memory, newest first. */
export const selectThreadSummaries = createSelector(
  (state: RootState) => state.threads.byId,
  (state: RootState) => state.conversations.byId,
  (threads, conversations): ThreadSummary[] => {
    const inMemory = Object.values(conversations).flatMap(({ id, profileId, matchId, unsaved, ...shown }) => {
      const first = shown.prepared?.messages[0] ?? shown.live[0];
      const last = shown.live.at(-1);
      if (threads[id] || !first || !last) return [];
      const title = titleFrom(first.text);
      return [{ id, profileId, matchId, title, updatedAt: last.createdAt, unsaved }];
    });
    const stored = Object.values(threads).map((thread) => ({ ...thread, unsaved: false }));
    return newestFirst([...inMemory, ...stored]);
  },
);
