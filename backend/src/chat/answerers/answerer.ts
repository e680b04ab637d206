import { setTimeout as sleep } from 'node:timers/promises';
import type { AnswerSource } from '@astro/contract';
import type { Inquiry } from '../inquiry';

export type Piece = { text: string } | { followUps: string[] };

export interface Call {
  signal: AbortSignal;
  /** Asked before each further call to a model for the same answer. */
  mayCallAgain: () => Promise<boolean>;
}

/** Words an answer. The pipeline adds the check, the required lines and the evidence. */
export interface Answerer {
  source: AnswerSource;
  /** Throws when it cannot finish. A person may be named by their mark, as `castOf` gives it. */
  answer: (inquiry: Inquiry, call: Call) => AsyncIterable<Piece>;
}

const PIECE = /[^]{1,24}\S{0,12}/gu;
const PAUSE_MS = 20;

/** A finished text, a few words at a time, so that it reads like any other answer. */
export async function* paced(text: string, signal: AbortSignal): AsyncGenerator<Piece> {
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    if (index > 0) await sleep(PAUSE_MS, undefined, { signal });
    yield { text: piece };
  }
}
