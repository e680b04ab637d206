import {
  chartSchema,
  profileInputSchema,
  profileListSchema,
  profilePatchSchema,
  profileSchema,
} from '@astro/contract';
import { wordsFor } from '@astro/readings';
import { idParams as params, NO_CONTENT, type Routes } from '../http/routes';
import { createProfile, deleteProfile, editProfile } from './changes';
import { chartedProfile, listProfiles } from './load';
import { toChart, toProfile } from './views';

export const profileRoutes: Routes = (api, context) => {
  const { db, clock } = context;

  api.get('/profiles', { schema: { response: { 200: profileListSchema } } }, async ({ user }) => ({
    profiles: (await listProfiles(db, user.id)).map(toProfile),
  }));

  api.post(
    '/profiles',
    { schema: { body: profileInputSchema, response: { 201: profileSchema } } },
    async ({ user, body, today }, reply) =>
      reply.status(201).send(toProfile(await createProfile(context, user.id, body, today))),
  );

  api.patch(
    '/profiles/:id',
    { schema: { params, body: profilePatchSchema, response: { 200: profileSchema } } },
    async ({ user, params: { id }, body, today }) =>
      toProfile(await editProfile(context, { userId: user.id, id }, body, today)),
  );

  api.delete(
    '/profiles/:id',
    { schema: { params, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deleteProfile(context, user.id, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/profiles/:id/chart',
    { schema: { params, response: { 200: chartSchema } } },
    async ({ user, params, today }) =>
      toChart(await chartedProfile(db, user.id, params.id), wordsFor(user.language, today), clock()),
  );
};
