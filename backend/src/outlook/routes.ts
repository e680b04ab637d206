import { daysBetween, LIMITS, outlookQuerySchema, outlookSchema, transitAt } from '@astro/contract';
import { invalidFields } from '../errors';
import { idParams, type Routes } from '../http/routes';
import { outlookReader } from './store';

export const outlookRoutes: Routes = (api, { db, clock }) => {
  const readOutlook = outlookReader(db);

  api.get(
    '/profiles/:id/outlook',
    {
      schema: { params: idParams, querystring: outlookQuerySchema, response: { 200: outlookSchema } },
      // Checking our own stored document against its schema would cost more than reading it.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ user, params, today, query: { date = today } }) => {
      const daysAhead = daysBetween(today, date);
      if (daysAhead < 0) throw invalidFields({ date: 'in_past' });
      if (daysAhead >= LIMITS.outlookDays) throw invalidFields({ date: 'in_future' });

      const outlook = await readOutlook(user, params.id, date);
      if (date !== today) return outlook;
      return { ...outlook, transits: outlook.transits.map((transit) => transitAt(transit, clock())) };
    },
  );
};
