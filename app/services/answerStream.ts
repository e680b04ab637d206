import { answerEventSchema, type AnswerEvent, type Question } from '@astro/contract';
import { createParser } from 'eventsource-parser';
import type { Failure } from './failure';
import { refusalIn, send } from './http';

/** A little over the backend's own 30 s, so that its verdict comes first whenever it can. */
const SILENCE_MS = 32_000;

type EventOf<Name> = Extract<AnswerEvent, { event: Name }>;
export type Piece = EventOf<'delta' | 'retract'>;
export type Finish = EventOf<'done'>['data'];

/** `cut`: the connection failed, fell silent or was closed before the backend had said how it ended. */
export type Ending = EventOf<'done' | 'error'> | { event: 'refused'; data: Failure } | { event: 'cut' };

interface Asking {
  threadId: string;
  question: Question;
  token: string | null;
  controller: AbortController;
  /** Called once for each chunk from the network, with the pieces that it completed. */
  onPieces: (pieces: Piece[]) => void;
}

/** Asks once and follows the answer to its end. It never throws, reconnects or waits without limit. */
export async function streamAnswer({
  threadId,
  question,
  token,
  controller,
  onPieces,
}: Asking): Promise<Ending> {
  const giveUpOnSilence = () => setTimeout(() => controller.abort(), SILENCE_MS);
  let silence = giveUpOnSilence();
  let ending: Ending | undefined;
  const pieces: Piece[] = [];
  const parser = createParser({
    onEvent({ event, data }) {
      // Events that a later backend adds are passed over.
      const known = answerEventSchema.safeParse({ event, data: JSON.parse(data) }).data;
      if (known?.event === 'delta' || known?.event === 'retract') pieces.push(known);
      else ending ??= known;
    },
  });

  try {
    const call = { path: `/threads/${threadId}/messages`, method: 'POST', body: question } as const;
    const reply = await send(call, token, controller.signal, 'text/event-stream, application/json');
    if (!reply.ok) return { event: 'refused', data: await refusalIn(reply) };

    const reader = reply.body?.getReader();
    const decoder = new TextDecoder();
    while (reader && !ending) {
      const { done, value } = await reader.read();
      if (done || controller.signal.aborted) break;
      clearTimeout(silence);
      silence = giveUpOnSilence();
      parser.feed(decoder.decode(value, { stream: true }));
      if (pieces.length > 0) onPieces(pieces.splice(0));
    }
    return ending ?? { event: 'cut' };
  } catch {
    return { event: 'cut' };
  } finally {
    clearTimeout(silence);
  }
}
