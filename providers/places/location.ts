import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { findLocation, isLocationDecided, watchPermission } from '@/lib/device/location';
import { watchForeground } from '@/lib/device/network';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { LocationOutcome, LocationState } from '@/lib/domain/places/position';

const FIX_TIMEOUT_MS = 10_000;
const FRESH_MS = 2 * MINUTE_MS;

/** The device's own, and never stored, so it stays when the traveller changes. */
export const useLocation = create<{ location: LocationState; settledAtMs: number }>(() => ({
  location: { status: 'locating' },
  settledAtMs: 0,
}));

let underWay: Promise<void> | null = null;
let attempts = 0;

/** Resolves within ten seconds. An answer that comes later is still taken, unless there has been another try since. */
function attempt(mayAsk: boolean): Promise<void> {
  underWay ??= new Promise<void>((resolve) => {
    const mine = (attempts += 1);
    const finish = (location: LocationOutcome): void => {
      clearTimeout(timer);
      if (mine === attempts) useLocation.setState({ location, settledAtMs: Date.now() });
      resolve();
    };
    const timer = setTimeout(() => finish({ status: 'no_fix' }), FIX_TIMEOUT_MS);
    void findLocation(mayAsk).then(finish);
  }).finally(() => (underWay = null));
  return underWay;
}

export function locate(): Promise<void> {
  const { status } = useLocation.getState().location;
  if (status !== 'found' && status !== 'locating') useLocation.setState({ location: { status: 'locating' } });
  return attempt(true);
}

/** Looks again without a word, as the traveller may have moved or changed a setting. */
async function relocate(): Promise<void> {
  if (await isLocationDecided()) await attempt(false);
}

function isStale(): boolean {
  const { location, settledAtMs } = useLocation.getState();
  return location.status === 'found' && Date.now() - settledAtMs > FRESH_MS;
}

/** Makes sure that a search never starts from where the traveller was some time ago. */
export async function freshenLocation(): Promise<void> {
  if (isStale() || useLocation.getState().location.status === 'locating') await locate();
}

/** Finds the traveller now, and again when they come back to the screen or the app, or change the permission. */
export function useLocating(): void {
  const focused = useIsFocused();
  useEffect(() => {
    void locate();
    const watches = [watchForeground((active) => void (active && relocate())), watchPermission(() => void relocate())];
    return () => watches.forEach((stop) => stop());
  }, []);
  useEffect(() => void (focused && isStale() && relocate()), [focused]);
}
