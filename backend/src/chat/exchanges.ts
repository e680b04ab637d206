import { randomUUID } from 'node:crypto';
import { LIMITS, type HistoryMessage, type Instant } from '@astro/contract';
import { and, desc, eq, exists, inArray, lt, or, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { messages, sessions, threads, type MessageRow, type ThreadRow } from '../db/schema';
import { ApiError, found } from '../errors';
import type { Answer } from './pipeline';
import { refundQuestion, type Asker } from './quota';
import { titleOf } from './threads';

/** A running answer renews its lease; one whose lease has run out died with its process. It is on the database's clock. */
const NEW_LEASE = sql`now() + interval '10 seconds'`;

const isRunning = eq(messages.status, 'streaming');
const FAILED = { status: 'failed', attempt: null, aliveUntil: null } as const;

export interface Exchange {
  question: MessageRow;
  answer: MessageRow;
}

/** The stored question with this id, and its answer. */
export async function findExchange(db: Db, questionId: string): Promise<Exchange | undefined> {
  const rows = await db
    .select()
    .from(messages)
    .where(or(eq(messages.id, questionId), eq(messages.questionId, questionId)));
  if (rows.length === 0) return undefined;
  const withRole = (role: MessageRow['role']): MessageRow => found(rows.filter((row) => row.role === role));
  return { question: withRole('user'), answer: withRole('assistant') };
}

/** How many of a thread's messages are searched for questions that a follow-up must not repeat. */
const REMEMBERED = 200;

/** What came before the message `before`, or all of it. A question without an answer is no part of the history. */
export async function pastOf(
  db: Db,
  threadId: string,
  before?: MessageRow,
): Promise<{ history: HistoryMessage[]; asked: string[] }> {
  const { role, text, status, seq } = messages;
  // Only the questions and the latest answers are needed whole.
  const isRecent = sql`row_number() over (order by ${seq} desc) <= ${LIMITS.historyMessages * 3}`;
  const recent = await db
    .select({
      role,
      status,
      text: sql<string>`case when ${role} = 'user' or ${isRecent} then ${text} else '' end`,
    })
    .from(messages)
    .where(and(eq(messages.threadId, threadId), before && lt(seq, before.seq)))
    .orderBy(desc(seq))
    .limit(REMEMBERED);
  const answered = recent.filter(
    (row, at) => (row.role === 'user' ? recent[at - 1] : row)?.status === 'done',
  );
  return {
    history: answered
      .slice(0, LIMITS.historyMessages)
      .filter((row) => row.text)
      .reverse(),
    asked: recent.flatMap((row) => (row.role === 'user' ? row.text : [])),
  };
}

export type NewThread = Omit<ThreadRow, 'title' | 'updatedAt'>;

/** Creates the thread, or moves it to the top of the list. */
async function touchThread(tx: Db, thread: NewThread, question: string, updatedAt: Date): Promise<ThreadRow> {
  return found(
    await tx
      .insert(threads)
      .values({ ...thread, title: titleOf(question), updatedAt })
      .onConflictDoUpdate({
        target: threads.id,
        set: { updatedAt },
        setWhere: and(eq(threads.userId, thread.userId), eq(threads.profileId, thread.profileId)),
      })
      .returning(),
  );
}

async function insertExchange(
  tx: Db,
  threadId: string,
  { id, text }: { id: string; text: string },
  answer: Partial<typeof messages.$inferInsert> &
    Pick<MessageRow, 'text' | 'status'> & { aliveUntil?: never },
  createdAt: Date,
): Promise<boolean> {
  const aliveUntil = answer.attempt ? NEW_LEASE : null;
  const inserted = await tx
    .insert(messages)
    .values([
      { id, threadId, role: 'user', text, status: 'done', createdAt },
      { ...answer, id: randomUUID(), threadId, role: 'assistant', questionId: id, aliveUntil, createdAt },
    ])
    .onConflictDoNothing()
    .returning({ id: messages.id });
  return inserted.length === 2;
}

/** Stores a question with an empty answer, or reopens its failed one, and gives the id of this attempt. */
export async function beginAnswer(
  tx: Db,
  thread: NewThread,
  question: { id: string; text: string },
  { isRetry, now }: { isRetry: boolean; now: Instant },
): Promise<string> {
  const running = { status: 'streaming', attempt: randomUUID() } as const;
  await touchThread(tx, thread, question.text, new Date(now));
  const reopen = async (): Promise<boolean> => {
    const reopened = await tx
      .update(messages)
      .set({ ...running, aliveUntil: NEW_LEASE })
      .where(and(eq(messages.questionId, question.id), eq(messages.status, 'failed')))
      .returning({ id: messages.id });
    return reopened.length > 0;
  };
  const begun = await (isRetry
    ? reopen()
    : insertExchange(tx, thread.id, question, { ...running, text: '' }, new Date(now)));
  // Another request with the same id got there first.
  if (!begun) throw new ApiError('answer_in_progress');
  return running.attempt;
}

/** Stores a finished answer, unless its thread or session has gone or it was given up for dead. */
export async function finishAnswer(
  db: Db,
  attempt: string,
  sessionId: string,
  answer: Answer,
): Promise<boolean> {
  const signedIn = exists(db.select({ id: sessions.id }).from(sessions).where(eq(sessions.id, sessionId)));
  const stored = await db
    .update(messages)
    .set({ ...answer, status: 'done', attempt: null, aliveUntil: null })
    .where(and(eq(messages.attempt, attempt), signedIn))
    .returning({ id: messages.id });
  return stored.length > 0;
}

/** Whether it was still running. */
export async function failAnswer(db: Db, attempt: string): Promise<boolean> {
  const failed = await db
    .update(messages)
    .set(FAILED)
    .where(eq(messages.attempt, attempt))
    .returning({ id: messages.id });
  return failed.length > 0;
}

/** Gives those of the attempts that still have their row. */
export async function renewLeases(db: Db, attempts: string[]): Promise<(string | null)[]> {
  const renewed = await db
    .update(messages)
    .set({ aliveUntil: NEW_LEASE })
    .where(inArray(messages.attempt, attempts))
    .returning({ attempt: messages.attempt });
  return renewed.map(({ attempt }) => attempt);
}

/** For a process that knows it is the only one, as it starts. */
export async function endAllLeases(db: Db): Promise<void> {
  await db
    .update(messages)
    .set({ aliveUntil: new Date(0) })
    .where(isRunning);
}

/** Marks the thread's answers that died with their process as failed, gives their questions back, and says if any did. */
export async function failDeadAnswers(
  db: Db,
  threadId: string,
  asker: Asker,
  now: Instant,
): Promise<boolean> {
  const dead = await db
    .update(messages)
    .set(FAILED)
    .where(and(eq(messages.threadId, threadId), isRunning, sql`${messages.aliveUntil} < now()`))
    .returning({ id: messages.id });
  for (let left = dead.length; left > 0; left--) await refundQuestion(db, asker, now);
  return dead.length > 0;
}

/** Stores a question that is already answered as a new thread. A second call changes nothing. */
export function savePrepared(
  db: Db,
  thread: NewThread,
  question: string,
  answer: Answer,
  now: Instant,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [created] = await tx
      .insert(threads)
      .values({ ...thread, title: titleOf(question), updatedAt: new Date(now) })
      .onConflictDoNothing()
      .returning({ id: threads.id });
    if (!created) return;
    await insertExchange(
      tx,
      thread.id,
      { id: randomUUID(), text: question },
      { ...answer, status: 'done' },
      new Date(now),
    );
  });
}
