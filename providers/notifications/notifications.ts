import { queryOptions, useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { putPushToken } from '@/lib/api/account';
import { notificationPermission, pushToken, stopNotifications, watchTaps } from '@/lib/device/notifications';
import type { NotificationPermission } from '@/lib/domain/notifications';

import { PUBLIC, queryClient } from '../server/query-client';
import { signedInUid } from '../session/signed-in';

/** Read again whenever the app comes back, as it may have been changed in Settings. */
const permissionQuery = queryOptions({
  queryKey: [PUBLIC, 'notifications'],
  queryFn: () => notificationPermission(false),
});

export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery(permissionQuery).data;
}

export async function askForNotifications(): Promise<void> {
  const answer = await notificationPermission(true);
  await queryClient.cancelQueries(permissionQuery);
  queryClient.setQueryData(permissionQuery.queryKey, answer);
}

async function register(uid: string | null, isGranted: boolean): Promise<null> {
  if (uid !== null) await putPushToken(isGranted ? await pushToken() : null);
  else if (isGranted) await stopNotifications();
  return null;
}

/**
 * Has notifications come to this phone while someone is signed in and allows them. That is seen to again whenever the
 * app or the signal comes back, so a failure, or a token that has changed, mends itself.
 */
export function useNotifications(): void {
  const [uid, permission] = [signedInUid.use(), useNotificationPermission()];
  useQuery({
    queryKey: ['push-token', uid, permission],
    queryFn: () => register(uid, permission === 'granted'),
    enabled: permission !== undefined && permission !== 'unavailable',
    notifyOnChangeProps: [],
  });
}

/** A tap that started the app waits until there are screens to open. */
export function useNotificationTaps(hasScreens: boolean): void {
  useEffect(() => (hasScreens ? watchTaps((path) => router.navigate(path as Href)) : undefined), [hasScreens]);
}
