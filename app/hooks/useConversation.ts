import type { Message } from '@astro/contract';
import { useEffect, useLayoutEffect, useState } from 'react';
import { threadsApi } from '@/store/api/threads';
import { savePrepared } from '@/store/chat/ask';
import { failed, type Conversation } from '@/store/chat/conversations';
import { openConversation, type Opening } from '@/store/chat/open';
import { selectConversation, selectMessages, selectSaves } from '@/store/chat/selectors';
import { ONCE } from '@/store/sync';
import { useLoadState, type LoadState } from './loadState';
import { useLoadMore } from './useLists';
import { useOnline } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

const { useMessagesQuery } = threadsApi;

const POLL_MS = 1_000;
const PATIENCE_MS = 35_000;

const isStreaming = ({ status }: Message): boolean => status === 'streaming';

/** Once a thread has been shown as not saved it stays so, even if saving is turned on elsewhere. */
export function useNotSaved(threadId: string): boolean {
  const saves = useAppSelector((state) => selectSaves(state, threadId));
  const [shown, setShown] = useState(false);
  if (!saves && !shown) setShown(true);
  return shown || !saves;
}

/** Gives up on an answer that the backend is writing for a stream we no longer have, as after a reload. */
function usePatience(orphan: Message | undefined): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const threadId = orphan?.threadId;
  const questionId = orphan?.questionId;
  useEffect(() => {
    if (!threadId || !questionId) return;
    const timer = setTimeout(() => dispatch(failed({ threadId, questionId })), online ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [dispatch, online, threadId, questionId]);
}

interface ConversationState extends LoadState {
  conversation: Conversation | undefined;
  messages: Message[];
  answering: boolean;
  notSaved: boolean;
  /** Absent when the oldest message is shown. */
  loadEarlier?: () => void;
}

/** Keeps a thread in step with the backend for as long as it is on screen. */
export function useConversation(threadId: string, { profileId, matchId, fresh }: Opening): ConversationState {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const notSaved = useNotSaved(threadId);
  const conversation = useAppSelector((state) => selectConversation(state, threadId));
  const transcript = useAppSelector((state) => state.threads.transcripts[threadId]);
  const messages = useAppSelector((state) => selectMessages(state, threadId));

  useLayoutEffect(() => {
    dispatch(openConversation(threadId, { profileId, matchId, fresh }));
  }, [dispatch, threadId, profileId, matchId, fresh]);

  useEffect(() => {
    if (online && !notSaved) void dispatch(savePrepared(threadId));
  }, [dispatch, threadId, online, notSaved]);

  const ownStream = conversation?.live.some(isStreaming);
  const backendIsWriting = online && !ownStream && transcript?.items.some(isStreaming);
  const query = useMessagesQuery(
    { threadId },
    { skip: !conversation?.remote, pollingInterval: backendIsWriting ? POLL_MS : 0 },
  );
  usePatience(ownStream ? undefined : messages.find(isStreaming));

  const next = online ? transcript?.next : null;
  const loadEarlier = useLoadMore(next, (cursor) =>
    threadsApi.endpoints.messages.initiate({ threadId, cursor }, ONCE),
  );
  return {
    conversation,
    messages,
    answering: messages.some(isStreaming),
    notSaved,
    loadEarlier: next ? loadEarlier : undefined,
    ...useLoadState(messages.length > 0 || Boolean(transcript) || conversation?.remote === false, query),
  };
}
