import { dateInZone, isZone, type LocalDate } from '@astro/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Db } from '../db';
import { sessions, users, type UserRow } from '../db/schema';
import { ApiError, invalidFields } from '../errors';
import type { Api } from '../http/routes';
import { hashOf } from './hash';
import { prolongSession } from './sessions';

declare module 'fastify' {
  // Set on the routes that need a session.
  interface FastifyRequest {
    /** `zone` is that of this request, or else the last one reported. */
    user: UserRow;
    sessionId: string;
    /** The date in the user's zone. */
    today: LocalDate;
  }
}

/** Finds the session and counts the request against its account, with `use_session` of the first migration. */
function prepareLookUp(db: Db) {
  // Named as the table, so that its columns read as a user's row.
  const used = db
    .select({
      account: sql`(account).*`,
      expiresAt: sql`session_expires_at`.mapWith(sessions.expiresAt).as('expires_at'),
      requests: sql<number>`requests`.as('requests'),
    })
    .from(sql`use_session(${sql.placeholder('id')}, ${sql.placeholder('now')})`)
    .as('users');
  return db
    .select({ user: getTableColumns(users), expiresAt: used.expiresAt, requests: used.requests })
    .from(used)
    .prepare('session');
}

/** The zone that the request reports, if it reports one. */
export function reportedZone({ headers }: FastifyRequest): string | undefined {
  const zone = headers['x-time-zone']?.toString();
  if (zone && !isZone(zone)) throw invalidFields({ 'x-time-zone': 'invalid' });
  return zone || undefined;
}

/** Refuses, before its body is read, any request in this scope that has no session or is past the rate limit. */
export function requireSession(scope: Api, { db, clock, settings }: Context): void {
  const lookUp = prepareLookUp(db);

  scope.decorateRequest('user');
  scope.decorateRequest('sessionId');
  scope.decorateRequest('today');

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });

  scope.addHook('onRequest', async (request) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw new ApiError('unauthorized');
    const now = clock();
    const id = hashOf(token);
    const [session] = await lookUp.execute({ id, now: new Date(now).toISOString() });
    if (!session) throw new ApiError('unauthorized');
    const { user, expiresAt, requests } = session;
    if (requests > settings.RATE_LIMIT_PER_MINUTE)
      throw new ApiError('rate_limited', { retryAfterSeconds: 60 });

    await prolongSession(db, id, expiresAt, now);
    const zone = reportedZone(request) ?? user.zone;
    if (zone !== user.zone) await db.update(users).set({ zone }).where(eq(users.id, user.id));

    request.user = { ...user, zone };
    request.sessionId = id;
    request.today = dateInZone(now, zone);
  });
}
