import { hardContacts, kindContacts, SIDES, type Charts } from './contacts';
import { doshasOf } from './doshas';
import { scoreKootas, totalOf } from './kootas';
import { manglikOf } from './manglik';
import { possibleMoons } from './possible-moons';
import type { Alignment, Caution, Comparison, MatchPerson, MatchSide } from './types';

/** Enough for every dosha's cancellation and Manglik's, or for the grave cautions and both uncertain Moons. */
const MOST_LISTED = 5;

function groomOf(base: MatchPerson, partner: MatchPerson): MatchSide | null {
  if (base.gender === 'male' && partner.gender === 'female') return 'base';
  return base.gender === 'female' && partner.gender === 'male' ? 'partner' : null;
}

function weighManglik(charts: Charts): { alignment?: Alignment; caution?: Caution } {
  const [one, other] = SIDES.flatMap((whose) => {
    const manglik = manglikOf(charts[whose]);
    return manglik ? [{ whose, ...manglik }] : [];
  });
  if (!one) return {};
  if (other) return { alignment: { kind: 'manglik_shared' } };
  const { whose, from, eased } = one;
  return eased
    ? { alignment: { kind: 'manglik_eased', whose } }
    : { caution: { kind: 'manglik', whose, from } };
}

function uncertainMoons(charts: Charts): Caution[] {
  return SIDES.flatMap((whose) => {
    const range = charts[whose].moonRange;
    const moved = range && (range.signs.length > 1 || range.nakshatras.length > 1);
    return moved ? [{ kind: 'uncertain_moon', whose, ...range }] : [];
  });
}

/** Ashtakoota from the two Moons, and what the whole charts add. `adults` is false where either is under 18. */
export function compareCharts(base: MatchPerson, partner: MatchPerson, { adults = true } = {}): Comparison {
  const charts = { base: base.chart, partner: partner.chart };
  const moons = [base.chart.planets.moon, partner.chart.planets.moon] as const;
  const groom = groomOf(base, partner);
  const kootas = scoreKootas(...moons, groom);

  const timeUnknown = SIDES.filter((side) => !charts[side].birth.timeKnown);
  const partnerMoons = possibleMoons(partner.chart);
  const totals = possibleMoons(base.chart).flatMap((moon) =>
    partnerMoons.map((partnerMoon) => totalOf(scoreKootas(moon, partnerMoon, groom))),
  );

  const cancelled: Alignment[] = [];
  const grave: Caution[] = [];
  const mild: Caution[] = [];
  for (const { dosha, cancelledBy } of doshasOf(kootas, ...moons, timeUnknown.length === 0)) {
    if (cancelledBy) cancelled.push({ kind: 'cancelled', dosha, by: cancelledBy });
    else (dosha === 'nadi' || dosha === 'bhakoot' ? grave : mild).push({ kind: 'dosha', dosha });
  }
  const manglik = adults ? weighManglik(charts) : {};
  if (manglik.alignment) cancelled.push(manglik.alignment);
  if (manglik.caution) grave.push(manglik.caution);

  return {
    kootas,
    points: totalOf(kootas),
    pointsRange: { lowest: Math.min(...totals), highest: Math.max(...totals) },
    averaged: groom === null,
    timeUnknown,
    adults,
    alignments: [...cancelled, ...kindContacts(charts, adults)].slice(0, MOST_LISTED),
    cautions: [...grave, ...uncertainMoons(charts), ...mild, ...hardContacts(charts)].slice(0, MOST_LISTED),
  };
}
