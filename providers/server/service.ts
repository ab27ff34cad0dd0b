import { QueryObserver, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fetchServiceInfo } from '@/lib/api/info';
import { serviceFile, type Service } from '@/lib/device/kept-files';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { ServiceInfo } from '@/lib/domain/service-info';
import { setNetworkTimeZone } from '@/lib/format/time';
import { t } from '@/lib/i18n';

import { PUBLIC, queryClient, refresh } from './query-client';

function adopt(service: Service): Service {
  setNetworkTimeZone(service.info.timeZone);
  return service;
}

export const serviceQuery = queryOptions({
  queryKey: [PUBLIC, 'service'],
  async queryFn() {
    const info = await fetchServiceInfo();
    const service = { info, clockOffsetMs: Date.parse(info.now) - Date.now() };
    serviceFile.write(service);
    return adopt(service);
  },
});
const asLastKnown = { ...serviceQuery, enabled: false };

const lastKnown = serviceFile.read();
if (lastKnown) queryClient.setQueryData(serviceQuery.queryKey, adopt(lastKnown));

export function refreshService(): Promise<void> {
  return refresh(serviceQuery);
}

export function useServiceInfo(): ServiceInfo | undefined {
  return useQuery(asLastKnown).data?.info;
}

/** What must be said of invented data wherever options are shown, or null when all of it is real. */
export function useSampleNotice(): string | null {
  const info = useServiceInfo();
  if (info?.sampleTimetables) return t('common.sampleNotice');
  return info?.standIns ? t('common.standInNotice') : null;
}

/** Epoch milliseconds by the server's clock, which a wrongly set device doesn't disturb. */
export function serverNow(): number {
  return Date.now() + (queryClient.getQueryData(serviceQuery.queryKey)?.clockOffsetMs ?? 0);
}

function roundedNow(stepMs: number): number {
  return Math.floor(serverNow() / stepMs) * stepMs;
}

/** `serverNow`, read again at an interval, and whenever the server tells the time. */
export function useNow(everyMs: number, stepMs = 1): number {
  const [now, setNow] = useState(() => roundedNow(stepMs));
  useEffect(() => {
    const tick = (): void => setNow(roundedNow(stepMs));
    const timer = setInterval(tick, everyMs);
    const stop = new QueryObserver(queryClient, { ...asLastKnown, notifyOnChangeProps: ['data'] }).subscribe(tick);
    // The server may have told the time since the first render.
    tick();
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [everyMs, stepMs]);
  return now;
}

const LOOK_EVERY_MS = 5000;

/** The start of the present minute, for what is told in minutes. */
export function useMinute(): number {
  return useNow(LOOK_EVERY_MS, MINUTE_MS);
}
