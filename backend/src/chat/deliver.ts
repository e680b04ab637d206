import type { AnswerEvent } from '@astro/contract';
import type { Context } from '../context';
import { causesOf } from '../log';
import type { Admitted, Ready } from './admission';
import { failAnswer, finishAnswer } from './exchanges';
import { AnswerFailure } from './inquiry';
import { answerQuestion, type Answer } from './pipeline';
import { questionsLeft, refundQuestion, takeModelCall, type Asker } from './quota';

type Send = (event: AnswerEvent) => void;

function done(
  { followUps, evidence, topic, source, askOnProfileId }: Omit<Answer, 'text'>,
  remaining: number,
  saved: boolean,
): AnswerEvent {
  return { event: 'done', data: { followUps, evidence, topic, source, askOnProfileId, remaining, saved } };
}

/** The events of an answer that is already whole. */
export async function eventsOf(
  { db, clock }: Context,
  asker: Asker,
  { whole, saved }: Ready,
): Promise<AnswerEvent[]> {
  return [
    { event: 'delta', data: { text: whole.text } },
    done(whole, await questionsLeft(db, asker, clock()), saved),
  ];
}

/** Streams the answer and stores it, or records its failure. It never throws. */
export async function deliver(
  context: Context,
  asker: Asker & { sessionId: string },
  { answerer, inquiry, attempt, remaining }: Admitted,
  { send, signal }: { send: Send; signal: AbortSignal },
): Promise<void> {
  const { db, clock, log, settings } = context;
  try {
    const answer = await answerQuestion(answerer, inquiry, {
      signal,
      timeoutMs: settings.AI_TIMEOUT_MS,
      mayCallAgain: () => takeModelCall(db, context),
      onEdit: ({ type, text }) => send({ event: type, data: { text } }),
    });
    if (attempt && !(await finishAnswer(db, attempt, asker.sessionId, answer)))
      throw new AnswerFailure('cancelled');
    send(done(answer, remaining, attempt !== null));
  } catch (err) {
    const code = err instanceof AnswerFailure ? err.code : 'internal';
    const status = causesOf(err)
      .map((cause) => (cause as { statusCode?: number }).statusCode)
      .find(Boolean);
    if (code !== 'cancelled') log.warn({ err, failure: code, status }, 'an answer failed');
    try {
      const wasOurs = attempt === null || (await failAnswer(db, attempt));
      if (wasOurs && code !== 'cancelled') await refundQuestion(db, asker, clock());
    } catch (err) {
      // The lease runs out by itself, and the question is given back then.
      log.warn({ err }, 'a failed answer could not be recorded');
    }
    send({ event: 'error', data: { code } });
  }
}
