// It erases old searches' ends as it loads, which must not wait for the next search.
import './results/own-ends';

import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { signInEnded } from '@/lib/api/client';
import { keepAppOffline } from '@/lib/device/offline-copy';

import { useNotifications } from './notifications/notifications';
import { savedPlaces } from './places/saved-places';
import { useOnline } from './server/connection';
import { queryClient } from './server/query-client';
import { serviceQuery } from './server/service';
import { useStandingOfLapsed } from './session/lapse';
import { followOtherTabs, userProfile } from './session/session';
import { signOutsQuery } from './session/sign-outs';
import { signedInUid } from './session/signed-in';
import { trips } from './trips/trips';

const OFFLINE_RETRY_MS = 5000;

/** Keeps fresh what is wanted on any screen. Trips too, so that a ticket bought elsewhere is here before the signal goes. */
function BackgroundSync(): null {
  useStandingOfLapsed();
  const uid = signedInUid.use();
  useQuery({ ...serviceQuery, refetchInterval: useOnline() ? false : OFFLINE_RETRY_MS });
  useQuery(userProfile.queryOf(uid));
  useQuery(savedPlaces.queryOf(uid));
  useQuery(trips.queryOf(uid));
  useQuery(signOutsQuery);
  useNotifications();

  useEffect(keepAppOffline, []);
  useEffect(followOtherTabs, []);
  const signingIn = usePathname() === '/sign-in';
  useEffect(() => (signingIn ? undefined : signInEnded.listen(() => router.push('/sign-in'))), [signingIn]);
  return null;
}

export function StateProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <BackgroundSync />
      {children}
    </QueryClientProvider>
  );
}
