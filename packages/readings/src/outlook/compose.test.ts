import { randomUUID } from 'node:crypto';
import { addDays, LANGUAGES, outlookSchema, SPHERES } from '@astro/contract';
import { castChart, colourOn, forecastFor, periodsOn, readSphere, transitsOn } from '@astro/jyotish';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyBirth, birthAt } from '../../../jyotish/test/births';
import { composeOutlook } from './compose';

const anyCase = fc.record({
  birth: anyBirth,
  zone: fc.constantFrom('Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'),
  date: fc.integer({ min: 0, max: 700 }).map((days) => addDays('2027-01-01', days)),
  age: fc.constantFrom(3, 16, 18, 40, 80),
});

function outlooksOf({ birth, zone, date, age, language = 'en', relation = 'self' }, days = 1) {
  const chart = castChart(birth);
  // A forecast of its own for each day, as when the app is opened on each.
  return Array.from({ length: days }, (_, offset) =>
    composeOutlook({
      forecast: forecastFor(chart, zone),
      date: addDays(date, offset),
      subject: { name: 'Mira', relation, age },
      language,
    }),
  );
}

const forAny = (check, numRuns = 40) => fc.assert(fc.property(anyCase, check), { numRuns });

function proseOf({ headline, notes, spheres, mindQuestions, mindAnswers, theme, yogas, transits }) {
  return [
    headline,
    ...notes,
    ...spheres.flatMap((each) => [each.reason, each.question, ...each.actions]),
    ...[...spheres, ...mindAnswers].flatMap(({ evidence }) => evidence.map(({ text }) => text)),
    ...mindQuestions,
    ...mindAnswers.flatMap(({ text, followUps }) => [text, ...followUps]),
    theme.title,
    theme.text,
    ...yogas.map(({ description }) => description),
    ...transits.flatMap(({ note, change }) =>
      change ? [note, change.before.note, change.after.note] : [note],
    ),
  ];
}

const RANK = { red: 0, amber: 1, green: 2 };

describe('any outlook', () => {
  test('is whole, and fits the contract', () =>
    forAny((given) => {
      const [outlook] = outlooksOf(given);
      const mindAnswers = outlook.mindAnswers.map((answer) => ({ ...answer, threadId: randomUUID() }));
      outlookSchema.parse({ ...outlook, mindAnswers, profileId: randomUUID(), revision: 1 });
      expect(outlook.spheres.map(({ key }) => key)).toEqual(SPHERES);
      expect(outlook.headline.length).toBeLessThanOrEqual(45);
      expect(outlook.transits).toHaveLength(9);
      expect(outlook.theme.from <= given.date && given.date <= outlook.theme.to).toBe(true);
      for (const { actions, planets, evidence } of outlook.spheres) {
        expect(new Set(actions).size).toBeOneOf([2, 3]);
        expect(planets).not.toHaveLength(0);
        expect(evidence).not.toHaveLength(0);
      }
      expect(new Set(outlook.spheres.map(({ reason }) => reason)).size).toBe(8);
      expect(JSON.stringify(outlook).length).toBeLessThan(22_000);
    }, 100));

  test('has four answered questions on at least three spheres', () =>
    forAny((given) => {
      const [{ mindQuestions, mindAnswers }] = outlooksOf(given);
      expect(new Set(mindQuestions).size).toBe(4);
      expect(new Set(mindAnswers.map(({ topic }) => topic)).size).toBeGreaterThanOrEqual(3);
      for (const { text, evidence, followUps, topic } of mindAnswers) {
        expect(evidence.length).toBeOneOf([2, 3, 4, 5]);
        expect(followUps.length).toBeOneOf([1, 2, 3]);
        if (topic === 'health') expect(text).toMatch(/doctor|professional/);
        if (!given.birth.timeKnown) expect(text).toMatch(/birth time|time of birth/i);
      }
    }, 100));

  test.each(LANGUAGES)('leaves no slot unfilled in %s', (language) =>
    forAny((given) => {
      for (const text of outlooksOf({ ...given, language, relation: 'parent' }, 2).flatMap(proseOf)) {
        expect(text).not.toMatch(/^\s*$|[{}]|undefined|NaN|\[object/);
      }
    }, 25),
  );
});

test('a promised turn for the better starts three green days', () => {
  let promises = 0;
  forAny((given) => {
    const forecast = forecastFor(castChart(given.birth), given.zone);
    for (const { text, topic } of outlooksOf(given)[0].mindAnswers) {
      const [, day, year = given.date.slice(0, 4)] =
        /turn for the better on (\d+ \w+)( \d+)?/.exec(text) ?? [];
      if (!day) continue;
      promises++;
      const from = new Date(`${day} ${year} UTC`).toISOString().slice(0, 10);
      expect([0, 1, 2].map((offset) => colourOn(forecast, topic, addDays(from, offset)))).toEqual(
        Array(3).fill('green'),
      );
    }
  });
  expect(promises).toBeGreaterThan(0);
});

describe('from day to day', () => {
  test('the week strip and yesterday’s colour are those days’ own', () =>
    forAny((given) => {
      const week = outlooksOf(given, 7);
      SPHERES.forEach((_, index) => {
        const days = week.map(({ spheres }) => spheres[index]);
        const colours = days.map(({ colour }) => colour);
        expect(days[0].week).toEqual(colours);
        expect(days.slice(1).map(({ prevColour }) => prevColour)).toEqual(colours.slice(0, -1));
      });
    }));

  test('a change has a new reason that points the way the colour moved', () =>
    forAny((given) => {
      const week = outlooksOf(given, 7);
      const forecast = forecastFor(castChart(given.birth), given.zone);
      for (const [before, { date, spheres }] of week.slice(1).entries()) {
        for (const [index, { key, colour, prevColour, reason, planets }] of spheres.entries()) {
          const [opening] = reason.split('. ');
          if (colour === prevColour) {
            expect(opening).toMatch(/until|One more day/);
            continue;
          }
          expect(reason).not.toBe(week[before].spheres[index].reason);
          const better = RANK[colour] > RANK[prevColour];
          expect(opening).toMatch(
            better ? /brighter|Easier|lifted/ : /Less smooth|more care|support has passed/,
          );
          expect(opening.includes('mixed')).toBe(colour === 'amber');
          const { planet } = readSphere(forecast, key, date).shift.finding;
          expect(reason.toLowerCase()).toContain(planet);
          expect(planets).toContain(planet);
        }
      }
    }));

  test('no action shows for a sphere more than three days running', () =>
    forAny((given) => {
      const days = outlooksOf(given, 8);
      SPHERES.forEach((_, index) => {
        const shown = days.map(({ spheres }) => spheres[index].actions);
        for (let last = 3; last < shown.length; last++) {
          const onAllFour = shown
            .slice(last - 3, last + 1)
            .reduce((a, b) => a.filter((each) => b.includes(each)));
          expect(onAllFour).toEqual([]);
        }
      });
    }));
});

describe('who it is for', () => {
  test.each([
    [
      17,
      /\b(jobs?|careers?|boss|colleagues?|salary|promotion|at work|roman\w+|partner\w*|marri\w+|invest(ing|ments?)?|income|debts?|bills?)\b/i,
    ],
    [65, /\b(jobs?|boss|colleagues?|salary|promotion|employer|office|at work)\b/i],
  ])('at %i, nothing assumes a working adult', (age, unsuitable) =>
    forAny((given) => {
      expect(
        outlooksOf({ ...given, age }, 2)
          .flatMap(proseOf)
          .filter((text) => unsuitable.test(text)),
      ).toEqual([]);
    }, 120),
  );

  test('an unknown birth time gives no house, and says so', () =>
    forAny((given) => {
      const [outlook] = outlooksOf({ ...given, birth: { ...given.birth, timeKnown: false } });
      expect(outlook.notes[0]).toContain('birth time is unknown');
      expect(outlook.transits.map(({ house }) => house)).toEqual(Array(9).fill(null));
      expect(proseOf(outlook).join('\n')).not.toMatch(/\d(st|nd|rd|th) house/);
    }));

  const given = {
    birth: birthAt('1990-05-14T06:45:00+05:30', 13, 80),
    zone: 'Asia/Kolkata',
    date: '2027-01-06',
    age: 36,
  };

  test('only a relative’s outlook says whose it is', () => {
    expect(outlooksOf(given)[0].notes).toEqual([]);
    expect(outlooksOf({ ...given, relation: 'sibling' })[0].notes).toEqual([expect.stringContaining('Mira')]);
  });

  test('a birth on a day when the Moon changed sign is told so', () => {
    // The Moon changes sign every two or three days, so any four days hold both cases.
    const warned = ['01', '02', '03', '04'].map((day) => {
      const birth = { ...birthAt(`1990-05-${day}T12:00:00+05:30`, 13, 80), timeKnown: false };
      const says = outlooksOf({ ...given, birth })[0].notes.some((note) => note.includes('changed sign'));
      expect(says).toBe(castChart(birth).moonRange.signs.length > 1);
      return says;
    });
    expect(new Set(warned).size).toBe(2);
  });
});

test('a transit’s note says when another planet cancels it', () =>
  forAny((given) => {
    const [{ transits }] = outlooksOf(given);
    transitsOn(forecastFor(castChart(given.birth), given.zone), given.date).forEach(
      ({ offsetBy, favourable }, index) => {
        const { note } = transits[index];
        expect(/blocks this/.test(note)).toBe(offsetBy !== null && favourable);
        expect(/softens this/.test(note)).toBe(offsetBy !== null && !favourable);
      },
    );
  }));

test('a yoga is awake in the period or sub-period of one of its planets', () =>
  forAny((given) => {
    const { major, sub } = periodsOn(forecastFor(castChart(given.birth), given.zone), given.date);
    for (const { planets, awake } of outlooksOf(given)[0].yogas) {
      expect(awake).toBe(planets.includes(major.lord) || planets.includes(sub.lord));
    }
  }));
