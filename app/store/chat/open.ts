import type { DailyOutlook } from '@astro/contract';
import type { Thunk } from '..';
import { selectActiveProfile } from '../account';
import type { ThreadScope } from '../api/threads';
import { opened, type Conversation } from './conversations';
import { emptyAnswer, newQuestion } from './messages';

export interface Opening extends ThreadScope {
  /** The id was made just now, so the backend need not be asked about it. */
  fresh?: boolean;
}

function preparedIn(outlook: DailyOutlook, threadId: string): Conversation['prepared'] {
  const index = outlook.mindAnswers.findIndex((answer) => answer.threadId === threadId);
  const text = outlook.mindQuestions[index];
  if (text === undefined) return null;
  const question = newQuestion(threadId, threadId, text);
  const answer = emptyAnswer(threadId, threadId);
  const given = { ...answer, ...outlook.mindAnswers[index], status: 'done', source: 'builtin' } as const;
  return { date: outlook.date, messages: [question, given] };
}

/** Opens a thread by its id: a stored one, an outlook's prepared answer, or one that only the backend knows. */
export const openConversation =
  (id: string, scope: Opening): Thunk<void> =>
  (dispatch, getState) => {
    const state = getState();
    const thread = state.threads.byId[id];
    const outlook = Object.values(state.readings.outlooks)
      .map((kept) => kept.outlook)
      .find(({ mindAnswers }) => mindAnswers.some(({ threadId }) => threadId === id));
    const profileId = (thread ?? outlook ?? scope).profileId ?? selectActiveProfile(state)?.id;
    if (!profileId) return;
    const prepared = outlook && !state.threads.transcripts[id] ? preparedIn(outlook, id) : null;
    const matchId = (thread ?? scope).matchId ?? null;
    dispatch(
      opened({ id, profileId, matchId, prepared, remote: Boolean(thread) || !(outlook || scope.fresh) }),
    );
  };
