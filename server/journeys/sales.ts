import { fillLink } from '@/lib/domain/journey/booking-link';
import { isEndOfHire, type Leg, type UnsignedOption } from '@/lib/domain/journey/journey';
import { partySize, type Party } from '@/lib/domain/journey/party';
import { isTimetabled } from '@/lib/domain/mode';

import { isHosted, type OperatorSettings } from '../operators/settings';
import { clockTime, dayOf } from '../pages/words';

/** What the planner doesn't know of how legs are sold, by `operatorId`. It is posted to a worker with each task. */
export interface Sales {
  /** Hosted operators sell at published prices, and have no way to name another. */
  hosted: ReadonlySet<string>;
  links: ReadonlyMap<string, string>;
}

export function salesOf(operators: OperatorSettings[]): Sales {
  const links = operators.flatMap((one) =>
    'bookingLink' in one ? one.serves.map((id) => [id, one.bookingLink] as const) : [],
  );
  return { hosted: new Set(operators.filter(isHosted).flatMap(({ serves }) => serves)), links: new Map(links) };
}

/** A tariff's estimate is the firm's own, and becomes its fixed price. A fare's estimate is our guess. */
function hasPublishedPrice({ mode, priceKind }: Leg): boolean {
  return priceKind !== 'unknown' && !(priceKind === 'estimate' && isTimetabled(mode));
}

/** A link can end up in a log or a browser's history, so its points are to about 100 m. */
function linkFor(leg: Leg, link: string, party: Party): string {
  return fillLink(link, {
    from: leg.fromName,
    to: leg.toName,
    fromStop: leg.stops.at(0)?.stopId ?? '',
    toStop: leg.stops.at(-1)?.stopId ?? '',
    fromLat: leg.from.lat.toFixed(3),
    fromLon: leg.from.lon.toFixed(3),
    toLat: leg.to.lat.toFixed(3),
    toLon: leg.to.lon.toFixed(3),
    date: dayOf(leg.departAt),
    time: clockTime(leg.departAt),
    adults: partySize(party) - party.children,
    children: party.children,
  });
}

export function withSales(option: UnsignedOption, { hosted, links }: Sales): UnsignedOption {
  const legs = option.legs.map((leg) => {
    const link = isEndOfHire(leg) ? undefined : links.get(leg.operatorId ?? '');
    if (link) return { ...leg, bookable: false, bookingUrl: linkFor(leg, link, option.party) };
    return hosted.has(leg.operatorId ?? '') && !hasPublishedPrice(leg) ? { ...leg, bookable: false } : leg;
  });
  return { ...option, legs };
}
