import type { Push } from '@astro/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db';
import { alertHits, pushes } from '../db/schema';

export type AddressedPush = Push & { token: string };

/** What a hosted push service would implement. After a failure the same pushes are sent again. */
export interface PushSender {
  send: (pushes: AddressedPush[]) => Promise<void>;
}

/** The local version: pushes wait in an outbox until the app, while open, collects those of its token. */
export function localPushSender(db: Db): PushSender {
  return { send: async (batch) => void (await db.insert(pushes).values(batch).onConflictDoNothing()) };
}

/** Hands each push over once. A token can pass to another account, so the hit must be the user's too. */
export function collectPushes(db: Db, userId: string, token: string): Promise<Push[]> {
  const ownHits = db.select({ id: alertHits.id }).from(alertHits).where(eq(alertHits.userId, userId));
  return db
    .delete(pushes)
    .where(and(eq(pushes.token, token), inArray(pushes.hitId, ownHits)))
    .returning({ hitId: pushes.hitId, title: pushes.title, text: pushes.text });
}
