import type { Chart, DailyOutlook } from '@astro/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import { profilesApi } from '@/store/api/profiles';
import { selectHasChart, selectHasOutlook, selectOutlook } from '@/store/readings';
import { refreshAccount, wantedChart, wantedOutlook } from '@/store/sync';
import { useLoadState, type LoadState } from './loadState';
import { useProfile } from './useProfiles';
import { useOnline, useToday } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

const { useChartQuery, useOutlookQuery, useProfilesQuery } = profilesApi;

/** While the backend has yet to cast a profile's chart, looks now and then whether it has. */
function useCastProfile(profileId: string | undefined) {
  const profile = useProfile(profileId);
  useProfilesQuery(undefined, { skip: profile?.status !== 'chart_pending', pollingInterval: 15_000 });
  return profile;
}

interface OutlookState extends LoadState {
  outlook: DailyOutlook | undefined;
  /** Offline, or not today's: say which date it is from. */
  dated: boolean;
}

/** The stored outlook at once. It is fetched only if the date, language, zone or birth data has changed. */
export function useOutlook(profileId: string | undefined): OutlookState {
  const dispatch = useAppDispatch();
  const profile = useCastProfile(profileId);
  const today = useToday();
  const online = useOnline();
  const outlook = useAppSelector((state) => profile && selectOutlook(state, profile.id, today));
  const missing = useAppSelector((state) => {
    const wanted = profile && wantedOutlook(state, profile);
    return wanted && !selectHasOutlook(state, wanted) ? wanted : null;
  }, shallowEqual);
  const state = useLoadState(outlook !== undefined, useOutlookQuery(missing ?? skipToken));
  return {
    ...state,
    outlook,
    dated: outlook !== undefined && (!online || outlook.date !== today),
    refresh: async () => void (await Promise.all([dispatch(refreshAccount()), state.refresh()])),
  };
}

export function useChart(profileId: string | undefined): LoadState & { chart: Chart | undefined } {
  const profile = useCastProfile(profileId);
  const chart = useAppSelector((state) => profile && state.readings.charts[profile.id]);
  const missing = useAppSelector((state) => {
    const wanted = profile && wantedChart(state, profile);
    return wanted && !selectHasChart(state, wanted) ? wanted : null;
  }, shallowEqual);
  return { chart, ...useLoadState(chart !== undefined, useChartQuery(missing ?? skipToken)) };
}
