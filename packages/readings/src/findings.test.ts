import { expect, test } from 'vitest';
import { describeFinding, endOf, plainReason } from './findings';
import { wordsFor } from './words';

const words = wordsFor('en', '2027-01-06');
const dated = { sphere: 'finance', from: '2026-10-31', to: '2027-01-24' };
const jupiter = { ...dated, kind: 'gochara', planet: 'jupiter', sign: 'leo', house: 11, weight: 2 };

test.each([
  [
    { ...jupiter, house: 1, weight: -1, from: '2027-06-26', to: '2028-02-28' },
    'Jupiter brings pressure from Leo, your Moon sign. From 26 June 2027 to 28 February 2028.',
  ],
  [jupiter, 'Jupiter helps from Leo, the 11th sign from your Moon. Until 24 January.'],
  [
    { ...jupiter, kind: 'vedha', by: 'sun', weight: -0.1 },
    'Jupiter is well placed in Leo, but the Sun blocks its help (vedha). Until 24 January.',
  ],
  [
    { ...jupiter, kind: 'aspect', house: 2, points: 0, weight: -1 },
    'From Leo, Jupiter casts a demanding aspect on your 2nd house. Its ashtakavarga score there is 0 of 8. Until 24 January.',
  ],
  [
    { ...dated, kind: 'period', planet: 'venus', level: 'sub', tie: 'rules', house: 2, weight: 1 },
    'Your sub-period of Venus gives support. That planet rules your 2nd house. Until 24 January.',
  ],
  [
    { ...dated, from: '2027-01-24', kind: 'tara', planet: 'moon', nakshatra: 'rohini', tara: 2, weight: 0.3 },
    'The Moon is in Rohini, your star of plenty (Sampat tara). On 24 January.',
  ],
])('evidence gives the astrology, its direction and its dates (%#)', (finding, line) => {
  expect(describeFinding(finding, words)).toBe(line);
});

test('the end of a vedha names the planet that was blocking', () => {
  expect(endOf({ ...jupiter, kind: 'vedha', by: 'sun', weight: -0.1 }, words)).toBe(
    'The Sun no longer blocks Jupiter.',
  );
});

test('money is spoken of to adults and elders, and not to children', () => {
  expect(plainReason(jupiter, 'adult', words)).toMatch(/savings|budget/);
  expect(plainReason(jupiter, 'elder', words)).toMatch(/savings|budget/);
  expect(plainReason(jupiter, 'minor', words)).not.toMatch(/savings|budget/);
});

test.each(['adult', 'minor'])('a slow transit reads differently on two days running (%s)', (stage) => {
  expect(plainReason(jupiter, stage, wordsFor('en', '2027-01-07'))).not.toBe(
    plainReason(jupiter, stage, words),
  );
});
