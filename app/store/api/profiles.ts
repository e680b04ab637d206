import {
  birthClockSchema,
  chartSchema,
  outlookSchema,
  placeListSchema,
  profileListSchema,
  profileSchema,
  type BirthClock,
  type BirthClockQuery,
  type Chart,
  type DailyOutlook,
  type Language,
  type LocalDate,
  type Place,
  type Profile,
  type ProfileInput,
  type ProfilePatch,
} from '@astro/contract';
import { api, removeRecord } from './base';

/** All that a chart depends on. Only the id is sent; the rest makes a change a new request. */
export interface ChartArg {
  profileId: string;
  revision: number;
  language: Language;
}

export interface OutlookArg extends ChartArg {
  date: LocalDate;
  zone: string;
}

export const profilesApi = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.query<{ places: Place[] }, string>({
      query: (q) => ({ path: '/places', query: { q } }),
      responseSchema: placeListSchema,
    }),
    birthClock: build.query<BirthClock, BirthClockQuery>({
      query: (body) => ({ path: '/birth-clock', method: 'POST', body }),
      responseSchema: birthClockSchema,
    }),
    profiles: build.query<{ profiles: Profile[] }, void>({
      query: () => ({ path: '/profiles' }),
      responseSchema: profileListSchema,
    }),
    createProfile: build.mutation<Profile, ProfileInput>({
      query: (body) => ({ path: '/profiles', method: 'POST', body }),
      responseSchema: profileSchema,
    }),
    updateProfile: build.mutation<Profile, ProfilePatch & { id: string }>({
      query: ({ id, ...body }) => ({ path: `/profiles/${id}`, method: 'PATCH', body }),
      responseSchema: profileSchema,
      invalidatesTags: (profile) => (profile ? ['Matches'] : []),
    }),
    deleteProfile: build.mutation<null, string>({
      queryFn: (id, _context, _options, send) => removeRecord(`/profiles/${id}`, send),
    }),
    chart: build.query<Chart, ChartArg>({
      query: ({ profileId }) => ({ path: `/profiles/${profileId}/chart` }),
      responseSchema: chartSchema,
    }),
    outlook: build.query<DailyOutlook, OutlookArg>({
      async queryFn({ profileId, date }, _context, _options, send) {
        const path = `/profiles/${profileId}/outlook`;
        const asked = await send({ path, query: { date } });
        // A phone whose clock is wrong asks for a date that is refused, and gets the backend's today.
        const { data, error } = asked.error?.code === 'invalid_request' ? await send({ path }) : asked;
        return error ? { error } : { data: data as DailyOutlook };
      },
      responseSchema: outlookSchema,
    }),
  }),
});
