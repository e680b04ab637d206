import { addDays, LIMITS, type Profile } from '@astro/contract';
import type { RootState, Thunk } from '.';
import { selectActiveProfile, selectProfiles } from './account';
import { accountApi } from './api/account';
import { alertsApi } from './api/alerts';
import { matchesApi } from './api/matches';
import { profilesApi, type ChartArg, type OutlookArg } from './api/profiles';
import { threadsApi } from './api/threads';
import { newestFirst } from './chat/threads';
import { clockRead, readClock } from './device';
import { selectHasChart, selectHasOutlook } from './readings';
import { KEPT_THREADS } from './storage/snapshot';

const DAYS_FOR_RELATIVES = 2;

export const ONCE = { subscribe: false, forceRefetch: true } as const;

/** The backend writes in the account's language, which the screens' language may be ahead of. */
export const wantedChart = (state: RootState, { id, revision }: Profile): ChartArg => ({
  profileId: id,
  revision,
  language: state.account.user?.language ?? state.device.language,
});

export const wantedOutlook = (state: RootState, profile: Profile, daysAhead = 0): OutlookArg => ({
  ...wantedChart(state, profile),
  date: addDays(state.device.today, daysAhead),
  zone: state.device.zone,
});

export interface Gap {
  key: string;
  fill: Thunk<PromiseLike<unknown>>;
}

/** What the phone should hold for offline use and doesn't, the most urgent first. */
export function gaps(state: RootState): Gap[] {
  const active = selectActiveProfile(state);
  const profiles = selectProfiles(state)
    .filter(({ status }) => status === 'ready')
    .sort((a, b) => Number(b === active) - Number(a === active));
  const outlooks = profiles
    .flatMap((profile) => {
      const days = profile.relation === 'self' ? LIMITS.outlookDays : DAYS_FOR_RELATIVES;
      return Array.from({ length: days }, (_, day) => wantedOutlook(state, profile, day));
    })
    .filter((wanted) => !selectHasOutlook(state, wanted))
    .sort((a, b) => a.date.localeCompare(b.date));
  const charts = profiles
    .map((profile) => wantedChart(state, profile))
    .filter((wanted) => !selectHasChart(state, wanted));
  const threads = newestFirst(Object.values(state.threads.byId))
    .slice(0, KEPT_THREADS)
    .filter(({ id, updatedAt }) => state.threads.transcripts[id]?.asOf !== updatedAt);

  const { outlook, chart } = profilesApi.endpoints;
  return [
    ...outlooks.map((wanted) => ({ key: JSON.stringify(wanted), fill: outlook.initiate(wanted, ONCE) })),
    ...charts.map((wanted) => ({ key: JSON.stringify(wanted), fill: chart.initiate(wanted, ONCE) })),
    ...threads.map(({ id, updatedAt }) => ({
      key: id + updatedAt,
      fill: threadsApi.endpoints.messages.initiate({ threadId: id }, ONCE),
    })),
  ];
}

/** Learns what has changed: the date or zone here, the language or a profile on another device. */
export const refreshAccount = (): Thunk<Promise<void>> => async (dispatch) => {
  dispatch(clockRead(readClock()));
  await Promise.all([
    dispatch(accountApi.endpoints.user.initiate(undefined, ONCE)),
    dispatch(profilesApi.endpoints.profiles.initiate(undefined, ONCE)),
  ]);
};

export const refreshInbox = (): Thunk<void> => (dispatch) =>
  void dispatch(alertsApi.endpoints.inbox.initiate({}, ONCE));

/** Reads the first page of each list, so that all of them can be opened offline. */
export const refreshLists = (): Thunk<void> => (dispatch) => {
  dispatch(threadsApi.endpoints.threads.initiate({}, ONCE));
  dispatch(matchesApi.endpoints.matches.initiate({}, ONCE));
  dispatch(alertsApi.endpoints.alerts.initiate(undefined, ONCE));
  dispatch(refreshInbox());
};
