import { randomBytes } from 'node:crypto';
import { DAY_MS, LIMITS, type Instant } from '@astro/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../db';
import { sessions } from '../db/schema';
import { hashOf } from './hash';

const LIFETIME_MS = LIMITS.sessionDays * DAY_MS;

/** A session is written with this much to spare, so that uses within the hour need no write. */
const SPARE_MS = 3_600_000;

const expiryAfter = (now: Instant): Date => new Date(now + LIFETIME_MS + SPARE_MS);

/** Gives the token. Only its hash is stored. */
export async function openSession(db: Db, userId: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ id: hashOf(token), userId, expiresAt: expiryAfter(now) });
  return token;
}

export async function prolongSession(db: Db, id: string, expiresAt: Date, now: Instant): Promise<void> {
  if (expiresAt.getTime() >= now + LIFETIME_MS) return;
  await db
    .update(sessions)
    .set({ expiresAt: expiryAfter(now) })
    .where(eq(sessions.id, id));
}
