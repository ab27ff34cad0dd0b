import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Departure } from '@/lib/domain/stops/board';
import { serviceName } from '@/lib/format/journey';

import { TextLink } from '../controls/TextLink';
import { Banner } from '../feedback/Banner';

/** More would push the departures off a phone's screen. */
const SHOWN = 2;

/** Each notice once: the stop's own, and then those of its departures, under the services that they concern. */
export function BoardAlerts({ ofStop, departures }: { ofStop: string[]; departures: Departure[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const all = [...new Set([...ofStop, ...departures.flatMap(({ alerts }) => alerts)])];
  const servicesOf = (alert: string): string | undefined => {
    const concerned = departures.filter(({ alerts }) => alerts.includes(alert));
    if (ofStop.includes(alert) || concerned.length === departures.length) return undefined;
    return [...new Set(concerned.map(serviceName))].join(', ');
  };
  return (
    <>
      {(open ? all : all.slice(0, SHOWN)).map((alert) => (
        <Banner key={alert} tone="warning" title={servicesOf(alert)} message={alert} />
      ))}
      {!open && all.length > SHOWN && (
        <TextLink label={t('stops.moreAlerts', { count: all.length - SHOWN })} onPress={() => setOpen(true)} />
      )}
    </>
  );
}
