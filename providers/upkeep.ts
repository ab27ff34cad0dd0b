import { useEffect } from 'react';

import { inBackground, watchForeground, watchNetwork } from '@/lib/device/network';

import { onReconnect, useConnection } from './connection';
import { refreshPlaces } from './saved-places';
import { refreshService } from './service';
import { currentUid, followOtherTabs, onTravellerChange, refreshProfile } from './session';

const RETRY_EVERY_MS = 5000;

function refreshTraveller(): void {
  if (!currentUid()) return;
  refreshProfile().catch(() => undefined);
  void refreshPlaces();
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
}
