import { NAMES, PLANETS } from '@astro/contract';
import type { Alignment, Caution, MatchSide } from '@astro/jyotish';
import type { Member } from '../cast';
import type { MatchPartner } from '../inquiry';

const { planets, signs, nakshatras } = NAMES.en;

const spaced = (key: string): string => key.replaceAll('_', ' ');

const TIES = {
  conjunct: 'shares a sign with',
  mutual_aspect: 'is in mutual aspect with',
  aspect: 'aspects',
  trine: 'is in trine to',
  navamsa: 'shares a navamsa with',
};

/** The report's own sentences hold names and would fill the brief, so its facts are given in few words. */
function tersely(fact: Alignment | Caution, labels: Record<MatchSide, string>): string {
  if (fact.kind === 'cancelled') return `${spaced(fact.dosha)} dosha cancelled by ${spaced(fact.by)}`;
  if (fact.kind === 'dosha') return `${spaced(fact.dosha)} dosha`;
  if (fact.kind === 'manglik_shared') return 'both Manglik, which cancels it';
  const [one, other] = fact.whose === 'base' ? [labels.base, labels.partner] : [labels.partner, labels.base];
  switch (fact.kind) {
    case 'manglik':
      return `only ${one} is Manglik`;
    case 'manglik_eased':
      return `${one} Manglik, eased`;
    case 'uncertain_moon':
      return `${one} Moon uncertain, so the score is too`;
    case 'on_moon':
      return `${one} ${planets[fact.planet]} on ${other} Moon`;
    case 'in_house':
      return `${one} ${planets[fact.planet]} in ${other} house ${fact.house}`;
    default:
      return `${one} ${planets[fact.planet]} ${TIES[fact.kind]} ${other} ${planets[fact.otherPlanet]}`;
  }
}

function partnerSection(label: string, { chart, comparison, result }: MatchPartner): string {
  const list = (facts: (Alignment | Caution)[]): string =>
    facts.map((fact) => tersely(fact, { base: '[P1]', partner: label })).join('; ') || 'none';
  const ascendant = chart.ascendant
    ? `Ascendant ${signs[chart.ascendant.sign]}`
    : 'Time unknown, no ascendant';
  const placements = PLANETS.map((planet) => `${planets[planet]} ${signs[chart.planets[planet].sign]}`);
  const factors = comparison.kootas.map(
    ({ koota, points, maxPoints }) => `${spaced(koota)} ${points}/${maxPoints}`,
  );
  return [
    `# Match of [P1] with ${label}: ${result.score}/100, ${result.points} of 36 points`,
    `${label} at birth: ${ascendant}, ${placements.join(', ')}; Moon in ${nakshatras[chart.planets.moon.nakshatra]}`,
    `Factors: ${factors.join(', ')}`,
    `Alignments: ${list(comparison.alignments)}`,
    `Cautions: ${list(comparison.cautions)}`,
  ].join('\n');
}

/** Each partner's chart and report; nothing outside a match. */
export function matchSection(cast: Member[]): string {
  return cast.flatMap(({ label, partner }) => (partner ? partnerSection(label, partner) : [])).join('\n\n');
}
