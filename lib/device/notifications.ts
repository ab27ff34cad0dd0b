import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { JOURNEY_CHANNEL, type NotificationPermission } from '../domain/notifications';
import { t } from '../i18n';

// Otherwise one that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** With `mayAsk`, the system asks the traveller if it still can. */
export async function notificationPermission(mayAsk: boolean): Promise<NotificationPermission> {
  if (isRunningInExpoGo() || !Constants.expoConfig?.extra?.eas?.projectId) return 'unavailable';
  // Android asks only once there is a channel.
  await Notifications.setNotificationChannelAsync(JOURNEY_CHANNEL, {
    name: t('account.notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await (mayAsk
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'blocked';
}

/** It needs a signal. */
export async function pushToken(): Promise<string> {
  return (await Notifications.getExpoPushTokenAsync()).data;
}

/** Clears those on show, and makes the token dead, so that none comes even if the server was never told. */
export async function stopNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

/** Also tells of the tap that started the app. */
export function watchTaps(onTap: (path: string) => void): () => void {
  function open(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    // Whoever learns a token can send to it, so a tap leads nowhere but to a booking.
    if (typeof path === 'string' && /^\/booking\/[\w-]+$/.test(path)) onTap(path);
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export function openNotificationSettings(): void {
  void Linking.openSettings();
}
