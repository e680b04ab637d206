import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { watchConnection } from '@/services/connectivity';
import { forgetSharedImages } from '@/services/image';
import { notifier } from '@/services/push/notifier';
import type { AppStore, RootState } from '.';
import { selectStatus } from './account';
import { matchesLost, requestUnanswered, signedOut } from './actions';
import { accountApi } from './api/account';
import { api } from './api/base';
import { profilesApi } from './api/profiles';
import { closeOrphanedStreams } from './chat/ask';
import { clockRead, connectionChanged, readClock } from './device';
import { peopleIn } from './matches';
import { goneProfiles } from './removals';
import { persist, restore } from './storage/persist';
import { gaps, refreshAccount, refreshLists } from './sync';

type Stop = () => void;

const MINUTE_MS = 60_000;

/** Looks at the clock on each full minute, which catches both midnight and a new zone. */
function followClock(store: AppStore): Stop {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    store.dispatch(clockRead(readClock()));
    // An account that could not be read at the start is asked for again.
    if (selectStatus(store.getState()) === 'loading') void store.dispatch(refreshAccount());
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}

/** Fetches what is missing for offline use, one request at a time, so that the screens' own come first. */
function fillGaps(store: AppStore): Stop {
  // What failed is left until the account is next read, so that a refusal is not asked for in a loop.
  const tried = new Set<string>();
  let inputs: unknown[] = [];
  let running = false;
  let stopped = false;

  function nextGap() {
    const state = store.getState();
    return !stopped && state.device.online && gaps(state).find(({ key }) => !tried.has(key));
  }

  async function onChange(): Promise<void> {
    const { account, device, threads } = store.getState();
    const current = [account, device, threads.byId];
    if (shallowEqual(inputs, current)) return;
    if (inputs[0] !== account || inputs[1] !== device) tried.clear();
    inputs = current;
    if (running) return;
    running = true;
    for (let gap = nextGap(); gap; gap = nextGap()) {
      tried.add(gap.key);
      await store.dispatch(gap.fill);
    }
    running = false;
  }

  void onChange();
  const unsubscribe = store.subscribe(() => void onChange());
  return () => {
    stopped = true;
    unsubscribe();
  };
}

/** Catches up with the backend at the start, on sign-in, on return from the background and on reconnection. */
function followBackend(store: AppStore): Stop {
  const { dispatch } = store;
  function catchUp(): void {
    if (!store.getState().account.token) return;
    void dispatch(refreshAccount());
    dispatch(refreshLists());
  }
  const on = (predicate: (action: { type: string }) => boolean, effect: () => void): Stop =>
    dispatch(addListener({ predicate, effect }));

  const connection = watchConnection((online) => {
    dispatch(connectionChanged(online));
    dispatch(online ? api.internalActions.onOnline() : api.internalActions.onOffline());
    if (online) catchUp();
  });
  const foreground = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    dispatch(clockRead(readClock()));
    dispatch(api.internalActions.onFocus());
    catchUp();
  });
  const stops = [
    connection.stop,
    () => foreground.remove(),
    on(requestUnanswered.match, connection.check),
    on(signedOut.match, () => dispatch(api.util.resetApiState())),
    on(signedOut.match, forgetSharedImages),
    on(signedOut.match, notifier.dismissAll),
    on(accountApi.endpoints.signIn.matchFulfilled, catchUp),
    on(profilesApi.endpoints.deleteProfile.matchFulfilled, () => dispatch(refreshLists())),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

/** A deleted partner takes their matches' threads along, though those belong to another profile. */
const dropLostMatchThreads = ({ dispatch }: AppStore): Stop =>
  dispatch(
    addListener({
      predicate: (action) => goneProfiles(action) !== undefined,
      effect(action, { getOriginalState }) {
        const gone = goneProfiles(action);
        const matches = (getOriginalState() as RootState).matches.pages?.items ?? [];
        const lost = matches.filter((match) => gone && peopleIn(match).some(gone));
        if (lost.length > 0) dispatch(matchesLost(lost.map(({ id }) => id)));
      },
    }),
  );

/** Opens the phone's copy, and only then turns to the network. */
export function run(store: AppStore): Stop {
  let stops: Stop[] | null = [];
  void restore(store).then(() =>
    stops?.push(
      persist(store),
      followBackend(store),
      followClock(store),
      fillGaps(store),
      dropLostMatchThreads(store),
      store.subscribe(() => closeOrphanedStreams(store.getState())),
    ),
  );
  return () => {
    stops?.forEach((stop) => stop());
    stops = null;
  };
}
