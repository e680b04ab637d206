import { NAKSHATRAS, PLANETS, recordOf, SIGNS } from '@astro/contract';
import { describe, expect, it } from 'vitest';
import bookCases from '../../test/fixtures/book-cases.json';
import { houseFrom, placementAt, skyAt } from '../sky';
import { gocharaOf, isGoodHouse } from './gochara';
import { nakshatraCount, taraOf } from './tara';

const casesOf = (kind) => bookCases.cases.filter((each) => each.kind === kind);

/** A sky in which the named planets are in the given houses from an Aries Moon, and the rest in the 7th. */
const readWith = (houses) =>
  gocharaOf(
    'aries',
    recordOf(PLANETS, (planet) => placementAt(planet, ((houses[planet] ?? 7) - 1) * 30 + 15)),
  );

describe('vedha', () => {
  it.each(casesOf('vedha'))('$id', ({ input, expected }) => {
    const transit = gocharaOf(input.birthMoonSign, skyAt(Date.parse(`${input.date}T12:00Z`)))(input.planet);
    expect({
      house: transit.house,
      favourable: transit.favourable,
      blockingHouse: transit.pairedHouse,
      blocked: transit.offsetBy !== null,
    }).toEqual(expected);
  });

  it('blocks Jupiter in the 11th from the 8th only', () => {
    expect(readWith({ jupiter: 11, mars: 8 })('jupiter')).toMatchObject({
      favourable: true,
      offsetBy: 'mars',
    });
    expect(readWith({ jupiter: 11, mars: 9 })('jupiter')).toMatchObject({ favourable: true, offsetBy: null });
  });

  it('relieves Saturn in the 12th from the 3rd', () => {
    expect(readWith({ saturn: 12, venus: 3 })('saturn')).toMatchObject({
      favourable: false,
      offsetBy: 'venus',
    });
  });

  it.each([
    ['sun', 3, 'saturn', 9],
    ['saturn', 3, 'sun', 12],
    ['moon', 1, 'mercury', 5],
    ['mercury', 2, 'moon', 5],
    ['rahu', 11, 'ketu', 5],
  ])('never blocks %s in %i by %s in %i', (planet, house, other, otherHouse) => {
    expect(readWith({ [planet]: house, [other]: otherHouse })(planet).offsetBy).toBeNull();
    expect(readWith({ [planet]: house, jupiter: otherHouse })(planet).offsetBy).toBe('jupiter');
  });

  it('finds the 11th good for every planet', () => {
    expect(PLANETS.filter((planet) => !isGoodHouse(planet, houseFrom(SIGNS[0], SIGNS[10])))).toEqual([]);
  });
});

describe('tarabala and chandrabala', () => {
  it.each(casesOf('tarabala'))('$id', ({ input, expected }) => {
    expect(taraOf(input.birthNakshatra, input.dayNakshatra)).toBe(expected.tara);
    if (expected.count) expect(nakshatraCount(input.birthNakshatra, input.dayNakshatra)).toBe(expected.count);
    if (expected.moonHouse) {
      const house = houseFrom(input.birthMoonSign, input.dayMoonSign);
      expect([house, isGoodHouse('moon', house)]).toEqual([expected.moonHouse, expected.chandrabala]);
    }
  });

  it('runs through the nine taras three times from any nakshatra', () => {
    const round = [1, 2, 3, 4, 5, 6, 7, 8, 9];
    NAKSHATRAS.forEach((birth, index) => {
      const onward = [...NAKSHATRAS.slice(index), ...NAKSHATRAS.slice(0, index)];
      expect(onward.map((day) => taraOf(birth, day))).toEqual([...round, ...round, ...round]);
    });
  });
});
