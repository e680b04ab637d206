import type { Chart, DailyOutlook, LocalDate, Profile } from '@astro/contract';
import { createSlice } from '@reduxjs/toolkit';
import { restored, signedOut, started } from './actions';
import { profilesApi, type ChartArg, type OutlookArg } from './api/profiles';
import { dropWhere } from './pages';
import { goneProfiles } from './removals';

export interface KeptOutlook {
  outlook: DailyOutlook;
  /** The zone in whose noon the day was read. */
  zone: string;
}

interface ReadingsState {
  outlooks: Record<string, KeptOutlook>;
  charts: Record<string, Chart>;
}

export const outlookKey = ({ profileId, date }: { profileId: string; date: LocalDate }): string =>
  `${profileId}:${date}`;

const initialState: ReadingsState = { outlooks: {}, charts: {} };

function dropReadings(state: ReadingsState, gone: (reading: Chart | DailyOutlook) => boolean): void {
  dropWhere(state.outlooks, ({ outlook }) => gone(outlook));
  dropWhere(state.charts, gone);
}

const predates = (reading: Chart | DailyOutlook, profile: Profile): boolean =>
  reading.profileId === profile.id && reading.revision < profile.revision;

const outlooksOf = (state: ReadingsState, profileId: string): DailyOutlook[] =>
  Object.values(state.outlooks)
    .map(({ outlook }) => outlook)
    .filter((outlook) => outlook.profileId === profileId)
    .sort((a, b) => a.date.localeCompare(b.date));

const isCurrent = (reading: Chart | DailyOutlook | undefined, { revision, language }: ChartArg): boolean =>
  reading !== undefined && reading.revision >= revision && reading.language === language;

const { outlook, chart, profiles, updateProfile } = profilesApi.endpoints;

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(started, (state, { payload }) => {
        for (const kept of payload.stored.outlooks) state.outlooks[outlookKey(kept.outlook)] = kept;
      })
      .addCase(restored, (state, { payload }) => {
        for (const kept of payload.charts) state.charts[kept.profileId] ??= kept;
      })
      .addCase(signedOut, () => initialState)
      .addMatcher(outlook.matchFulfilled, (state, { payload, meta }) => {
        state.outlooks[outlookKey(payload)] = { outlook: payload, zone: meta.arg.originalArgs.zone };
      })
      .addMatcher(chart.matchFulfilled, (state, { payload }) => {
        state.charts[payload.profileId] = payload;
      })
      .addMatcher(updateProfile.matchFulfilled, (state, { payload }) =>
        dropReadings(state, (reading) => predates(reading, payload)),
      )
      .addMatcher(profiles.matchFulfilled, (state, { payload }) =>
        dropReadings(state, (reading) => payload.profiles.some((profile) => predates(reading, profile))),
      )
      .addMatcher(
        () => true,
        (state, action) => {
          const gone = goneProfiles(action);
          if (gone) dropReadings(state, ({ profileId }) => gone(profileId));
        },
      ),
  selectors: {
    /** Today's outlook or, failing that, the nearest: the latest before it, else the first after. */
    selectOutlook(state, profileId: string, today: LocalDate): DailyOutlook | undefined {
      const exact = state.outlooks[outlookKey({ profileId, date: today })];
      if (exact) return exact.outlook;
      const all = outlooksOf(state, profileId);
      return all.filter(({ date }) => date < today).at(-1) ?? all[0];
    },
    selectHasOutlook(state, wanted: OutlookArg): boolean {
      const kept = state.outlooks[outlookKey(wanted)];
      return kept?.zone === wanted.zone && isCurrent(kept.outlook, wanted);
    },
    selectHasChart: (state, wanted: ChartArg): boolean => isCurrent(state.charts[wanted.profileId], wanted),
  },
});

export const { selectOutlook, selectHasOutlook, selectHasChart } = readingsSlice.selectors;
