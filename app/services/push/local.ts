import type { Push } from '@astro/contract';
import { AppState } from 'react-native';
import { notifier } from './notifier';
import type { Permission, PushService } from './types';

const COLLECT_EVERY_MS = 30_000;

interface LocalPushOptions {
  userId: string;
  /** Fetches the pushes that wait at the backend for a token. */
  collect: (token: string) => Promise<Push[]>;
  /** Reported in place of the system's answer, to try either case. */
  permission?: Permission;
}

/** The local version: with no push service to wake the app, it collects pushes while open and raises them itself. */
export function localPushService({ userId, collect, permission }: LocalPushOptions): PushService {
  // A user has one token, so their devices share this fake one and whichever is open collects.
  const token = `local-${userId}`;
  return {
    getPermission: async () => permission ?? notifier.getPermission(),
    requestPermission: async () => permission ?? notifier.requestPermission(),
    getToken: async () => token,
    onOpen: notifier.onOpen,

    onReceive(listener) {
      async function receive(): Promise<void> {
        for (const push of await collect(token)) {
          listener(push);
          // Where the system refuses to show it, the hit is still in the inbox.
          await notifier.raise(push).catch(() => undefined);
        }
      }
      void receive();
      const timer = setInterval(receive, COLLECT_EVERY_MS);
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && void receive());
      return () => {
        clearInterval(timer);
        foreground.remove();
      };
    },
  };
}
