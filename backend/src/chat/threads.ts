import { cleanLine, type Message, type PageQuery, type Thread } from '@astro/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db';
import { messages, threads, type MessageRow, type ThreadRow } from '../db/schema';
import { found } from '../errors';
import { pageOf, readCursor } from '../http/paging';

const TITLE_LENGTH = 80;
const GRAPHEMES = new Intl.Segmenter();

export function titleOf(question: string): string {
  const characters = Array.from(GRAPHEMES.segment(cleanLine(question).slice(0, TITLE_LENGTH * 4)));
  const title = characters
    .slice(0, TITLE_LENGTH)
    .map(({ segment }) => segment)
    .join('');
  return characters.length > TITLE_LENGTH ? `${title.trimEnd()}…` : title;
}

export const toThread = (row: ThreadRow): Thread => ({ ...row, updatedAt: row.updatedAt.toISOString() });

function toMessage({
  seq: _seq,
  attempt: _attempt,
  aliveUntil: _aliveUntil,
  createdAt,
  ...row
}: MessageRow): Message {
  return { ...row, createdAt: createdAt.toISOString() };
}

/** Refuses with 404 unless the thread is the user's. */
export async function ownedThread(db: Db, userId: string, id: string): Promise<ThreadRow> {
  return found(
    await db
      .select()
      .from(threads)
      .where(and(eq(threads.id, id), eq(threads.userId, userId))),
  );
}

const threadPosition = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), z.uuid()]);

/** Newest first. */
export async function listThreads(
  db: Db,
  userId: string,
  { profileId, matchId, cursor, limit }: PageQuery & { profileId?: string; matchId?: string },
): Promise<{ threads: Thread[]; next: string | null }> {
  const after = readCursor(cursor, threadPosition);
  const read = await db
    .select()
    .from(threads)
    .where(
      and(
        eq(threads.userId, userId),
        profileId ? eq(threads.profileId, profileId) : undefined,
        matchId ? eq(threads.matchId, matchId) : undefined,
        after &&
          sql`(${threads.updatedAt}, ${threads.id}) < (${new Date(after[0]).toISOString()}, ${after[1]})`,
      ),
    )
    .orderBy(desc(threads.updatedAt), desc(threads.id))
    .limit(limit + 1);
  const { rows, next } = pageOf(read, limit, ({ updatedAt, id }) => [updatedAt.getTime(), id]);
  return { threads: rows.map(toThread), next };
}

/** The newest page, oldest message first. */
export async function listMessages(
  db: Db,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<{ messages: Message[]; next: string | null }> {
  const before = readCursor(cursor, z.int());
  const read = await db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), before === undefined ? undefined : lt(messages.seq, before)))
    .orderBy(desc(messages.seq))
    .limit(limit + 1);
  const { rows, next } = pageOf(read, limit, ({ seq }) => seq);
  return { messages: rows.map(toMessage).reverse(), next };
}
