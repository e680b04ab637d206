import type { Dignity, Planet, Sphere } from '@astro/contract';
import { houseFrom, lordOf, signOfHouse, SPHERE_RULES, type BirthChart, type Ruler } from '@astro/jyotish';
import type { Asking } from './asking';

// prettier-ignore
const STRENGTHS: Record<Dignity, 'strong' | 'steady' | 'strained'> = {
  exalted: 'strong', moolatrikona: 'strong', own: 'strong', friend: 'steady', neutral: 'steady',
  enemy: 'strained', debilitated: 'strained',
};

const hasUncertainMoon = ({ moonRange }: BirthChart): boolean => (moonRange?.signs.length ?? 1) > 1;

export function strengthLine(planet: Planet, { forecast, words }: Asking): string {
  return words.text.answers.promise.strength[STRENGTHS[forecast.chart.planets[planet].dignity]];
}

/** Where a planet stood at birth. */
export function birthLine(planet: Planet, { forecast: { chart }, words }: Asking): string {
  const { placed } = words.text.answers;
  const { sign } = chart.planets[planet];
  if (chart.ascendant) {
    return words.say(placed.signAndHouse, { planet, sign, house: houseFrom(chart.ascendant.sign, sign) });
  }
  return words.paragraph(
    planet === 'moon' &&
      hasUncertainMoon(chart) &&
      words.say(placed.uncertainSign, { signs: chart.moonRange?.signs ?? [] }),
    words.say(placed.sign, { planet, sign }),
  );
}

export function ascendantLine({ forecast: { chart }, words }: Asking): string {
  const { placed } = words.text.answers;
  return chart.ascendant ? words.say(placed.ascendant, { sign: chart.ascendant.sign }) : placed.noAscendant;
}

export function starLine({ forecast: { chart }, words }: Asking): string {
  const { placed } = words.text.answers;
  const nakshatras = chart.moonRange?.nakshatras ?? [];
  return words.paragraph(
    nakshatras.length > 1 && words.say(placed.uncertainStar, { nakshatras }),
    words.say(placed.nakshatra, { nakshatra: chart.planets.moon.nakshatra }),
  );
}

/** The ruler of the sphere's main house or, with no birth time, the first significator whose sign is sure. */
export function keyPlanet(sphere: Sphere, { ascendant }: BirthChart): Ruler {
  const { houses, significators } = SPHERE_RULES[sphere];
  if (ascendant) return lordOf(signOfHouse(ascendant.sign, houses[0]!));
  const sure = significators.find((planet): planet is Ruler => !['moon', 'rahu', 'ketu'].includes(planet));
  return sure ?? 'jupiter';
}

/** What the birth chart promises for a sphere. */
export function promiseOf(sphere: Sphere, asking: Asking): string {
  const {
    forecast: { chart },
    words,
  } = asking;
  const { promise } = words.text.answers;
  const planet = keyPlanet(sphere, chart);
  const slots = { sphere, planet, sign: chart.planets[planet].sign, house: SPHERE_RULES[sphere].houses[0]! };
  return words.paragraph(
    words.say(chart.ascendant ? promise.lord : promise.significator, slots),
    strengthLine(planet, asking),
  );
}
