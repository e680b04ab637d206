import { matchListSchema, matchSchema, type Match, type MatchInput } from '@astro/contract';
import { api, removeRecord, type PageArg } from './base';

export const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    matches: build.query<{ matches: Match[]; next: string | null }, PageArg>({
      query: (query) => ({ path: '/matches', query }),
      responseSchema: matchListSchema,
      providesTags: ['Matches'],
    }),
    match: build.query<Match, string>({
      query: (id) => ({ path: `/matches/${id}` }),
      responseSchema: matchSchema,
      providesTags: ['Matches'],
    }),
    createMatch: build.mutation<Match, MatchInput>({
      query: (body) => ({ path: '/matches', method: 'POST', body }),
      responseSchema: matchSchema,
    }),
    deleteMatch: build.mutation<null, string>({
      queryFn: (id, _context, _options, send) => removeRecord(`/matches/${id}`, send),
    }),
  }),
});
