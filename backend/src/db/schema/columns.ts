import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

// Drizzle's builders carry the column's whole type, which an annotation would only repeat.
/* eslint-disable @typescript-eslint/explicit-module-boundary-types */

export const CASCADE = { onDelete: 'cascade' } as const;

export const randomId = () => uuid().primaryKey().defaultRandom();

/** Has no default: times come from the context's clock, not the database's. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 }).notNull();

/** The order of insertion, for lists and their cursors, since times can tie. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
