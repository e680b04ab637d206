import { birthClockQuerySchema, birthClockSchema, placeListSchema, placeQuerySchema } from '@astro/contract';
import { invalidFields } from '../errors';
import type { Routes } from '../http/routes';
import { readBirthClock } from './birth-clock';
import { loadGazetteer, placeById } from './gazetteer';
import { searchPlaces } from './search';

export const placeRoutes: Routes = (api) => {
  // At the start, so that no request waits for it.
  loadGazetteer();

  api.get(
    '/places',
    { schema: { querystring: placeQuerySchema, response: { 200: placeListSchema } } },
    ({ query }) => ({
      places: searchPlaces(query.q),
    }),
  );

  // A POST, so that birth details stay out of addresses and the logs of proxies.
  api.post(
    '/birth-clock',
    { schema: { body: birthClockQuerySchema, response: { 200: birthClockSchema } } },
    ({ body: { placeId, birthDate, birthTime } }) => {
      const place = placeById(placeId);
      if (!place) throw invalidFields({ placeId: 'unknown_place' });
      return readBirthClock(place.tz, birthDate, birthTime);
    },
  );
};
