import type { Push } from '@astro/contract';

export type Permission = 'granted' | 'denied' | 'undetermined';

type Stop = () => void;

/** What a hosted push service would implement. */
export interface PushService {
  /** Never prompts. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  getToken(): Promise<string>;
  onReceive(listener: (push: Push) => void): Stop;
  /** A tap on a notification, the one that started the app included. */
  onOpen(listener: (hitId: string) => void): Stop;
}

/** The system's notifications. */
export interface Notifier extends Pick<PushService, 'getPermission' | 'requestPermission' | 'onOpen'> {
  raise(push: Push): Promise<void>;
  dismissAll(): Promise<void>;
}
