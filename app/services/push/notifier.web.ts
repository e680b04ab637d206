import type { Notifier } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

const shown = new Set<Notification>();
const listeners = new Set<(hitId: string) => void>();

export const notifier: Notifier = {
  // Safari on a phone has no notifications.
  getPermission: async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'),

  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],

  async raise({ hitId, title, text }) {
    const notification = new Notification(title, { body: text, tag: hitId });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(hitId));
    };
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  dismissAll: async () => shown.forEach((notification) => notification.close()),
};
