import {
  alertHitSchema,
  alertRuleSchema,
  chartSchema,
  matchSchema,
  messageSchema,
  outlookSchema,
  profileSchema,
  threadSchema,
  userSchema,
} from '@astro/contract';
import { z } from 'zod';

/**
 * Written into every value. A release that changes a shape below raises it and converts the older values in
 * `decode`; `test/fixtures/storage-v1.json` must go on opening.
 */
const VERSION = 1;

/** A key is `astro:<part>`, or `astro:<part>:<id>` for the parts that have one value for each record. */
export const PREFIX = 'astro:';

const PARTS = {
  account: z.object({
    user: userSchema,
    profiles: z.array(profileSchema),
    activeProfileId: z.string().nullable(),
  }),
  outlook: z.object({ outlook: outlookSchema, zone: z.string() }),
  chart: chartSchema,
  /** Messages are newest first. */
  thread: z.object({ thread: threadSchema, messages: z.array(messageSchema), asOf: z.string().nullable() }),
  matches: z.array(matchSchema),
  alerts: z.array(alertRuleSchema),
  inbox: z.object({ hits: z.array(alertHitSchema), unread: z.int() }),
};
export type Part = keyof typeof PARTS;
export type ValueOf<P extends Part> = z.output<(typeof PARTS)[P]>;

export interface Stored {
  account?: ValueOf<'account'>;
  outlooks: ValueOf<'outlook'>[];
  charts: ValueOf<'chart'>[];
  threads: ValueOf<'thread'>[];
  matches?: ValueOf<'matches'>;
  alerts?: ValueOf<'alerts'>;
  inbox?: ValueOf<'inbox'>;
}

export const keyOf = (part: Part, id?: string): string => `${PREFIX}${part}${id ? `:${id}` : ''}`;
export const partOf = (key: string): string | undefined => key.split(':')[1];

export const encode = (data: unknown): string => JSON.stringify({ version: VERSION, data });

/** Nothing for a value that is damaged or from a later release: it is fetched again. */
function decode<P extends Part>(part: P, text: string): ValueOf<P>[] {
  try {
    const { version, data } = JSON.parse(text);
    return version === VERSION ? [PARTS[part].parse(data) as ValueOf<P>] : [];
  } catch {
    return [];
  }
}

export function decodeAll(entries: [key: string, text: string][]): Stored {
  const valuesOf = <P extends Part>(part: P): ValueOf<P>[] =>
    entries.flatMap(([key, text]) => (partOf(key) === part ? decode(part, text) : []));
  return {
    account: valuesOf('account')[0],
    outlooks: valuesOf('outlook'),
    charts: valuesOf('chart'),
    threads: valuesOf('thread'),
    matches: valuesOf('matches')[0],
    alerts: valuesOf('alerts')[0],
    inbox: valuesOf('inbox')[0],
  };
}
