import { randomUUID } from 'node:crypto';
import { answerEventSchema, type AnswerEvent } from '@astro/contract';
import { applyEdits } from '@astro/readings';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { Account } from './client';

type Fields = { profileId: string; threadId?: string; id?: string; text?: string } & Record<string, unknown>;

/** Sends a question, and gives the means to read its answer bit by bit. */
export async function startAsking(account: Pick<Account, 'send'>, fields: Fields) {
  const {
    threadId = randomUUID(),
    id = randomUUID(),
    text = 'Should I accept the job offer?',
    ...rest
  } = fields;
  const connection = new AbortController();
  const response = await account.send(
    'POST',
    `/threads/${threadId}/messages`,
    { id, text, ...rest },
    { signal: connection.signal },
  );
  const refusal = response.ok ? undefined : (await response.json()).error;
  const reader = response.ok
    ? response.body
        ?.pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream())
        .getReader()
    : undefined;
  const events: AnswerEvent[] = [];

  async function next(): Promise<AnswerEvent | undefined> {
    const { value } = (await reader?.read()) ?? {};
    const event = value && answerEventSchema.parse({ event: value.event, data: JSON.parse(value.data) });
    if (event) events.push(event);
    return event;
  }

  /** Reads to the end. `text` is what the screen then shows. */
  async function finish() {
    while (await next());
    const edits = events.flatMap(({ event, data }) =>
      event === 'delta' || event === 'retract' ? { type: event, text: data.text } : [],
    );
    const last = events.at(-1);
    return {
      threadId,
      id,
      status: response.status,
      refusal,
      events,
      text: applyEdits('', edits),
      done: last?.event === 'done' ? last.data : undefined,
      error: last?.event === 'error' ? last.data.code : undefined,
    };
  }

  return { threadId, id, headers: response.headers, next, finish, leave: () => connection.abort() };
}

/** Asks, by default in a new thread, and reads the whole answer. */
export const ask = async (account: Pick<Account, 'send'>, fields: Fields) =>
  (await startAsking(account, fields)).finish();
