import type {
  Evidence,
  Gender,
  HistoryMessage,
  House,
  Koota,
  Language,
  LocalDate,
  MatchResult,
  Planet,
  Relation,
  Span,
  Topic,
} from '@astro/contract';
import type { BirthChart, Forecast } from '@astro/jyotish';
import type { Subject } from '../subject';

/** What a question can be about, and the sphere that each is read from. */
export const MATTERS = {
  general: 'general',
  travel: 'general',
  career: 'career',
  jobChange: 'career',
  promotion: 'career',
  business: 'career',
  relationships: 'relationships',
  marriage: 'relationships',
  separation: 'relationships',
  finance: 'finance',
  debt: 'finance',
  purchase: 'finance',
  health: 'health',
  treatment: 'health',
  family: 'family',
  children: 'family',
  home: 'family',
  education: 'education',
  exam: 'education',
  investment: 'investment',
  property: 'investment',
  sudden_events: 'sudden_events',
  legal: 'sudden_events',
  windfall: 'sudden_events',
} as const satisfies Record<string, Topic>;
export type Matter = keyof typeof MATTERS;

/** What is asked of a matter. Where a question has the words of several with equal weight, the earlier wins. */
export const ASKED_KINDS = [
  'why',
  'caution',
  'when',
  'what_to_do',
  'nature',
  'should',
  'worry',
  'outlook',
  'will',
] as const;
export type AskedKind = (typeof ASKED_KINDS)[number];

export type Kind = AskedKind | 'chart' | 'never' | 'greeting' | 'thanks' | 'distress' | 'unknown';

export type ChartPoint =
  | 'overview'
  | 'moonSign'
  | 'sunSign'
  | 'ascendant'
  | 'nakshatra'
  | 'dasha'
  | 'sadeSati'
  | 'manglik'
  | 'yogas'
  | 'transits';

export type MatchAspect = 'overall' | 'best' | 'strengths' | 'cautions';

export type Unpredictable = 'death' | 'diagnosis' | 'babySex';

export interface TimeMeant {
  span: Span | null;
  /** The span comes from figures such as 03/04, which could be read the other way round. */
  ambiguousDate: boolean;
  /** The question names a date that no calendar has, such as 31 February. */
  impossibleDate: boolean;
}

export interface Understanding extends TimeMeant {
  topic: Topic;
  matter: Matter;
  kind: Kind;
  relative: Relation | null;
  /** Tells a mother from a father, where the question does. */
  relativeGender: Gender | null;
  /** The matter is the relative's own: "my son's exam", but not "lend money to my son". */
  theirs: boolean;
  /** A "why?" after a window was given asks about that window. */
  explains: 'when' | 'caution' | null;
  chartPoint: ChartPoint | null;
  planet: Planet | null;
  house: House | null;
  matchAspect: MatchAspect | null;
  koota: Koota | null;
  unpredictable: Unpredictable | null;
  /** Whether health comes up at all, even where another sphere is the topic. */
  touchesHealth: boolean;
  wantsRemedy: boolean;
}

export interface MatchPartner {
  name: string;
  chart: BirthChart;
  result: Omit<MatchResult, 'partnerId'>;
}

export interface ReaderInput {
  question: string;
  /** The thread so far, oldest first, without this question. */
  history: readonly HistoryMessage[];
  forecast: Forecast;
  today: LocalDate;
  subject: Subject;
  language: Language;
  match?: readonly MatchPartner[];
}

/** All that goes with an answer, whoever words it. */
export interface Grounds {
  topic: Topic;
  kind: Kind;
  relative: Relation | null;
  relativeGender: Gender | null;
  evidence: Evidence[];
  followUps: string[];
  /** Lines that must close the answer: an unknown birth time, a health professional, whose chart was read. */
  requiredLines: string[];
}

export interface Reading extends Grounds {
  /** Light Markdown. */
  text: string;
}
