import {
  alertHitSchema,
  alertInputSchema,
  alertListSchema,
  alertPatchSchema,
  alertRuleSchema,
  alertTopicQuerySchema,
  alertTopicSchema,
  hitPatchSchema,
  inboxSchema,
  pageQuerySchema,
  pushListSchema,
  pushQuerySchema,
} from '@astro/contract';
import { topicOf, wordsFor } from '@astro/readings';
import { ApiError } from '../errors';
import { idParams as params, NO_CONTENT, type Routes } from '../http/routes';
import { markHit, readInbox } from './hits';
import { collectPushes } from './push';
import { createRule, deleteRule, editRule, listRules } from './rules';

export const alertRoutes: Routes = (api, { db }) => {
  api.get('/alerts', { schema: { response: { 200: alertListSchema } } }, async ({ user, today }) => ({
    alerts: await listRules(db, user.id, today),
  }));

  api.post(
    '/alerts',
    { schema: { body: alertInputSchema, response: { 201: alertRuleSchema } } },
    async ({ user, body, today }, reply) =>
      reply.status(201).send(await createRule(db, user.id, body, today)),
  );

  api.patch(
    '/alerts/:id',
    { schema: { params, body: alertPatchSchema, response: { 200: alertRuleSchema } } },
    ({ user, params: { id }, body, today }) => editRule(db, { userId: user.id, id }, body, today),
  );

  api.delete('/alerts/:id', { schema: { params, response: NO_CONTENT } }, async ({ user, params }, reply) => {
    await deleteRule(db, { userId: user.id, id: params.id });
    return reply.status(204).send();
  });

  api.post(
    '/alerts/topic',
    { schema: { body: alertTopicQuerySchema, response: { 200: alertTopicSchema } } },
    ({ body }) => ({ topic: topicOf(body.customText) }),
  );

  api.get(
    '/inbox',
    { schema: { querystring: pageQuerySchema, response: { 200: inboxSchema } } },
    ({ user, query, today }) => readInbox(db, user.id, query, wordsFor(user.language, today)),
  );

  api.patch(
    '/inbox/:id',
    { schema: { params, body: hitPatchSchema, response: { 200: alertHitSchema } } },
    ({ user, params: { id }, body: { read }, today }) =>
      markHit(db, { userId: user.id, id, read }, wordsFor(user.language, today)),
  );

  api.post(
    '/pushes/collect',
    { schema: { body: pushQuerySchema, response: { 200: pushListSchema } } },
    async ({ user, body: { token } }) => {
      if (token !== user.pushToken) throw new ApiError('not_found');
      return { pushes: await collectPushes(db, user.id, token) };
    },
  );
};
