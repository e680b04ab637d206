import type { User } from '@astro/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db';
import { users, type UserRow } from '../db/schema';
import { ApiError, found } from '../errors';
import { forgetAddress } from './codes';

export function toUser({ zone: _zone, createdAt, ...user }: UserRow): User {
  return { ...user, createdAt: createdAt.toISOString() };
}

/** Runs `work` in a transaction that the account's others wait for, so that its limits hold in parallel. */
export function withAccountLock<Result>(
  db: Db,
  userId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw new ApiError('unauthorized');
    return work(tx);
  });
}

type UserChanges = Partial<Pick<UserRow, 'email' | 'language' | 'saveChats' | 'pushToken'>>;

export function updateUser(db: Db, id: string, changes: UserChanges): Promise<UserRow> {
  return db.transaction(async (tx) => {
    // A token stands for a phone, which must not get the pushes of whoever used it before.
    if (changes.pushToken) {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${changes.pushToken}))`);
      await tx
        .update(users)
        .set({ pushToken: null })
        .where(and(eq(users.pushToken, changes.pushToken), ne(users.id, id)));
    }
    return found(await tx.update(users).set(changes).where(eq(users.id, id)).returning());
  });
}

/** Every other row goes with the user's, by cascading keys. */
export async function deleteAccount({ db, events }: Context, user: UserRow): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(users).where(eq(users.id, user.id));
    await forgetAddress(tx, { email: user.authSubject });
  });
  events.emit('ended', { userId: user.id });
}
