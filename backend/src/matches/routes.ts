import { matchInputSchema, matchListSchema, matchSchema, pageQuerySchema } from '@astro/contract';
import { z } from 'zod';
import { withAccountLock } from '../auth/users';
import { pageOf, readCursor } from '../http/paging';
import { idParams, NO_CONTENT, type Routes } from '../http/routes';
import { chartedProfiles, readyProfiles } from '../profiles/load';
import { profileIdsOf, toMatch } from './report';
import { deleteMatch, insertMatch, listMatches, ownedMatch } from './store';

export const matchRoutes: Routes = (api, { db, clock, events }) => {
  api.get(
    '/matches',
    { schema: { querystring: pageQuerySchema, response: { 200: matchListSchema } } },
    async (request) => {
      const { user, query } = request;
      const stored = await listMatches(db, user.id, readCursor(query.cursor, z.int()), query.limit + 1);
      const { rows, next } = pageOf(stored, query.limit, ({ seq }) => seq);
      // One pending chart must not hide the whole list.
      const profiles = await readyProfiles(db, user.id);
      return { matches: rows.map((match) => toMatch(match, profiles, request)), next };
    },
  );

  api.post(
    '/matches',
    { schema: { body: matchInputSchema, response: { 201: matchSchema } } },
    async (request, reply) => {
      const { user, body } = request;
      const match = await withAccountLock(db, user.id, async (tx) => {
        const profiles = await chartedProfiles(tx, user.id, profileIdsOf(body));
        return toMatch(await insertMatch(tx, user.id, body, new Date(clock())), profiles, request);
      });
      return reply.status(201).send(match);
    },
  );

  api.get(
    '/matches/:id',
    { schema: { params: idParams, response: { 200: matchSchema } } },
    async (request) => {
      const match = await ownedMatch(db, request.user.id, request.params.id);
      return toMatch(match, await chartedProfiles(db, request.user.id, profileIdsOf(match)), request);
    },
  );

  api.delete(
    '/matches/:id',
    { schema: { params: idParams, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deleteMatch(db, user.id, params.id);
      events.emit('ended', { userId: user.id, matchId: params.id });
      return reply.status(204).send();
    },
  );
};
