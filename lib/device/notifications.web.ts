import type { NotificationPermission } from '../domain/notifications';

// A browser's traveller is told by mail, so nothing past the permission is ever called on.

export async function notificationPermission(): Promise<NotificationPermission> {
  return 'unavailable';
}

export async function pushToken(): Promise<string> {
  throw new Error('A browser has no push token.');
}

export async function stopNotifications(): Promise<void> {}

export function watchTaps(): () => void {
  return () => undefined;
}

export function openNotificationSettings(): void {}
