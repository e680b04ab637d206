import { codeRequestSchema, codeSentSchema, sessionSchema, signInSchema } from '@astro/contract';
import { users } from '../db/schema';
import { found } from '../errors';
import type { Routes } from '../http/routes';
import { reportedZone } from './authenticate';
import { redeemCode, sendCode } from './codes';
import { openSession } from './sessions';
import { toUser } from './users';

export const signInRoutes: Routes = (api, context) => {
  const { db, clock } = context;

  // The answer is the same whether or not the address has an account.
  api.post(
    '/auth/code',
    { schema: { body: codeRequestSchema, response: { 202: codeSentSchema } } },
    async ({ body: { email, language = 'en' }, ip }, reply) =>
      reply.status(202).send(await sendCode(context, { email }, { ip, language })),
  );

  api.post(
    '/auth/session',
    { schema: { body: signInSchema, response: { 200: sessionSchema } } },
    async (request) => {
      const { email, code, language = 'en' } = request.body;
      const zone = reportedZone(request);
      await redeemCode(context, { email }, code);

      // An account keeps its language: a new phone's default must not replace a choice made in Settings.
      const user = found(
        await db
          .insert(users)
          .values({ authSubject: email, email, language, zone, createdAt: new Date(clock()) })
          .onConflictDoUpdate({ target: users.authSubject, set: { zone: zone ?? users.zone } })
          .returning(),
      );
      return { token: await openSession(db, user.id, clock()), user: toUser(user) };
    },
  );
};
