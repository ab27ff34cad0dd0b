import { useEffect } from 'react';
import { create } from 'zustand';

import { findLocation, locationAllowed } from '@/lib/device/location';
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

let attempt: Promise<void> | null = null;

function settle(location: LocationOutcome): void {
  useLocation.setState({ location, settledAtMs: Date.now() });
}

/** Resolves within ten seconds. An answer that comes later is still taken. */
export function locate(): Promise<void> {
  if (useLocation.getState().location.status !== 'found') useLocation.setState({ location: { status: 'locating' } });
  attempt ??= new Promise<void>((resolve) => {
    const finish = (location: LocationOutcome): void => {
      clearTimeout(timer);
      settle(location);
      resolve();
    };
    const timer = setTimeout(() => finish({ status: 'no_fix' }), FIX_TIMEOUT_MS);
    void findLocation().then(finish);
  }).finally(() => (attempt = null));
  return attempt;
}

/** Makes sure that a search never starts from where the traveller was some time ago. */
export async function freshenLocation(): Promise<void> {
  const { location, settledAtMs } = useLocation.getState();
  if (location.status === 'found' && Date.now() - settledAtMs > FRESH_MS) await locate();
  else if (location.status === 'locating') await locate();
}

/** Finds the traveller now, and again whenever they come back to the app, perhaps from its settings. */
export function useLocating(): void {
  useEffect(() => {
    void locate();
    return watchForeground((active) => {
      if (active) void locationAllowed().then((allowed) => (allowed ? locate() : undefined));
    });
  }, []);
}
