import { LANGUAGES, TOPICS, type LocalDate, type Sphere } from '@astro/contract';
import { CATALOGS, type Catalog } from '../../catalogs';
import type { AskedKind, ChartPoint, MatchAspect, Understanding } from '../types';
import { NOTHING_UNDERSTOOD } from './interpret';
import { namedSpan } from './time';
import { fingerprint } from './tokens';

type Meaning = (today: LocalDate, before: Understanding | null) => Partial<Understanding>;

const OUTLOOK_KINDS = {
  ask: 'outlook',
  whether: 'should',
  how: 'what_to_do',
  why: 'why',
  when: 'when',
} as const;

function meaningsIn({
  answers: { questions },
  questions: { about, elderCareer },
  minors,
}: Catalog): [string, Meaning][] {
  const fromOutlook = [
    ...Object.entries(about),
    ...Object.entries(minors).map(([sphere, wording]) => [sphere, wording.questions] as const),
    ['career', elderCareer] as const,
  ];
  const each = <Key extends string>(
    group: Partial<Record<Key, string>>,
    meaningOf: (key: Key) => Meaning,
  ): [string, Meaning][] =>
    Object.entries(group).map(([key, question]) => [question as string, meaningOf(key as Key)]);
  const sameMatter = (before: Understanding | null): Partial<Understanding> =>
    before
      ? {
          topic: before.topic,
          matter: before.matter,
          relative: before.relative,
          relativeGender: before.relativeGender,
          theirs: before.theirs,
        }
      : {};
  return [
    ...fromOutlook.flatMap(([sphere, group]) =>
      each(group, (key) => (today) => ({
        topic: sphere as Sphere,
        matter: sphere as Sphere,
        kind: OUTLOOK_KINDS[key],
        span: key === 'ask' ? namedSpan('today', today) : null,
      })),
    ),
    ...TOPICS.flatMap((topic) =>
      each<AskedKind>(questions.topics[topic], (kind) => () => ({ topic, matter: topic, kind })),
    ),
    ...each(questions.times, (time) => (today, before) => ({
      ...sameMatter(before),
      kind: 'outlook',
      span: namedSpan(time, today),
    })),
    [questions.caution, (_, before) => ({ ...sameMatter(before), kind: 'caution' })],
    ...each<ChartPoint>(questions.chart, (chartPoint) => () => ({ kind: 'chart', chartPoint })),
    ...each<MatchAspect>(questions.match, (matchAspect) => () => ({
      topic: 'relationships',
      matter: 'relationships',
      kind: 'outlook',
      matchAspect,
    })),
    [questions.matchTiming, () => ({ topic: 'relationships', matter: 'marriage', kind: 'when' })],
  ];
}

const OFFERED = new Map(
  LANGUAGES.flatMap((language) => meaningsIn(CATALOGS[language])).map(([question, meaning]) => [
    fingerprint(question),
    meaning,
  ]),
);

/** A question that we offer ourselves, in any language, is known by its text and needs no lexicon. */
export function offeredSense(
  text: string,
  today: LocalDate,
  before: Understanding | null,
): Understanding | null {
  const meaning = OFFERED.get(fingerprint(text));
  return meaning ? { ...NOTHING_UNDERSTOOD, ...meaning(today, before) } : null;
}
