import type { Topic } from '@astro/contract';
import type { Kind } from '@astro/readings';

/**
 * Model-labelled questions, as people really type them, under their sphere and their kind. Several questions of one
 * kind are separated by ` | `. Label what the asker means, and mend the lexicon when the reader disagrees.
 */
export type Questions = Partial<Record<Topic, Partial<Record<Kind, string>>>>;
