import {
  messageListSchema,
  pageQuerySchema,
  preparedThreadSchema,
  questionSchema,
  threadListSchema,
  threadQuerySchema,
  threadSchema,
} from '@astro/contract';
import { and, eq } from 'drizzle-orm';
import { matches, threads } from '../db/schema';
import { found } from '../errors';
import { idParams, NO_CONTENT, type Routes } from '../http/routes';
import { outlookReader } from '../outlook/store';
import { ownedProfile } from '../profiles/load';
import { admit } from './admission';
import { deliver, eventsOf } from './deliver';
import { openEventStream } from './event-stream';
import { endAllLeases, failDeadAnswers, savePrepared } from './exchanges';
import { preparedAnswer } from './prepared';
import { runningAnswers } from './running';
import { listMessages, listThreads, ownedThread, toThread } from './threads';

const ASKING =
  'Answers with server-sent events: `delta` {text} and `retract` {text} any number of times, then either `done` ' +
  '{followUps, evidence, topic, source, remaining, askOnProfileId, saved} or `error` {code}.';

export const chatRoutes: Routes = async (api, context) => {
  const { db, clock, settings } = context;
  const readOutlook = outlookReader(db);
  const running = runningAnswers(context);

  // The embedded database has one process, so an answer that was running before this one started is dead.
  if (!settings.DATABASE_URL) await endAllLeases(db);

  let closing = false;
  api.addHook('preClose', async () => void (closing = true));
  // The server ends only the connections that are idle when it begins to close.
  api.addHook('onResponse', async ({ socket }) => void (closing && socket.end()));
  api.addHook('onClose', running.finished);

  api.get(
    '/threads',
    { schema: { querystring: threadQuerySchema, response: { 200: threadListSchema } } },
    async ({ user, query }) => {
      const { profileId, matchId } = query;
      if (profileId) await ownedProfile(db, user.id, profileId);
      if (matchId)
        found(
          await db
            .select()
            .from(matches)
            .where(and(eq(matches.id, matchId), eq(matches.userId, user.id))),
        );
      return listThreads(db, user.id, query);
    },
  );

  api.delete('/threads', { schema: { response: NO_CONTENT } }, async ({ user }, reply) => {
    await db.delete(threads).where(eq(threads.userId, user.id));
    running.stop({ userId: user.id });
    return reply.status(204).send();
  });

  api.delete(
    '/threads/:id',
    { schema: { params: idParams, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      const deleted = await db
        .delete(threads)
        .where(and(eq(threads.id, params.id), eq(threads.userId, user.id)))
        .returning();
      running.stop({ userId: user.id, threadId: params.id });
      found(deleted);
      return reply.status(204).send();
    },
  );

  api.put(
    '/threads/:id',
    {
      schema: {
        params: idParams,
        body: preparedThreadSchema,
        response: { 200: threadSchema, ...NO_CONTENT },
      },
    },
    async (request, reply) => {
      const { user, params, body } = request;
      const prepared = await preparedAnswer(readOutlook, request, params.id, body);
      if (prepared && !user.saveChats) return reply.status(204).send(undefined);
      const thread = { id: params.id, userId: user.id, profileId: body.profileId, matchId: null };
      if (prepared) await savePrepared(db, thread, prepared.question, prepared.answer, clock());
      return toThread(await ownedThread(db, user.id, params.id));
    },
  );

  api.get(
    '/threads/:id/messages',
    { schema: { params: idParams, querystring: pageQuerySchema, response: { 200: messageListSchema } } },
    async (request) => {
      const { id } = await ownedThread(db, request.user.id, request.params.id);
      const page = await listMessages(db, id, request.query);
      const mayHaveDied = page.messages.some(({ status }) => status === 'streaming');
      return mayHaveDied && (await failDeadAnswers(db, id, request, clock()))
        ? listMessages(db, id, request.query)
        : page;
    },
  );

  api.post(
    '/threads/:id/messages',
    { schema: { description: ASKING, params: idParams, body: questionSchema } },
    async (request, reply) => {
      const admitted = await admit(context, request, request.params.id, request.body);
      if ('whole' in admitted) {
        const events = await eventsOf(context, request, admitted);
        events.forEach(openEventStream(reply).send);
        return reply;
      }
      const { send, onLeave } = openEventStream(reply);
      const {
        attempt,
        thread: { id: threadId, ...owners },
      } = admitted;
      running.track({ ...owners, threadId, attempt, sessionId: request.sessionId }, (stop) => {
        // A saved answer is finished for the user's return; nobody could ever read an unsaved one.
        if (!attempt) onLeave(() => stop.abort());
        return deliver(context, request, admitted, { send, signal: stop.signal });
      });
      return reply;
    },
  );
};
