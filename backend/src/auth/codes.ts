import { randomInt } from 'node:crypto';
import { dateAtOffset, DAY_MS, LIMITS, type CodeSent, type Language } from '@astro/contract';
import { codeMail, wordsFor } from '@astro/readings';
import { normalizeIP } from '@fastify/rate-limit';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db';
import { giveBack, takeOne, type Allowance } from '../db/counters';
import { codes, counters } from '../db/schema';
import { ApiError } from '../errors';
import { hashOf } from './hash';

const MINUTE_MS = 60_000;

/** An address to prove: for signing in or, with `userId`, for that account's alerts. */
export interface Claim {
  email: string;
  userId?: string;
}

const idOf = ({ email, userId = 'sign-in' }: Claim): string => hashOf(`${userId} ${email}`);

/** With five tries a code, the daily allowance gives a guesser 150 in a million. */
const CODES_FOR_AN_ADDRESS = [
  { limit: 5, periodMs: 10 * MINUTE_MS },
  { limit: 30, periodMs: DAY_MS },
];

const addressKey = (email: string, periodMs: number): string => `codes:${periodMs}:${hashOf(email)}`;

function allowancesFor({ settings, clock }: Context, { email, userId }: Claim, ip: string): Allowance[] {
  const now = clock();
  const inAnHour = now + 60 * MINUTE_MS;
  // A whole mobile network can share one IP address, so its allowance is wide.
  const caller = userId
    ? { key: `codes:${userId}`, limit: 10, expiresAt: inAnHour, userId }
    : {
        key: `codes:${hashOf(normalizeIP(ip))}`,
        limit: Math.max(settings.RATE_LIMIT_PER_MINUTE, 60),
        expiresAt: inAnHour,
      };
  return [
    caller,
    ...CODES_FOR_AN_ADDRESS.map(({ limit, periodMs }) => ({
      key: addressKey(email, periodMs),
      limit,
      expiresAt: now + periodMs,
      userId,
    })),
  ];
}

/** Mails a new code, which replaces any earlier one. */
export async function sendCode(
  context: Context,
  claim: Claim,
  { ip, language }: { ip: string; language: Language },
): Promise<CodeSent> {
  const { db, mailer, log } = context;
  const now = context.clock();
  const allowances = allowancesFor(context, claim, ip);
  const id = idOf(claim);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(id + code),
    tries: 0,
    expiresAt: new Date(now + LIMITS.codeMinutes * MINUTE_MS),
  };

  await db.transaction(async (tx) => {
    for (const allowance of allowances) {
      if ((await takeOne(tx, allowance, now)) !== null) continue;
      throw new ApiError('rate_limited', { message: 'Too many codes were requested. Try again later.' });
    }
    await tx
      .insert(codes)
      .values({ id, userId: claim.userId, ...fresh })
      .onConflictDoUpdate({ target: codes.id, set: fresh });
  });

  const words = wordsFor(language, dateAtOffset(now, 0));
  try {
    await mailer.send({
      to: claim.email,
      ...codeMail(claim.userId ? 'alertAddress' : 'signIn', code, words),
    });
  } catch (err) {
    log.error({ err }, 'a code could not be mailed');
    // Nobody is locked out by our own outage. The code goes first, so that it cannot be guessed at for free.
    const [unused] = await db
      .delete(codes)
      .where(and(eq(codes.id, id), eq(codes.codeHash, fresh.codeHash)))
      .returning({ tries: codes.tries });
    if (unused?.tries === 0) for (const { key } of allowances) await giveBack(db, key);
    throw new ApiError('mail_unavailable');
  }
  return { delivery: mailer.delivery };
}

/** Forgets an address's code and how many it has asked for. */
export async function forgetAddress(db: Db, claim: Claim): Promise<void> {
  const keys = CODES_FOR_AN_ADDRESS.map(({ periodMs }) => addressKey(claim.email, periodMs));
  await db.delete(counters).where(inArray(counters.key, keys));
  await db.delete(codes).where(eq(codes.id, idOf(claim)));
}

/** Each step is one statement, so that parallel requests get five tries between them and one success. */
export async function redeemCode({ db, clock }: Context, claim: Claim, code: string): Promise<void> {
  const id = idOf(claim);
  const codeHash = hashOf(id + code);
  const [tried] = await db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(and(eq(codes.id, id), lt(codes.tries, LIMITS.codeTries), gt(codes.expiresAt, new Date(clock()))))
    .returning({ codeHash: codes.codeHash });
  if (tried?.codeHash !== codeHash) throw new ApiError('invalid_code');

  const [used] = await db
    .delete(codes)
    .where(and(eq(codes.id, id), eq(codes.codeHash, codeHash)))
    .returning({ id: codes.id });
  if (!used) throw new ApiError('invalid_code');
  await forgetAddress(db, claim);
}
