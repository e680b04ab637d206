import { z } from 'zod';
import { DIGNITIES, NAKSHATRAS } from '../keys';
import {
  houseSchema,
  idSchema,
  instantSchema,
  languageSchema,
  planetSchema,
  signSchema,
  spanSchema,
} from './common';

const nakshatraSchema = z.enum(NAKSHATRAS);

export const yogaSchema = z.object({
  key: z.string(),
  name: z.string(),
  description: z.string(),
  planets: z.array(planetSchema),
});

const periodSchema = spanSchema.extend({ lord: planetSchema });

export const chartSchema = z.object({
  profileId: idSchema,
  revision: z.int(),
  language: languageSchema,
  instant: instantSchema,
  utcOffsetSeconds: z.int(),
  /** Lahiri, in degrees. */
  ayanamsa: z.number(),
  ascendant: signSchema.nullable(),
  ascendantDegree: z.number().nullable(),
  planets: z.array(
    z.object({
      planet: planetSchema,
      sign: signSchema,
      degree: z.number(),
      house: houseSchema.nullable(),
      nakshatra: nakshatraSchema,
      pada: z.int(),
      retrograde: z.boolean(),
      dignity: z.enum(DIGNITIES),
      combust: z.boolean(),
      navamsa: signSchema,
    }),
  ),
  yogas: z.array(yogaSchema),
  /** Major periods from birth. Each `to` is the next one's `from`, on the birthplace's clock. */
  dashas: z.array(periodSchema.extend({ subPeriods: z.array(periodSchema) })),
  /** With an unknown time: the signs and nakshatras that the Moon passed through that day. */
  moonRange: z.object({ signs: z.array(signSchema), nakshatras: z.array(nakshatraSchema) }).nullable(),
  computedAt: instantSchema,
});
export type Chart = z.output<typeof chartSchema>;
