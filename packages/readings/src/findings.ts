import {
  dayNumber,
  LIMITS,
  PLANETS,
  type LifeStage,
  type Planet,
  type Span,
  type Sphere,
} from '@astro/contract';
import type { Finding } from '@astro/jyotish';
import type { Catalog } from './catalogs';
import type { Slots } from './slots';
import { wordsFor, type Words } from './words';

export type Tone = 'helps' | 'hinders';

export function toneOf({ weight }: Finding): Tone {
  return weight > 0 ? 'helps' : 'hinders';
}

/** Goes round the list as `turn` grows. The list must not be empty. */
export function inTurn<T>(list: readonly T[], turn: number): T {
  return list.at(turn % list.length)!;
}

type MinorWording = Catalog['minors'][keyof Catalog['minors']];

/** What replaces a sphere's wording under 18. The spheres that suit every age have none. */
export function minorWording(sphere: Sphere, stage: LifeStage, words: Words): MinorWording | undefined {
  const bySphere: Partial<Record<Sphere, MinorWording>> = words.text.minors;
  return stage === 'minor' ? bySphere[sphere] : undefined;
}

/** Says the sentence for one day or for several, whichever the span is. */
export function saySpan(
  sentences: { day: string; span: string },
  { from, to }: Span,
  words: Words,
  slots: Slots = {},
): string {
  if (from === to) return words.say(sentences.day, { ...slots, date: from });
  // "19 August to 18 October 2028" would hide that it begins a year earlier, so both ends get their year.
  const { say } =
    from.slice(0, 4) === to.slice(0, 4) ? words : wordsFor(words.language, LIMITS.earliestBirthDate);
  return say(sentences.span, { ...slots, fromDate: from, toDate: to });
}

/** The astrology of a finding and whether it helps, without its dates. */
export function causeOf(finding: Finding, words: Words): string {
  const { say, text } = words;
  const { findings } = text;
  const { planet } = finding;
  const tone = toneOf(finding);
  switch (finding.kind) {
    case 'tara':
      return say(findings.tara[finding.tara], { nakshatra: finding.nakshatra });
    case 'vedha':
    case 'relief':
      return say(findings[finding.kind], { planet, sign: finding.sign, otherPlanet: finding.by });
    case 'period':
      return words.paragraph(
        say(findings.period[finding.level][tone], { planet }),
        say(findings.tie[finding.tie], finding.house ? { house: finding.house } : {}),
      );
    default: {
      const { kind, sign, house } = finding;
      const slots = { planet, sign, house };
      // The Moon's own gochara is its chandrabala.
      if (kind === 'chandra' || (kind === 'gochara' && planet === 'moon'))
        return say(findings.chandra[house], slots);
      return say(findings[kind === 'gochara' && house === 1 ? 'overMoon' : kind][tone], slots);
    }
  }
}

/** Says that a finding of yesterday holds no longer. */
export function endOf(finding: Finding, { say, text }: Words): string {
  const { ended } = text.findings;
  const { planet } = finding;
  const tone = toneOf(finding);
  switch (finding.kind) {
    case 'tara':
      return say(ended.tara[tone], { nakshatra: finding.nakshatra });
    case 'vedha':
    case 'relief':
      return say(ended[finding.kind], { planet, otherPlanet: finding.by });
    case 'period':
      return say(ended.period[tone], { planet });
    default:
      return say(ended.transit[tone], { planet, sign: finding.sign });
  }
}

/** One line of evidence: the astrology, whether it helps, and its dates. */
export function describeFinding(finding: Finding, words: Words): string {
  const { findings } = words.text;
  const points = 'points' in finding ? finding.points : null;
  const text = words.paragraph(
    causeOf(finding, words),
    points !== null && words.say(findings.points, { points }),
  );
  const isRunning = finding.from < words.today && words.today <= finding.to;
  return isRunning
    ? words.say(findings.dated.running, { text, date: finding.to })
    : saySpan(findings.dated, finding, words, { text });
}

/** What a finding means for its sphere in daily life. Slow influences are worded differently on alternate days. */
export function plainReason(finding: Finding, stage: LifeStage, words: Words): string {
  const { sphere, planet } = finding;
  const { spheres, restated, taras } = words.text;
  const tone = toneOf(finding);
  const forMinor = minorWording(sphere, stage, words)?.reasons[tone];
  if (finding.kind === 'tara') {
    // Taras of one tone are about two apart, so halving them gives each its own sentence.
    return forMinor ? inTurn(forMinor, Math.ceil(finding.tara / 2)) : taras[sphere][finding.tara];
  }
  const day = dayNumber(words.today);
  if (forMinor) return inTurn(forMinor, day + PLANETS.indexOf(planet));
  const seconds: Partial<Record<Planet, string>> = day % 2 ? restated[sphere][tone] : {};
  return seconds[planet] ?? spheres[sphere][tone][planet];
}
