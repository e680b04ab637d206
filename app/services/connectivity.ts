import NetInfo from '@react-native-community/netinfo';
import { apiUrl } from './apiUrl';
import { request } from './http';

const PROBE_TIMEOUT_MS = 10_000;
const RETRY_MS = 3_000;

export interface ConnectionWatch {
  /** Asks the backend now whether it is there. */
  check: () => void;
  stop: () => void;
}

/**
 * Online means that our backend answers. Only `/health` decides, so that one failing route cannot make the
 * app flap; the system's network events and failed requests say when to ask.
 */
export function watchConnection(onChange: (online: boolean) => void): ConnectionWatch {
  let online = true;
  let latest = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function check(): Promise<void> {
    clearTimeout(retry);
    const probe = ++latest;
    const { error } = await request({ path: '/health' }, null, PROBE_TIMEOUT_MS);
    if (probe !== latest) return;
    const reached = !error || error.code === 'rate_limited';
    if (reached !== online) onChange((online = reached));
    if (!reached) retry = setTimeout(check, RETRY_MS);
  }

  // Left alone, the library probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl()}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 60_000,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const reachable = isConnected !== false && isInternetReachable !== false;
    if (reachable !== online) void check();
  });

  return {
    check: () => void check(),
    stop() {
      latest++;
      clearTimeout(retry);
      unsubscribe();
    },
  };
}
