import type { MatchResult } from '@astro/contract';
import { otherSide, type Alignment, type Caution, type Comparison, type MatchSide } from '@astro/jyotish';
import type { Words } from '../words';

export interface PairNames {
  baseName: string;
  partnerName: string;
}

const TOTAL_POINTS = 36;

const percent = (points: number, most: number): number => Math.round((points * 100) / most);

/** The customary bands, of which 18 is the pass mark. */
function verdictOf(points: number): keyof Words['text']['match']['verdicts'] {
  if (points < 18) return 'low';
  if (points < 25) return 'fair';
  return points < 33 ? 'good' : 'excellent';
}

function nameSlots(whose: MatchSide, names: PairNames): { name: string; otherName: string } {
  return { name: names[`${whose}Name`], otherName: names[`${otherSide(whose)}Name`] };
}

function describeAlignment(
  alignment: Alignment,
  names: PairNames,
  { text: { match }, say, paragraph }: Words,
): string {
  switch (alignment.kind) {
    case 'cancelled':
      return paragraph(
        say(match.cancelled, { factor: match.factors[alignment.dosha].name }),
        match.cancellations[alignment.by],
      );
    case 'manglik_shared':
      return match.manglikShared;
    case 'manglik_eased':
      return say(match.manglikEased, nameSlots(alignment.whose, names));
    default:
      return say(match.contacts[alignment.kind], { ...alignment, ...nameSlots(alignment.whose, names) });
  }
}

/** What a planet brings is said once, with its strongest contact. */
function describeAlignments(alignments: Alignment[], names: PairNames, words: Words): string[] {
  const planets = alignments.map((alignment) => ('planet' in alignment ? alignment.planet : undefined));
  return alignments.map((alignment, at) => {
    const planet = planets[at];
    const gift = planet && planets.indexOf(planet) === at && words.text.match.gifts[planet];
    return words.paragraph(describeAlignment(alignment, names, words), gift);
  });
}

function describeCaution(caution: Caution, names: PairNames, { text: { match }, say }: Words): string {
  if (caution.kind === 'dosha') return match.doshas[caution.dosha];
  const people = nameSlots(caution.whose, names);
  switch (caution.kind) {
    case 'manglik':
      return say(match.manglik, {
        ...people,
        references: caution.from.map((from) => match.references[from]),
      });
    case 'uncertain_moon':
      return say(caution.signs.length > 1 ? match.uncertainSign : match.uncertainStar, {
        ...caution,
        ...people,
      });
    case 'on_moon':
      return say(match.onMoon[caution.planet], people);
  }
}

function notesOn(
  { adults, averaged, timeUnknown, pointsRange }: Comparison,
  names: PairNames,
  { text, say }: Words,
): string[] {
  const { notes } = text.match;
  return [
    ...(adults ? [] : [notes.minor]),
    ...(averaged ? [notes.averaged] : []),
    ...timeUnknown.map((whose) => say(notes.noon, nameSlots(whose, names))),
    ...(pointsRange.lowest < pointsRange.highest ? [say(notes.range, pointsRange)] : []),
  ];
}

/** One column of the report. Its alignments and cautions are the comparison's, one for one and in order. */
export function describeComparison(
  comparison: Comparison,
  names: PairNames,
  words: Words,
): Omit<MatchResult, 'partnerId'> {
  const { factors, verdicts } = words.text.match;
  return {
    score: percent(comparison.points, TOTAL_POINTS),
    points: comparison.points,
    verdict: verdicts[verdictOf(comparison.points)],
    factors: comparison.kootas.map(({ koota, points, maxPoints }) => ({
      key: koota,
      ...factors[koota],
      score: percent(points, maxPoints),
      points,
      maxPoints,
    })),
    alignments: describeAlignments(comparison.alignments, names, words),
    cautions: comparison.cautions.map((caution) => describeCaution(caution, names, words)),
    notes: notesOn(comparison, names, words),
  };
}
