import { LIMITS, TOPICS, type LifeStage, type Topic } from '@astro/contract';
import type { Words } from '../words';
import type { Understanding } from './types';
import { fingerprint } from './understanding/tokens';

const UNSUITED: Record<LifeStage, readonly Topic[]> = {
  minor: ['career', 'relationships', 'investment', 'finance'],
  adult: [],
  elder: ['career'],
};

export function suitsAge(topic: Topic, stage: LifeStage): boolean {
  return !UNSUITED[stage].includes(topic);
}

/** The first few of the candidates that have not been asked. */
export function notYetAsked(candidates: readonly string[], asked: readonly string[]): string[] {
  const seen = new Set(asked.map(fingerprint));
  const fresh: string[] = [];
  for (const question of candidates) {
    if (fresh.length < LIMITS.followUps && !seen.has(fingerprint(question))) fresh.push(question);
  }
  return fresh;
}

/** Every question that we can offer at this age: those on the topic first, without the kinds already `answered`. */
export function questionsOn(
  topic: Topic,
  stage: LifeStage,
  words: Words,
  answered: readonly Understanding[] = [],
): string[] {
  const { topics, times, caution, chart } = words.text.answers.questions;
  const open = (about: Topic, kind: string): boolean =>
    !answered.some((each) => each.topic === about && each.kind === kind);
  const on = (about: Topic): string[] =>
    Object.entries(topics[about]).flatMap(([kind, question]) => (open(about, kind) ? [question] : []));
  const suits = suitsAge(topic, stage);
  const own = suits ? on(topic) : on(stage === 'minor' ? 'education' : 'general');
  const followOns = suits
    ? [times.nextMonth, ...(open(topic, 'caution') ? [caution] : []), times.thisWeek]
    : [];
  const others = TOPICS.filter((other) => suitsAge(other, stage)).flatMap(on);
  return [
    ...new Set([
      ...own.slice(0, 2),
      ...followOns.slice(0, 1),
      ...own,
      ...followOns,
      ...Object.values(chart),
      ...others,
    ]),
  ];
}

/** Up to three questions in the user's voice, none of them in `asked`. The reader can answer each. */
export function followUpsFor(
  topic: Topic,
  stage: LifeStage,
  words: Words,
  asked: readonly string[],
): string[] {
  return notYetAsked(questionsOn(topic, stage, words), asked);
}
