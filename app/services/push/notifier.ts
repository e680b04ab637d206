import * as Notifications from 'expo-notifications';
import type { Notifier, Permission } from './types';

// Android reports "denied" before the first prompt too, so what counts is whether it may still ask.
function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',

  async raise({ hitId, title, text }) {
    // Without a handler, nothing shows while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await Notifications.scheduleNotificationAsync({
      identifier: hitId,
      content: { title, body: text },
      trigger: null,
    });
  },

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
