import { create } from 'zustand';

import { reachability } from '@/lib/api/client';
import { createSignal } from '@/lib/api/signal';

/** Catching up makes calls, and one that fails while the others succeed would otherwise start it again at once. */
const CATCH_UP_GAP_MS = 3000;

/** The last call is the judge, since a phone can have bars and no data, or no Internet and a server close by. */
export const useConnection = create(() => ({ online: true }));

reachability.listen((online) => useConnection.setState({ online }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

const reconnected = createSignal();
export const onReconnect = reconnected.listen;

let caughtUpAt = -Infinity;
let catchUp: ReturnType<typeof setTimeout> | undefined;

useConnection.subscribe(({ online }, before) => {
  if (online === before.online) return;
  clearTimeout(catchUp);
  if (!online) return;
  const announce = (): void => {
    caughtUpAt = performance.now();
    reconnected.emit();
  };
  const waitMs = caughtUpAt + CATCH_UP_GAP_MS - performance.now();
  if (waitMs > 0) catchUp = setTimeout(announce, waitMs);
  else announce();
});
