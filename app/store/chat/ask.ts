import { LIMITS, type HistoryMessage, type Message } from '@astro/contract';
import { streamAnswer, type Finish } from '@/services/answerStream';
import { newId } from '@/services/device';
import type { FailureCode } from '@/services/failure';
import type { RootState, Thunk } from '..';
import { requestUnanswered, signedOut } from '../actions';
import { api, noteChange } from '../api/base';
import { threadsApi } from '../api/threads';
import { exchangeSaved } from './actions';
import { asked, drafted, failed, finished, streamed, withdrawn } from './conversations';
import { emptyAnswer, messageKey, newQuestion, titleFrom } from './messages';
import {
  selectConversation,
  selectDraftKey,
  selectMessages,
  selectQuestionOf,
  selectSaves,
} from './selectors';

type Exchange = [question: Message, answer: Message];

/** Refusals that asking again at once would not get past. */
const TURNED_AWAY: FailureCode[] = ['daily_limit', 'rate_limited', 'chart_pending', 'not_found'];

const streams = new Map<AbortController, Message>();

const liveCopy = (state: RootState, answer: Message): Message | undefined =>
  selectConversation(state, answer.threadId)?.live.find((live) => messageKey(live) === messageKey(answer));

/** Closes each stream whose answer has no place any more: its thread is deleted, or the user signed out. */
export function closeOrphanedStreams(state: RootState): void {
  for (const [controller, answer] of streams) if (!liveCopy(state, answer)) controller.abort();
}

function historyBefore(messages: Message[], question: Message): HistoryMessage[] {
  return messages
    .slice(
      0,
      messages.findIndex(({ id }) => id === question.id),
    )
    .filter(({ status, text }) => status === 'done' && text)
    .slice(-LIMITS.historyMessages)
    .map(({ role, text }) => ({ role, text: Array.from(text).slice(0, LIMITS.answerLength).join('') }));
}

/** Makes an outlook's prepared answer a thread. The backend does so once, however often it is asked. */
export const savePrepared =
  (threadId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const conversation = selectConversation(getState(), threadId);
    if (!conversation?.prepared || conversation.remote) return;
    const { profileId, prepared } = conversation;
    const saving = { threadId, profileId, date: prepared.date };
    await dispatch(threadsApi.endpoints.savePrepared.initiate(saving, { track: false }));
  };

const finish =
  ([question, answer]: Exchange, details: Finish): Thunk<void> =>
  (dispatch, getState) => {
    const { threadId, id: questionId } = question;
    dispatch(finished({ threadId, questionId, finish: details, date: getState().device.today }));
    const state = getState();
    const conversation = selectConversation(state, threadId);
    const whole = liveCopy(state, answer);
    if (!details.saved || !conversation || !whole || !state.account.user) return;
    const thread = {
      id: threadId,
      userId: state.account.user.id,
      profileId: conversation.profileId,
      matchId: conversation.matchId,
      title: titleFrom(question.text),
      updatedAt: new Date().toISOString(),
    };
    dispatch(exchangeSaved({ thread, messages: [question, whole] }));
  };

/** Puts a question that was turned away back in the composer, ahead of anything typed since. */
const turnAway =
  (exchange: Exchange, refusal: FailureCode): Thunk<void> =>
  (dispatch, getState) => {
    const [{ threadId, text }] = exchange;
    dispatch(withdrawn({ threadId, exchange, refusal }));
    const key = selectDraftKey(getState(), threadId);
    const { drafts } = getState().conversations;
    const texts = new Set([text, drafts[key], drafts[threadId]].filter(Boolean));
    dispatch(drafted({ key, text: [...texts].join('\n') }));
  };

const run =
  (question: Message, allowSaving: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { threadId, id: questionId } = question;
    const answer = emptyAnswer(threadId, questionId);
    const exchange: Exchange = [question, answer];
    const conversation = selectConversation(getState(), threadId);
    if (!conversation || selectMessages(getState(), threadId).some(({ status }) => status === 'streaming'))
      return;
    const save = allowSaving && selectSaves(getState(), threadId);
    dispatch(asked({ threadId, exchange, save }));
    if (save) await dispatch(savePrepared(threadId));
    if (!liveCopy(getState(), answer)) return;

    const controller = new AbortController();
    streams.set(controller, answer);
    const ending = await streamAnswer({
      threadId,
      question: {
        id: questionId,
        profileId: conversation.profileId,
        matchId: conversation.matchId,
        text: question.text,
        save,
        ...(!save && { history: historyBefore(selectMessages(getState(), threadId), question) }),
      },
      token: getState().account.token,
      controller,
      onPieces: (pieces) => dispatch(streamed({ threadId, questionId, pieces })),
    });
    streams.delete(controller);
    if (!liveCopy(getState(), answer)) return;

    const refusal = ending.event === 'refused' ? ending.data.code : null;
    if (refusal === 'unauthorized') return void dispatch(signedOut());
    if (refusal && TURNED_AWAY.includes(refusal)) return dispatch(turnAway(exchange, refusal));

    noteChange();
    if (ending.event === 'done') dispatch(finish(exchange, ending.data));
    else dispatch(failed({ threadId, questionId }));
    if (ending.event === 'cut' || refusal === 'offline') dispatch(requestUnanswered());
    if (!save) return;
    if (refusal === 'answer_in_progress') await dispatch(followBackend(answer));
    else dispatch(api.util.invalidateTags(['Threads', { type: 'Messages', id: threadId }]));
  };

/** The backend is still writing an answer whose stream we lost: show its copy, which the screen then polls. */
const followBackend =
  (answer: Message): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { threadId } = answer;
    const { data } = await dispatch(
      threadsApi.endpoints.messages.initiate({ threadId }, { subscribe: false, forceRefetch: true }),
    );
    if (data?.messages.some((stored) => messageKey(stored) === messageKey(answer))) {
      dispatch(withdrawn({ threadId, exchange: [answer], refusal: null }));
    }
  };

/** `allowSaving` is false when the screen has shown this thread as not saved. */
export const ask = (threadId: string, text: string, allowSaving = true): Thunk<Promise<void>> =>
  run(newQuestion(threadId, newId(), text), allowSaving);

/** Asks again under the same id, so that the backend replays or remakes the answer and never adds a question. */
export const retry =
  (answer: Message, allowSaving = true): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const question = selectQuestionOf(getState(), answer);
    if (question) await dispatch(run(question, allowSaving));
  };
