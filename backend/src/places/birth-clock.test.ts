import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import reference from '../../test/fixtures/birth-times.json';
import { readBirthClock, searchPlaces } from '.';

function instantsOf(tz, date, time) {
  const { kind, offsets } = readBirthClock(tz, date, time);
  const clock = Date.parse(`${date}T${time}Z`);
  const instants = offsets.map((offset) => new Date(clock - offset * 1000).toISOString().replace('.000', ''));
  return kind === 'skipped' ? null : kind === 'plain' ? instants[0] : instants;
}

describe('readBirthClock', () => {
  it.each(reference.cases)('$place, $date $time ($kind)', ({ query, lat, lon, tz, date, time, utc }) => {
    expect(searchPlaces(query)[0]).toMatchObject({ lat, lon, tz });
    expect(instantsOf(tz, date, time)).toEqual(utc);
  });

  it("keeps a border town on its own country's clock", () => {
    expect(instantsOf(searchPlaces('Amritsar')[0].tz, '1981-03-03', '10:00')).toBe('1981-03-03T04:30:00Z');
    expect(searchPlaces('Kurilsk')[0].tz).not.toBe('Asia/Tokyo');
  });

  it.each([
    ['2010-03-14', '01:59', 'plain', [-8]],
    ['2010-03-14', '02:00', 'skipped', [-7, -8]],
    ['2010-03-14', '03:00', 'plain', [-7]],
    ['2010-11-07', '00:59', 'plain', [-7]],
    ['2010-11-07', '01:00', 'repeated', [-7, -8]],
    ['2010-11-07', '02:00', 'plain', [-8]],
  ])('reads %s %s in Los Angeles as %s, the earlier instant first', (date, time, kind, hours) => {
    expect(readBirthClock('America/Los_Angeles', date, time)).toEqual({
      kind,
      offsets: hours.map((h) => h * 3600),
    });
  });

  it('refuses an unknown zone', () => {
    expect(() => readBirthClock('Mars/Olympus', '2000-01-01', '12:00')).toThrow(RangeError);
  });

  it('leads from any clock reading since 1973 back to its instant, as Intl shows it', () => {
    const zones = [...new Set(reference.cases.map(({ tz }) => tz))];
    const minutes = fc.noBias(
      fc.integer({ min: Date.UTC(1973, 0) / 60_000, max: Date.UTC(2023, 0) / 60_000 }),
    );
    fc.assert(
      fc.property(fc.constantFrom(...zones), minutes, (timeZone, minute) => {
        const instant = new Date(minute * 60_000);
        const [date, time] = instant.toLocaleString('sv', { timeZone }).split(' ');
        const instants = [instantsOf(timeZone, date, time.slice(0, 5))].flat();
        expect(instants.map(Date.parse)).toContain(instant.getTime());
      }),
    );
  });
});
