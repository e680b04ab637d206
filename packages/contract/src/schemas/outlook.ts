import { z } from 'zod';
import type { Instant } from '../calendar';
import { COLOURS, SPHERES, TOPICS } from '../keys';
import { yogaSchema } from './chart';
import { evidenceSchema } from './chat';
import {
  dateSchema,
  houseSchema,
  idSchema,
  instantSchema,
  languageSchema,
  planetSchema,
  signSchema,
  spanSchema,
} from './common';

const colourSchema = z.enum(COLOURS);

const sphereOutlookSchema = z.object({
  key: z.enum(SPHERES),
  colour: colourSchema,
  prevColour: colourSchema,
  reason: z.string(),
  actions: z.array(z.string()),
  planets: z.array(planetSchema),
  /** Seven colours, from the outlook's date. */
  week: z.array(colourSchema),
  /** What "Ask about this" sends. */
  question: z.string(),
  /** The findings behind the colour, for whoever wants to check it against the chart. */
  evidence: z.array(evidenceSchema),
});
export type SphereOutlook = z.output<typeof sphereOutlookSchema>;

const positionSchema = z.object({
  sign: signSchema,
  degree: z.number(),
  /** From the ascendant; null with an unknown birth time. */
  house: houseSchema.nullable(),
  /** The date on which the planet leaves the sign. */
  movesOn: dateSchema,
  note: z.string(),
});

const transitSchema = positionSchema.extend({
  planet: planetSchema,
  retrograde: z.boolean(),
  /** Set on a day when the planet changes sign. */
  change: z.object({ at: instantSchema, before: positionSchema, after: positionSchema }).nullable(),
});
export type Transit = z.output<typeof transitSchema>;

/** The transit as it stands at `now`: an outlook is stored for a whole day, during which a sign can change. */
export function transitAt(transit: Transit, now: Instant): Transit {
  const { change } = transit;
  return change ? { ...transit, ...(now < Date.parse(change.at) ? change.before : change.after) } : transit;
}

const mindAnswerSchema = z.object({
  /** The thread that this answer becomes. It is the same each time, so that it becomes one only once. */
  threadId: idSchema,
  text: z.string(),
  followUps: z.array(z.string()),
  evidence: z.array(evidenceSchema),
  topic: z.enum(TOPICS),
});
export type MindAnswer = z.output<typeof mindAnswerSchema>;

export const outlookSchema = z.object({
  profileId: idSchema,
  revision: z.int(),
  date: dateSchema,
  language: languageSchema,
  headline: z.string(),
  /** Whose outlook it is, and what an unknown birth time leaves out. */
  notes: z.array(z.string()),
  spheres: z.array(sphereOutlookSchema),
  mindQuestions: z.array(z.string()),
  mindAnswers: z.array(mindAnswerSchema),
  theme: spanSchema.extend({ title: z.string(), text: z.string() }),
  /** `awake` when a running period's lord is one of the planets that form it. */
  yogas: z.array(yogaSchema.extend({ awake: z.boolean() })),
  transits: z.array(transitSchema),
});
export type DailyOutlook = z.output<typeof outlookSchema>;

export const outlookQuerySchema = z.object({ date: dateSchema.optional() });
