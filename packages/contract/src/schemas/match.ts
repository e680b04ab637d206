import { z } from 'zod';
import { KOOTAS } from '../keys';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, languageSchema, nextSchema } from './common';

export const matchInputSchema = z
  .object({
    baseProfileId: idSchema,
    partnerIds: z.array(idSchema).min(1, 'required').max(LIMITS.partners, 'too_many'),
  })
  .refine(
    ({ baseProfileId, partnerIds }) => new Set([baseProfileId, ...partnerIds]).size > partnerIds.length,
    {
      path: ['partnerIds'],
      error: 'not_distinct',
    },
  );
export type MatchInput = z.output<typeof matchInputSchema>;

const factorSchema = z.object({
  key: z.enum(KOOTAS),
  /** The traditional name. */
  name: z.string(),
  plainName: z.string(),
  meaning: z.string(),
  /** `points` scaled to 0–100. */
  score: z.int(),
  points: z.number(),
  maxPoints: z.int(),
});

const matchResultSchema = z.object({
  partnerId: idSchema,
  /** `points`, out of 36, scaled to 0–100. */
  score: z.int(),
  points: z.number(),
  verdict: z.string(),
  factors: z.array(factorSchema),
  alignments: z.array(z.string()),
  cautions: z.array(z.string()),
  /** How the score was reached, where that needs saying: factors averaged over both directions. */
  notes: z.array(z.string()),
});
export type MatchResult = z.output<typeof matchResultSchema>;

export const matchSchema = z.object({
  id: idSchema,
  userId: idSchema,
  baseProfileId: idSchema,
  partnerIds: z.array(idSchema),
  results: z.array(matchResultSchema),
  language: languageSchema,
  createdAt: instantSchema,
});
export type Match = z.output<typeof matchSchema>;

export const matchListSchema = z.object({ matches: z.array(matchSchema), next: nextSchema });
