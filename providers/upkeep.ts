import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { signInEnded } from '@/lib/api/client';
import { inBackground, watchForeground, watchNetwork } from '@/lib/device/network';
import { keepAppOffline } from '@/lib/device/offline-copy';

import { onReconnect, useConnection } from './connection';
import { refreshPlaces } from './saved-places';
import { refreshService } from './service';
import { currentUid, followOtherTabs, onTravellerChange, refreshProfile } from './session';
import { refreshTrips } from './trips';

const RETRY_EVERY_MS = 5000;

/** Trips too, so that a ticket bought on another device is here before the signal goes. */
function refreshTraveller(): void {
  if (!currentUid()) return;
  void refreshProfile();
  void refreshPlaces();
  void refreshTrips();
}

function refreshAll(): void {
  void refreshService();
  refreshTraveller();
}

function retryWhileOffline(): () => void {
  const timer = setInterval(() => {
    if (!useConnection.getState().online && !inBackground()) void refreshService();
  }, RETRY_EVERY_MS);
  return () => clearInterval(timer);
}

function noteNetwork(connected: boolean): void {
  if (connected) void refreshService();
  else useConnection.setState({ online: false });
}

/** Keeps the stores in step with the server for as long as the app is open. */
export function useUpkeep(): void {
  useEffect(() => {
    refreshAll();
    keepAppOffline();
    const stops = [
      watchNetwork(noteNetwork),
      watchForeground(refreshAll),
      retryWhileOffline(),
      onReconnect(refreshAll),
      onTravellerChange(refreshTraveller),
      followOtherTabs(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  const signingIn = usePathname() === '/sign-in';
  useEffect(() => (signingIn ? undefined : signInEnded.listen(() => router.push('/sign-in'))), [signingIn]);
}
