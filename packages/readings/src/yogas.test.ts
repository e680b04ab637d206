import { LANGUAGES } from '@astro/contract';
import { YOGA_KEYS } from '@astro/jyotish';
import { expect, it } from 'vitest';
import { wordsFor } from './words';
import { describeYoga } from './yogas';

it('names a yoga, says what forms it and keeps its planets', () => {
  expect(
    describeYoga({ key: 'gajakesari', planets: ['moon', 'jupiter'] }, wordsFor('en', '2027-01-01')),
  ).toEqual({
    key: 'gajakesari',
    name: 'Gajakesari Yoga',
    description: expect.stringMatching(/Jupiter.*Moon/),
    planets: ['moon', 'jupiter'],
  });
});

it.each(LANGUAGES)('gives each yoga a name and a description of its own in %s', (language) => {
  const described = YOGA_KEYS.map((key) =>
    describeYoga({ key, planets: [] }, wordsFor(language, '2027-01-01')),
  );
  expect(new Set(described.flatMap(({ name, description }) => [name, description])).size).toBe(
    2 * YOGA_KEYS.length,
  );
});
