import type { Match } from '@astro/contract';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { failureOf } from '@/services/failure';
import { restored, signedOut } from './actions';
import { matchesApi } from './api/matches';
import { onePage, withPage, withRecord, type Pages } from './pages';
import { goneProfiles } from './removals';

const initialState: { pages: Pages<Match> | null } = { pages: null };

function drop({ pages }: typeof initialState, gone: (match: Match) => boolean): void {
  if (pages?.items.some(gone)) pages.items = pages.items.filter((match) => !gone(match));
}

export const peopleIn = (match: Match): string[] => [match.baseProfileId, ...match.partnerIds];

const { matches, match, createMatch, deleteMatch } = matchesApi.endpoints;

export const matchesSlice = createSlice({
  name: 'matches',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => {
        if (payload.matches) state.pages ??= onePage(payload.matches);
      })
      .addCase(signedOut, () => initialState)
      .addMatcher(matches.matchFulfilled, (state, { payload, meta }) => {
        state.pages = withPage(state.pages, payload.matches, payload.next, meta.arg.originalArgs.cursor);
      })
      .addMatcher(isAnyOf(match.matchFulfilled, createMatch.matchFulfilled), (state, { payload }) => {
        state.pages ??= onePage([]);
        state.pages.items = withRecord(state.pages.items, payload).sort((a, b) =>
          b.createdAt.localeCompare(a.createdAt),
        );
      })
      .addMatcher(match.matchRejected, (state, { payload, meta }) => {
        if (failureOf(payload).code === 'not_found') drop(state, ({ id }) => id === meta.arg.originalArgs);
      })
      .addMatcher(deleteMatch.matchFulfilled, (state, { meta }) =>
        drop(state, ({ id }) => id === meta.arg.originalArgs),
      )
      .addDefaultCase((state, action) => {
        const gone = goneProfiles(action);
        if (gone) drop(state, (kept) => peopleIn(kept).some(gone));
      }),
});
