import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { inBackground, watchForeground } from '@/lib/device/network';

import { onReconnect } from './connection';

interface Schedule {
  /** What is being read. A change starts afresh, and null stops. */
  subject: string | null;
  everyMs?: number;
  /** False skips the first read, for what is known to be fresh. */
  atOnce?: boolean;
}

/** Reads when the screen appears, when the app or the signal comes back, and at an interval. `read` must not reject. */
export function useWhileVisible(read: () => Promise<void>, { subject, everyMs, atOnce = true }: Schedule): void {
  const focused = useIsFocused();
  const readLatest = useEffectEvent(read);
  useEffect(() => {
    if (!focused || subject === null) return;
    let busy = false;
    const ask = (): void => {
      if (busy || inBackground()) return;
      busy = true;
      void readLatest().finally(() => (busy = false));
    };
    if (atOnce) ask();
    const timer = everyMs ? setInterval(ask, everyMs) : undefined;
    const stops = [onReconnect(ask), watchForeground(ask), () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, [focused, subject, everyMs, atOnce]);
}
