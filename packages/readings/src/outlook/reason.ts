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
    return {
      text: words.paragraph(opening, plainReason(finding, stage, words), causeOf(finding, words)),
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

/** The holders take turns, and the day's star joins them, so that a long run does not read the same each morning. */
function whatHolds({ sphere, colour, findings, holdsUntil }: SphereReading, occasion: Occasion): Reason {
  const { date, day, stage, words } = occasion;
  const { outlook } = words.text;
  const opening =
    holdsUntil === date ? outlook.lastDay[colour] : words.say(outlook.holds[colour], { date: holdsUntil });
  const turn = day + SPHERES.indexOf(sphere);
  const starOf = (tone: Tone): Finding[] =>
    findings.filter((finding) => finding.kind === 'tara' && toneOf(finding) === tone);
  const plainly = (finding: Finding): string => plainReason(finding, stage, words);

  if (colour !== 'amber') {
    const tone = colour === 'green' ? 'helps' : 'hinders';
    const holders = holdersOf(findings, tone);
    const holder = inTurn(holders.length ? holders : findings, turn);
    const named = firstOfEach([holder, ...starOf(tone)], plainly);
    return { text: words.paragraph(opening, ...named.map(plainly), causeOf(holder, words)), named };
  }

  const named: Finding[] = [];
  for (const tone of ['helps', 'hinders'] as const) {
    // One planet on both sides would read as a contradiction.
    const open = [...new Set([...holdersOf(findings, tone), ...starOf(tone)])].filter(
      ({ planet }) => planet !== named[0]?.planet,
    );
    if (open.length) named.push(inTurn(open, turn));
  }
  const sides = named.map((finding) => words.say(outlook.sides[toneOf(finding)], { text: plainly(finding) }));
  return {
    text: words.paragraph(opening, ...sides, ...named.map((finding) => causeOf(finding, words))),
    named,
  };
}

/** Why a sphere has its colour: first in plain words, then the astrology. */
export function reasonFor(reading: SphereReading, occasion: Occasion): Reason {
  return reading.shift ? whyChanged(reading, reading.shift, occasion) : whatHolds(reading, occasion);
}
