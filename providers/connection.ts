import { create } from 'zustand';

import { reachability } from '@/lib/api/client';

/** The last call is the judge, since a phone can have bars and no data, or no Internet and a server close by. */
export const useConnection = create(() => ({ online: true }));

reachability.listen((online) => useConnection.setState({ online }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((state, before) => {
    if (state.online && !before.online) listener();
  });
}
