import { SPHERES } from '@astro/contract';
import { expect, test } from 'vitest';
import { topicOf } from '../reader';
import { wordsFor } from '../words';
import { questionsAbout } from './questions';

const words = wordsFor('en', '2027-01-06');

test.each(['minor', 'adult', 'elder'])('"Ask about this" is understood as its own sphere (%s)', (stage) => {
  const understood = SPHERES.map((sphere) => topicOf(questionsAbout(sphere, stage, words).ask));
  expect(understood).toEqual(SPHERES);
});
