import { readQuestion } from '@astro/readings';
import { paced, type Answerer } from './answerer';

/** The chart reader, which needs no model. */
export const builtinAnswerer: Answerer = {
  source: 'builtin',
  answer: (inquiry, { signal }) => paced(readQuestion(inquiry).text, signal),
};
