import { LIMITS, type Question } from '@astro/contract';
import { isDistress, wordsFor } from '@astro/readings';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { builtinAnswerer, type Answerer } from './answerers';
import { SIMULATED } from './answerers/standin';
import {
  beginAnswer,
  failDeadAnswers,
  findExchange,
  pastOf,
  type Exchange,
  type NewThread,
} from './exchanges';
import { loadGrounds } from './grounds';
import type { Inquiry } from './inquiry';
import { distressAnswer, type Answer } from './pipeline';
import { takeModelCall, takeQuestion, type Asker } from './quota';

/** A question that has been counted, and stored unless `attempt` is null. */
export interface Admitted {
  inquiry: Inquiry;
  answerer: Answerer;
  thread: NewThread;
  attempt: string | null;
  remaining: number;
}

/** An answer that needs no answerer and uses none of the day's questions. */
export interface Ready {
  whole: Answer;
  saved: boolean;
}

/** What is stored under this question's id. Refuses one of another thread, and one that is still being answered. */
async function earlierExchange(
  { db, clock }: Context,
  asker: Asker,
  threadId: string,
  id: string,
): Promise<Exchange | undefined> {
  const exchange = await findExchange(db, id);
  if (exchange && exchange.question.threadId !== threadId) throw new ApiError('not_found');
  if (exchange?.answer.status !== 'streaming') return exchange;
  if (!(await failDeadAnswers(db, threadId, asker, clock()))) throw new ApiError('answer_in_progress');
  return findExchange(db, id);
}

/** Checks, counts and stores a question, or finds that it already has its answer. */
export async function admit(
  context: Context,
  asker: Asker,
  threadId: string,
  question: Question,
): Promise<Admitted | Ready> {
  const { db, clock } = context;
  const saving = asker.user.saveChats && question.save !== false;
  const { thread, exists, isKnownId, grounds } = await loadGrounds(db, asker, threadId, question);
  const earlier =
    saving && isKnownId ? await earlierExchange(context, asker, threadId, question.id) : undefined;
  if (earlier?.answer.status === 'done') {
    const { topic, source, ...stored } = earlier.answer;
    return { whole: { ...stored, topic: topic ?? 'general', source: source ?? 'builtin' }, saved: true };
  }
  if (!grounds) {
    if (!isDistress(question.text)) throw new ApiError('chart_pending');
    return { whole: distressAnswer(wordsFor(asker.user.language, asker.today)), saved: false };
  }

  const text = earlier?.question.text ?? question.text;
  if (context.answerer.source === 'standin' && text === SIMULATED.dailyLimit)
    throw new ApiError('daily_limit');
  const given = saving ? [] : (question.history ?? []);
  const past =
    saving && exists
      ? await pastOf(db, threadId, earlier?.question)
      : {
          history: given.slice(-LIMITS.historyMessages),
          asked: given.flatMap((message) => (message.role === 'user' ? message.text : [])),
        };

  const inDistress = isDistress(text);
  return db.transaction(async (tx) => {
    const now = clock();
    const remaining = await takeQuestion(tx, asker, now);
    if (remaining === null && !inDistress) throw new ApiError('daily_limit');
    const attempt = saving
      ? await beginAnswer(tx, thread, { id: question.id, text }, { isRetry: !!earlier, now })
      : null;
    // Last, since every account's questions wait for this one row.
    const pastCeiling =
      context.answerer.source === 'model' && (inDistress || !(await takeModelCall(tx, context)));
    return {
      inquiry: { ...grounds, ...past, question: text },
      answerer: pastCeiling ? builtinAnswerer : context.answerer,
      thread,
      attempt,
      remaining: remaining ?? 0,
    };
  });
}
