import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import reference from '../../test/fixtures/place-queries.json';
import { keyOf } from './fold';
import { loadGazetteer, placeById, townAt } from './gazetteer';
import { searchPlaces } from './search';
import { zoneHistory } from './zone-history';

const first = (query) => searchPlaces(query)[0];
const { places, names } = loadGazetteer();
const anyPlace = fc.noBias(fc.nat(places.numbers.length - 1)).map((row) => townAt(row).place);

describe('searchPlaces', () => {
  it.each(reference.cases)('finds $name for "$query"', ({ query, lat, lon, tz, country }) => {
    expect(first(query)).toMatchObject({ lat, lon, tz, name: expect.stringContaining(country) });
  });

  it.each([
    ['old and new names', 'Gurgaon', 'Gurugram, Haryana, India'],
    ['old and new names', 'Prayagraj', 'Prayagraj, Uttar Pradesh, India'],
    ['old and new names', 'Stalingrad', 'Volgograd'],
    ['plain letters', 'Giessen', 'Gießen, Hesse'],
    ['plain letters', 'Tromso', 'Tromsø'],
    ['plain letters', 'DIYARBAKIR', 'Diyarbakır'],
    ['plain letters', 'Muenchen', 'Munich'],
    ['abbreviations', 'Saint Louis', 'St. Louis, Missouri'],
    ['abbreviations', 'Ft Worth', 'Fort Worth'],
    ['scripts', '上海市', 'Shanghai'],
    ['scripts', 'おおさか', 'Osaka'],
    ['scripts', 'г. Казань', 'Kazan'],
    ['scripts', 'बेंगलुरु', 'Bengaluru'],
    ['scripts', 'मुम्बई', 'Mumbai'],
    ['scripts', 'హైదరాబాద్', 'Hyderabad, Telangana'],
    ['scripts', 'കണ്ണൂര്\u200d', 'Kerala'],
    ['regions', 'Salem MA', 'Salem, Massachusetts'],
    ['regions', 'Richmond, CA', 'Richmond, California'],
    ['regions', 'London, Ontario, Canada', 'London, Ontario'],
    ['regions', 'Portland Maine USA', 'Portland, Maine'],
    ['regions', 'Springfield, Illi', 'Springfield, Illinois'],
    ['regions', 'औरंगाबाद, बिहार', 'Bihar'],
    ['regions', '广东省广州市', 'Guangzhou'],
    ['regions', 'Hyderabad Andhra Pradesh', 'Hyderabad, Telangana'],
    ['regions', 'Bengaluru, Karnatka 560001', 'Bengaluru'],
    ['countries', 'Perth UK', 'Perth, Scotland'],
    ['countries', 'Valencia, España', 'Valencia, Spain'],
    ['countries', 'Birmingham, Vereinigte Staaten', 'Birmingham, Alabama'],
    ['countries', 'Кордова Испания', 'Spain'],
    ['old and new names', 'Odessa', 'Ukraine'],
    ['regions', 'Salem (Oregon)', 'Salem, Oregon'],
    ['order', 'Zaragoza', 'Spain'],
    ['order', 'Salem', 'Salem, Tamil Nadu'],
    ['order', 'Bath', 'Bath, England'],
    ['order', 'Gorakhpur', 'Uttar Pradesh'],
    ['order', 'New Y', 'New York City'],
    ['order', 'Stockh', 'Stockholm'],
  ])('reads %s: "%s"', (_kind, query, label) => {
    expect(first(query)?.name).toContain(label);
  });

  it('tells namesakes in one region apart by district', () => {
    const [largest, next] = searchPlaces('Rampur, Uttar Pradesh');
    expect(largest.name).not.toBe(next.name);
    expect(first('Rampur, Saharanpur').name).toContain('Saharanpur');
  });

  it.each(['', '  ', ',,', '%', 'xqzzyv'])('finds nothing for "%s"', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  it('finds any place by its own label, and by its id', () => {
    fc.assert(
      fc.property(anyPlace, (place) => {
        expect(searchPlaces(place.name).map(({ name }) => name)).toContain(place.name);
        expect(placeById(place.id)).toEqual(place);
      }),
    );
  });

  it('ignores case, stray spaces, width and composition', () => {
    const wide = (text) =>
      text.replace(/[A-Za-z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
    fc.assert(
      fc.property(anyPlace, ({ name }) => {
        const messy = [
          name.toUpperCase(),
          ` ${name.replaceAll(' ', '\u00a0 ')} `,
          wide(name),
          name.normalize('NFD'),
        ];
        for (const query of messy) expect(searchPlaces(query)).toEqual(searchPlaces(name));
      }),
    );
  });

  it('gives ten distinct places at most, for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const ids = searchPlaces(query).map(({ id }) => id);
        expect(ids.length).toBeLessThanOrEqual(10);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});

describe('the bundled list', () => {
  it("keeps GeoNames' ids", () => {
    expect(placeById('1264527').name).toBe('Chennai, Tamil Nadu, India');
    expect(placeById('126452')).toBeUndefined();
  });

  it('has a known zone for every place, and only its own for India', () => {
    const towns = Array.from(places.numbers, (_, row) => townAt(row));
    const zonesOf = (some) => [...new Set(some.map(({ place }) => place.tz))];
    expect(towns.length).toBeGreaterThan(200_000);
    for (const tz of zonesOf(towns)) expect(zoneHistory(tz).at(-1).end).toBe(Infinity);
    expect(zonesOf(towns.filter(({ regionCode }) => regionCode.startsWith('IN.')))).toEqual(['Asia/Kolkata']);
  });

  it('was indexed with the present folding rules', () => {
    for (let row = 0; row < places.numbers.length; row += 50) {
      const { start, exactEnd } = names.find(keyOf(places.cells(row)[1]));
      expect(names.numbers.subarray(start, exactEnd)).toContain(row * 2);
    }
  });
});
