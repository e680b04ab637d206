import { SPHERES, type Colour } from '@astro/contract';
import type { Finding, Shift, SphereReading } from '@astro/jyotish';
import { causeOf, endOf, inTurn, plainReason, toneOf, type Tone } from '../findings';
import { firstOfEach } from './choice';
import type { Occasion } from './occasion';

export interface Reason {
  text: string;
  /** The findings of today that the text speaks of. */
  named: Finding[];
}

/** A finding with less than this share of the strongest one's weight does not hold a colour. */
const LEAST_SHARE = 0.4;
const MOST_HOLDERS = 3;

/** The findings of one tone that matter, strongest first, one for each planet. */
function holdersOf(findings: Finding[], tone: Tone): Finding[] {
  const alike = firstOfEach(
    findings.filter((finding) => toneOf(finding) === tone),
    ({ planet }) => planet,
  );
  return alike.filter(({ weight }) => weight / alike[0]!.weight >= LEAST_SHARE).slice(0, MOST_HOLDERS);
}

function moveOf(colour: Colour, { direction }: Shift) {
  if (colour === 'amber') return direction === 'better' ? 'upToAmber' : 'downToAmber';
  return colour === 'green' ? 'toGreen' : 'toRed';
}

function whyChanged({ colour, findings }: SphereReading, shift: Shift, { stage, words }: Occasion): Reason {
  const opening = words.text.outlook.changed[shift.how][moveOf(colour, shift)];
  if (shift.how === 'began') {
    const { finding } = shift;
    const cancelled = 'by' in finding && words.text.outlook.cancelled[finding.kind];
    return {
      text: words.paragraph(opening, cancelled, plainReason(finding, stage, words), causeOf(finding, words)),
      named: [finding],
    };
  }
  // An ending says little about today, so add what it leaves in charge.
  const [left] = holdersOf(findings, shift.direction === 'better' ? 'helps' : 'hinders');
  return {
    text: words.paragraph(
      opening,
      left && plainReason(left, stage, words),
      endOf(shift.finding, words),
      left && causeOf(left, words),
    ),
    named: left ? [left] : [],
  };
}

/** Holders take turns, and the day's star joins them, so that a long run does not read the same each morning. */
function whatHolds({ sphere, colour, findings, holdsUntil }: SphereReading, occasion: Occasion): Reason {
  const { date, day, stage, words } = occasion;
  const { holds, lastDay, sides, asides } = words.text.outlook;
  const opening = holdsUntil === date ? lastDay[colour] : words.say(holds[colour], { date: holdsUntil });
  const plainly = (finding: Finding): string => plainReason(finding, stage, words);
  const labelled = (labels: Record<Tone, string>, finding: Finding): string =>
    words.say(labels[toneOf(finding)], { text: plainly(finding) });

  const star = findings.find(({ kind }) => kind === 'tara');
  // A mixed day shows both sides: the star's and the other.
  const helps = colour === 'amber' ? !star || star.weight < 0 : colour === 'green';
  const tone = helps ? 'helps' : 'hinders';
  // The Moon moves on within days, so it is named only when nothing slower holds the colour.
  const slow = holdersOf(
    findings.filter(({ kind, planet }) => kind === 'period' || planet !== 'moon'),
    tone,
  );
  const holder = slow.length
    ? inTurn(slow, day + SPHERES.indexOf(sphere))
    : (holdersOf(findings, tone)[0] ?? findings[0]!);
  const cause = causeOf(holder, words);

  if (!star || plainly(star) === plainly(holder)) {
    return { text: words.paragraph(opening, plainly(holder), cause), named: [holder] };
  }
  const named = [holder, star];
  if (toneOf(star) === toneOf(holder)) {
    return { text: words.paragraph(opening, plainly(star), plainly(holder), cause), named };
  }
  const sentences =
    colour === 'amber'
      ? [labelled(sides, holder), labelled(sides, star), cause, causeOf(star, words)]
      : [plainly(holder), cause, labelled(asides, star)];
  return { text: words.paragraph(opening, ...sentences), named };
}

/** Why a sphere has its colour: first in plain words, then the astrology. */
export function reasonFor(reading: SphereReading, occasion: Occasion): Reason {
  return reading.shift ? whyChanged(reading, reading.shift, occasion) : whatHolds(reading, occasion);
}
