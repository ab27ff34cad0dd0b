import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { reachability } from '@/lib/api/client';
import { watchForeground, watchNetwork } from '@/lib/device/network';

import { refreshService } from './service';

/** Catching up makes calls, and one that fails while the others succeed would otherwise start it again at once. */
const CATCH_UP_GAP_MS = 3000;

let caughtUpAt = -Infinity;
let waiting: ReturnType<typeof setTimeout> | undefined;

function catchUp(): void {
  caughtUpAt = performance.now();
  onlineManager.setOnline(true);
}

function noteCall(reached: boolean): void {
  clearTimeout(waiting);
  if (!reached || onlineManager.isOnline()) return onlineManager.setOnline(reached);
  const waitMs = caughtUpAt + CATCH_UP_GAP_MS - performance.now();
  if (waitMs > 0) waiting = setTimeout(catchUp, waitMs);
  else catchUp();
}

// The last call is the judge, since a phone can have bars and no data, or no Internet and a server close by.
reachability.listen(noteCall);
onlineManager.setEventListener(() =>
  watchNetwork((connected) => (connected ? void refreshService() : noteCall(false))),
);
focusManager.setEventListener(watchForeground);

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
