import { hitMail } from '@astro/readings';
import type { Context } from '../context';
import { refusalOfRecipient } from '../mail/mailer';
import { giveUp, letGo, markSent, takeOutgoing, type Outgoing } from './outgoing';

const MAILS_AT_ONCE = 5;
const PUSHES_AT_ONCE = 250;

const idsOf = (batch: { hitId: string }[]): string[] => batch.map(({ hitId }) => hitId);

/** `outage` when the failure was not about this recipient. */
async function sendMail({ db, mailer, log }: Context, hit: Outgoing): Promise<'sent' | 'refused' | 'outage'> {
  const { hitId, user, words } = hit;
  try {
    await mailer.send({ to: user.email, key: hitId, ...hitMail(hit, words) });
  } catch (err) {
    log.warn({ err }, 'an alert could not be mailed');
    const refusal = refusalOfRecipient(err);
    // After a passing refusal, such as a full mailbox, the mail waits until its hold runs out.
    if (refusal === 'lasting') await giveUp(db, 'email', [hitId]);
    if (!refusal) await letGo(db, 'email', [hitId]);
    return refusal ? 'refused' : 'outage';
  }
  await markSent(db, 'email', [hitId]);
  return 'sent';
}

async function sendMails(context: Context, signal?: AbortSignal): Promise<number> {
  let sent = 0;
  for await (const batch of takeOutgoing(context, 'email', MAILS_AT_ONCE)) {
    const outcomes = await Promise.all(batch.map((hit) => sendMail(context, hit)));
    sent += outcomes.filter((outcome) => outcome === 'sent').length;
    if (signal?.aborted || (outcomes.includes('outage') && !outcomes.includes('sent'))) break;
  }
  return sent;
}

async function sendPushes(context: Context): Promise<number> {
  const { db, pushSender, log } = context;
  let sent = 0;
  for await (const batch of takeOutgoing(context, 'push', PUSHES_AT_ONCE)) {
    await giveUp(db, 'push', idsOf(batch.filter(({ user }) => !user.pushToken)));
    const pushes = batch.flatMap(({ hitId, title, text, user: { pushToken: token } }) =>
      token ? { hitId, title, text, token } : [],
    );
    if (pushes.length === 0) continue;
    try {
      await pushSender.send(pushes);
    } catch (err) {
      log.warn({ err }, 'alerts could not be pushed');
      await letGo(db, 'push', idsOf(pushes));
      break;
    }
    await markSent(db, 'push', idsOf(pushes));
    sent += pushes.length;
  }
  return sent;
}

/** Tries once to send all that waits. `signal` ends a long run of mails between two of them. */
export async function deliverHits(
  context: Context,
  signal?: AbortSignal,
): Promise<{ pushes: number; mails: number }> {
  return { pushes: await sendPushes(context), mails: await sendMails(context, signal) };
}
