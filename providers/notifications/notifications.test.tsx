import { focusManager } from '@tanstack/react-query';
import * as Expo from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import { putPushToken } from '@/lib/api/account';
import { ApiFailure } from '@/lib/api/failure';
import { pass, renderScreens } from '@/testing/screens';

import { erasePersonal } from '../personal/store';
import { queryClient } from '../server/query-client';
import { signedInUid } from '../session/signed-in';
import { askForNotifications, useNotificationPermission, useNotifications, useNotificationTaps } from './notifications';

jest.mock('@/lib/api/account');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'forthway', extra: { eas: { projectId: 'project' } } } }));

const TOKEN = 'ExponentPushToken[phone]';
const expo = jest.mocked(Expo);

function Home(): ReactElement {
  useNotifications();
  useNotificationTaps(true);
  return <NotificationOffer permission={useNotificationPermission()} onAsk={askForNotifications} />;
}

function systemSays(granted: boolean, canAskAgain = true): void {
  for (const ask of [expo.getPermissionsAsync, expo.requestPermissionsAsync])
    ask.mockResolvedValue({ granted, canAskAgain });
}

async function comeBack(): Promise<void> {
  for (const focused of [false, true]) act(() => focusManager.setFocused(focused));
  await pass(10);
}

async function open(): Promise<void> {
  renderScreens({ index: Home, 'booking/[id]': () => null });
  await pass(10);
}

const tapOn = (path: string) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
  signedInUid.set('ann');
  expo.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: TOKEN });
});

test('the phone asks only when offered, and the server has the token for as long as it is allowed', async () => {
  systemSays(false);
  await open();
  expect(expo.requestPermissionsAsync).not.toHaveBeenCalled();

  systemSays(true);
  jest.mocked(putPushToken).mockClear().mockRejectedValueOnce(new ApiFailure('offline'));
  fireEvent.press(screen.getByText('Turn on'));
  await pass(10);
  expect(screen.queryByText('Turn on')).toBeNull();
  await comeBack();
  expect(jest.mocked(putPushToken).mock.calls).toEqual([[TOKEN], [TOKEN]]);

  systemSays(false, false);
  await comeBack();
  expect(putPushToken).toHaveBeenLastCalledWith(null);
  expect(screen.getByText('Open Settings')).toBeTruthy();
});

test('signing out clears them and kills the token, and tries again if there was no signal', async () => {
  systemSays(true);
  await open();
  expo.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('no signal'));
  act(() => erasePersonal());
  await pass(10);
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
  await comeBack();
  expect(expo.unregisterForNotificationsAsync).toHaveBeenCalledTimes(2);
  expect(putPushToken).toHaveBeenCalledTimes(1);
});

test('a tap opens its booking, from a cold start too, and nothing else', async () => {
  systemSays(true);
  expo.getLastNotificationResponse.mockReturnValueOnce(tapOn('/booking/first'));
  await open();
  expect(screen).toHavePathname('/booking/first');
  const [[onTap]] = expo.addNotificationResponseReceivedListener.mock.calls;
  for (const path of ['/booking/second', 'https://example.com/booking/third']) act(() => onTap(tapOn(path)));
  expect(screen).toHavePathname('/booking/second');
});
