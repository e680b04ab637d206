import {
  alertEmailConfirmationSchema,
  alertEmailRequestSchema,
  codeSentSchema,
  userPatchSchema,
  userSchema,
} from '@astro/contract';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/schema';
import { NO_CONTENT, type Routes } from '../http/routes';
import { redeemCode, sendCode } from './codes';
import { deleteAccount, toUser, updateUser } from './users';

const response = { 200: userSchema };

export const accountRoutes: Routes = (api, context) => {
  const { db, events } = context;

  api.delete('/auth/session', { schema: { response: NO_CONTENT } }, async ({ user, sessionId }, reply) => {
    await updateUser(db, user.id, { pushToken: null });
    await db.delete(sessions).where(eq(sessions.id, sessionId));
    events.emit('ended', { userId: user.id, sessionId });
    return reply.status(204).send();
  });

  api.get('/me', { schema: { response } }, ({ user }) => toUser(user));

  api.patch('/me', { schema: { body: userPatchSchema, response } }, async ({ user, body }) =>
    toUser(Object.keys(body).length > 0 ? await updateUser(db, user.id, body) : user),
  );

  api.delete('/me', { schema: { response: NO_CONTENT } }, async ({ user }, reply) => {
    await deleteAccount(context, user);
    return reply.status(204).send();
  });

  api.post(
    '/me/alert-email',
    { schema: { body: alertEmailRequestSchema, response: { 202: codeSentSchema } } },
    async ({ user: { id: userId, language }, body: { email }, ip }, reply) =>
      reply.status(202).send(await sendCode(context, { email, userId }, { ip, language })),
  );

  api.put(
    '/me/alert-email',
    { schema: { body: alertEmailConfirmationSchema, response } },
    async ({ user, body: { email, code } }) => {
      await redeemCode(context, { email, userId: user.id }, code);
      return toUser(await updateUser(db, user.id, { email }));
    },
  );
};
