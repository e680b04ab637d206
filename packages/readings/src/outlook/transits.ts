import type { House, LifeStage, Planet, Transit } from '@astro/contract';
import { transitsOn, type Standing, type TransitReading } from '@astro/jyotish';
import type { Words } from '../words';
import type { Occasion } from './occasion';

/** What a planet means in one of the twelve places from the birth Moon. */
export function transitNote(planet: Planet, houseFromMoon: House, stage: LifeStage, words: Words): string {
  const { notes, minor } = words.text.transits;
  const overrides: Partial<Record<Planet, Partial<Record<House, string>>>> = stage === 'minor' ? minor : {};
  return overrides[planet]?.[houseFromMoon] ?? notes[planet][houseFromMoon];
}

function describeTransit(transit: TransitReading, { stage, words }: Occasion): Transit {
  const { planet, retrograde, offsetBy, change } = transit;
  const { placed, overMoon, blocked, relieved } = words.text.transits;

  function position({ sign, degree, house, houseFromMoon, favourable, movesOn }: Standing) {
    const note = words.paragraph(
      words.say(houseFromMoon === 1 ? overMoon : placed, {
        house: houseFromMoon,
        note: transitNote(planet, houseFromMoon, stage, words),
      }),
      // Vedha is read at noon, so it belongs to the sign that the planet is in then.
      offsetBy && sign === transit.sign && words.say(favourable ? blocked : relieved, { planet: offsetBy }),
    );
    // Rounded down, so that it never reaches 30.
    return { sign, degree: Math.floor(degree * 100) / 100, house, movesOn, note };
  }

  return {
    planet,
    retrograde,
    ...position(transit),
    change: change && {
      at: new Date(change.at).toISOString(),
      before: position(change.before),
      after: position(change.after),
    },
  };
}

export function describeTransits(occasion: Occasion): Transit[] {
  return transitsOn(occasion.forecast, occasion.date).map((transit) => describeTransit(transit, occasion));
}
