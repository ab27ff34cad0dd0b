import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { inBackground, watchForeground } from '@/lib/device/network';

import { onReconnect } from './connection';
import { useSession } from './session';

/**
 * Reads the traveller's records when the screen appears, when the app or the signal comes back, and then at an
 * interval if one is given. `refresh` must keep its identity, and not reject.
 */
export function useRefreshWhileShown(refresh: () => Promise<void>, everyMs?: number): void {
  const uid = useSession((state) => state.profile?.uid);
  useFocusEffect(
    useCallback(() => {
      if (!uid) return undefined;
      let busy = false;
      function read(): void {
        if (busy || inBackground()) return;
        busy = true;
        void refresh().finally(() => (busy = false));
      }
      read();
      const timer = everyMs ? setInterval(read, everyMs) : undefined;
      const stops = [onReconnect(read), watchForeground(read), () => clearInterval(timer)];
      return () => stops.forEach((stop) => stop());
    }, [refresh, everyMs, uid]),
  );
}
