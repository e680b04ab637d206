import { HOUSES, type Gender, type LocalDate, type Relation, type Topic } from '@astro/contract';
import type { Kin } from '../lexicons/shape';
import { ASKED_KINDS, MATTERS, type AskedKind, type Kind, type Matter, type Understanding } from '../types';
import { hitsOf, strongest, type Scan } from './scan';
import { NO_TIME, timeMeant } from './time';

export const NOTHING_UNDERSTOOD: Understanding = {
  ...NO_TIME,
  topic: 'general',
  matter: 'general',
  kind: 'unknown',
  relative: null,
  relativeGender: null,
  theirs: false,
  explains: null,
  chartPoint: null,
  planet: null,
  house: null,
  matchAspect: null,
  koota: null,
  unpredictable: null,
  touchesHealth: false,
  wantsRemedy: false,
};

const KIN: Record<Kin, [Relation, Gender | null]> = {
  mother: ['parent', 'female'],
  father: ['parent', 'male'],
  parent: ['parent', null],
  wife: ['partner', 'female'],
  husband: ['partner', 'male'],
  partner: ['partner', null],
  daughter: ['child', 'female'],
  son: ['child', 'male'],
  child: ['child', null],
  sister: ['sibling', 'female'],
  brother: ['sibling', 'male'],
  sibling: ['sibling', null],
  friend: ['friend', null],
  other: ['other', null],
};

/** Less than any sphere's own word, and more than a hint. */
const KIN_WEIGHT = 1.25;
/** How many strange words a follow-on may have; more, and it is about something new. */
const STRANGE_IN_FOLLOW_ON = 2;
const WORDS_AFTER_KIN = 4;

function relativeIn(scan: Scan): [Relation, Gender | null] | [null, null] {
  const kin = hitsOf(scan, 'relative').find(({ key }) => key !== 'nobody');
  return kin ? KIN[kin.key as Kin] : [null, null];
}

/** Whether the topic's word closely follows the relative, with no "I" or "my" between. A relative's health is always theirs. */
function isTheirs(scan: Scan, topic: Topic): boolean {
  const kin = hitsOf(scan, 'relative').find(({ key }) => key !== 'nobody');
  if (!kin || topic === 'family' || topic === 'general') return false;
  const own = hitsOf(scan, 'personal');
  const matters = hitsOf(scan, 'matter').filter(({ key }) => MATTERS[key as Matter] === topic);
  if (topic === 'health') return !matters.some(({ start }) => own.some(({ end }) => end === start - 1));
  return (
    !(topic === 'relationships' && KIN[kin.key as Kin][0] === 'partner') &&
    matters.some(
      ({ start }) =>
        start > kin.end &&
        start - kin.end <= WORDS_AFTER_KIN &&
        !own.some((word) => word.start > kin.end && word.start < start),
    )
  );
}

/** The heaviest sphere, and in it the heaviest particular matter. Any sphere outweighs `general`. */
export function matterIn(scan: Scan): Matter | null {
  const clues = hitsOf(scan, 'matter').map(({ key, weight }) => ({ matter: key as Matter, weight }));
  const [relative] = relativeIn(scan);
  const close = relative === 'partner' || relative === 'friend';
  if (relative) clues.push({ matter: close ? 'relationships' : 'family', weight: KIN_WEIGHT });

  const weights = new Map<Topic, number>();
  for (const { matter, weight } of clues) {
    const topic = MATTERS[matter];
    weights.set(topic, topic === 'general' ? 0 : (weights.get(topic) ?? 0) + weight);
  }
  const [topic] = [...weights].sort((a, b) => b[1] - a[1])[0] ?? [];
  if (!topic) return null;
  const particular = clues.filter(({ matter }) => matter !== topic && MATTERS[matter] === topic);
  return particular.sort((a, b) => b.weight - a.weight)[0]?.matter ?? topic;
}

function askedKind(scan: Scan): AskedKind | null {
  const rank = (key: string): number => ASKED_KINDS.indexOf(key as AskedKind);
  const [first] = hitsOf(scan, 'kind').sort((a, b) => b.weight - a.weight || rank(a.key) - rank(b.key));
  return (first?.key as AskedKind | undefined) ?? null;
}

/** What the words say by themselves. */
function literalSense(text: string, scan: Scan, today: LocalDate): Understanding {
  const [relative, relativeGender] = relativeIn(scan);
  const matter = matterIn(scan) ?? 'general';
  return {
    ...timeMeant(text, scan, today),
    topic: MATTERS[matter],
    matter,
    kind: askedKind(scan) ?? 'outlook',
    relative,
    relativeGender,
    theirs: isTheirs(scan, MATTERS[matter]),
    explains: null,
    chartPoint: strongest(scan, 'chart'),
    planet: strongest(scan, 'planet'),
    house: HOUSES.find((house) => house === hitsOf(scan, 'house')[0]?.count) ?? null,
    matchAspect: strongest(scan, 'match'),
    koota: strongest(scan, 'koota'),
    wantsRemedy: hitsOf(scan, 'remedy').length > 0,
    unpredictable: strongest(scan, 'unpredictable'),
    touchesHealth: hitsOf(scan, 'matter').some(
      ({ key, weight }) => weight > 1 && MATTERS[key as Matter] === 'health',
    ),
  };
}

/** "What does my chart say about money?" is about money; "Will Sade Sati hurt my job?" is about Sade Sati. */
function isAboutChart({ chartPoint, planet, house, topic, kind, span }: Understanding): boolean {
  if (planet || house) return topic === 'general' || (kind !== 'should' && kind !== 'when');
  if (chartPoint === 'overview')
    return topic === 'general' && !span && (kind === 'outlook' || kind === 'will');
  if (chartPoint === 'transits' || chartPoint === 'yogas') return topic === 'general';
  return chartPoint !== null;
}

function followOn(sense: Understanding, before: Understanding, asked: AskedKind | null): Understanding {
  // "Tell me more" must bring something new.
  const deeper = before.kind === 'why' ? 'what_to_do' : 'why';
  const kind = asked ?? (sense.span ? before.kind : deeper);
  if (before.kind === 'never' && (!asked || asked === 'when')) return before;
  if (before.kind === 'chart' && !sense.span && asked !== 'should' && asked !== 'what_to_do') return before;
  const keepsTime = !sense.span && !sense.impossibleDate && kind !== 'when' && kind !== 'caution';
  const gaveWindow = before.kind === 'when' || before.kind === 'caution' ? before.kind : null;
  // A new time asks how things stand then, unless a decision is still open.
  const movesOn = !asked && sense.span && kind !== 'should';
  return {
    ...sense,
    topic: before.topic,
    matter: before.matter,
    relative: before.relative,
    relativeGender: before.relativeGender,
    theirs: before.theirs,
    touchesHealth: before.touchesHealth,
    explains: kind === 'why' && !sense.span ? gaveWindow : null,
    span: keepsTime ? before.span : sense.span,
    kind: movesOn || kind === 'chart' ? 'outlook' : kind,
  };
}

/** `before` is what the thread's last question meant. */
export function interpret(
  text: string,
  scan: Scan,
  today: LocalDate,
  before: Understanding | null,
): Understanding {
  const only = (kind: Kind): Understanding => ({ ...NOTHING_UNDERSTOOD, kind });
  if (scan.distress) return only('distress');
  const sense = literalSense(text, scan, today);
  if (sense.unpredictable) {
    const topic = sense.unpredictable === 'babySex' ? 'family' : 'health';
    return { ...sense, kind: 'never', topic, matter: topic, span: null, touchesHealth: true };
  }
  if (isAboutChart(sense)) return { ...sense, kind: 'chart' };

  const asked = askedKind(scan);
  const leans = hitsOf(scan, 'followsOn').length > 0;
  if (matterIn(scan)) {
    if (!before || !leans || asked) return sense;
    // "What about money?" puts the last question again, of another matter.
    const repeats = !sense.span && ['when', 'nature', 'caution', 'what_to_do'].includes(before.kind);
    return { ...sense, span: sense.span ?? before.span, kind: repeats ? before.kind : 'outlook' };
  }

  const social = strongest<'greeting' | 'thanks' | 'offTopic'>(scan, 'social');
  if (social === 'offTopic') return only('unknown');
  const timed = sense.span !== null || sense.impossibleDate;
  if (
    social &&
    !timed &&
    (!asked || scan.strange === 0) &&
    !sense.matchAspect &&
    asked !== 'when' &&
    asked !== 'why'
  ) {
    return only(social);
  }
  if (!asked && !timed && !(leans && before && scan.strange === 0)) return { ...sense, kind: 'unknown' };

  const tolerated = leans || (asked !== 'should' && asked !== 'will') ? STRANGE_IN_FOLLOW_ON : 0;
  if (before && scan.strange <= tolerated && (asked !== 'nature' || leans))
    return followOn(sense, before, asked);
  return scan.impersonal && !timed && scan.strange > 1 ? { ...sense, kind: 'unknown' } : sense;
}
