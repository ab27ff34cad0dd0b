import { useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { fetchServiceInfo } from '@/lib/api/info';
import { kept } from '@/lib/device/kept';
import { serviceInfoSchema, type ServiceInfo } from '@/lib/domain/service-info';
import { setNetworkTimeZone } from '@/lib/format/time';

interface ServiceState {
  info: ServiceInfo | null;
  /** How far the server's clock is ahead of the device's. */
  clockOffsetMs: number;
}

const keptService = kept<ServiceState>('service', z.object({ info: serviceInfoSchema, clockOffsetMs: z.number() }));

export const useService = create<ServiceState>(() => ({ info: null, clockOffsetMs: 0 }));

function adopt(state: ServiceState | null): void {
  if (!state?.info) return;
  setNetworkTimeZone(state.info.timeZone);
  useService.setState(state);
}

adopt(keptService.read());

let loading: Promise<void> | null = null;

async function load(): Promise<void> {
  const info = await fetchServiceInfo();
  const state = { info, clockOffsetMs: Date.parse(info.now) - Date.now() };
  adopt(state);
  keptService.write(state);
}

/** Never rejects: what was last known stands. */
export function refreshService(): Promise<void> {
  loading ??= load()
    .catch(() => undefined)
    .finally(() => {
      loading = null;
    });
  return loading;
}

/** Epoch milliseconds by the server's clock, which a wrongly set device doesn't disturb. */
export function serverNow(): number {
  return Date.now() + useService.getState().clockOffsetMs;
}

/** `serverNow`, read again at an interval. */
export function useNow(everyMs: number): number {
  const clockOffsetMs = useService((state) => state.clockOffsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setDeviceNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = useService.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return deviceNow + clockOffsetMs;
}
