import type { AnswerError, Gender, MatchResult } from '@astro/contract';
import type { BirthChart, Comparison } from '@astro/jyotish';
import type { ReaderInput, Subject } from '@astro/readings';

export interface MatchPartner {
  name: string;
  chart: BirthChart;
  comparison: Comparison;
  result: MatchResult;
}

/** One of the account's profiles, whom a message may name. */
export interface Relative extends Subject {
  id: string;
  gender: Gender | null;
}

/** A question with all that is needed to answer it. */
export interface Inquiry extends ReaderInput {
  /** The thread's earlier questions, beyond those in `history`. */
  asked?: string[];
  /** Whose chart `forecast` reads. */
  subject: Subject & { id?: string };
  family?: Relative[];
  match?: MatchPartner[];
}

/** Why there is no answer. The cause is for the log. */
export class AnswerFailure extends Error {
  constructor(
    readonly code: AnswerError,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}
