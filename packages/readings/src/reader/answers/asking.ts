import type { LifeStage } from '@astro/contract';
import type { Words } from '../../words';
import type { ReaderInput, Understanding } from '../types';

/** A question, with all that is needed to answer it. */
export interface Asking extends ReaderInput {
  sense: Understanding;
  /** What the thread's earlier questions meant. */
  earlier: readonly Understanding[];
  stage: LifeStage;
  words: Words;
}

export type Paragraph = string | false | null | undefined;

/** The text is written on demand, since a model's answer needs only the evidence. */
export interface Draft {
  evidence: string[];
  write: () => Paragraph[];
}

export const bold = (sentence: string): string => `**${sentence}**`;
export const bullets = (lines: readonly string[]): string => lines.map((line) => `- ${line}`).join('\n');

export function alreadySaid({ history }: Asking, sentence: string): boolean {
  return history.some(({ role, text }) => role === 'assistant' && text.includes(sentence));
}

/** Puts what the thread has already heard last, so that a follow-up brings something new. */
export function freshFirst<T>(asking: Asking, items: readonly T[], wording: (item: T) => string): T[] {
  const heard = (item: T): number => Number(alreadySaid(asking, wording(item)));
  return items.toSorted((a, b) => heard(a) - heard(b));
}
