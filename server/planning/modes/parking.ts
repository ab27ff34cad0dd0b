import { distanceM, type LatLon } from '@/lib/domain/geo';
import { Outline } from '@/lib/domain/region/outline';

import { DAY_SEC } from '../../model/service-day';
import type { CarPark, ServiceSettings } from '../../model/services';
import type { Span } from '../../model/span';
import { dailyWithin, HOUR_SEC, MINUTE_SEC } from '../time';

/** A stop this close to a park-and-ride site is in it. */
export const AT_SITE_M = 250;

/** Where parking is not simply free. Outside its sites and zones, it is. */
export class Parking {
  private readonly zones: { zone: CarPark; outline: Outline }[];
  private readonly known = new WeakMap<LatLon, { site: CarPark | null; carPark: CarPark | null }>();

  constructor(
    private readonly settings: Pick<ServiceSettings, 'parkAndRide' | 'parkingZones'>,
    private readonly timeZone: string,
  ) {
    this.zones = settings.parkingZones.map((zone) => ({
      zone,
      outline: new Outline([[[zone.outline.map(({ lat, lon }) => [lon, lat])]]]),
    }));
  }

  siteAt(point: LatLon): CarPark | null {
    return this.at(point).site;
  }

  /** A site, or else a zone. */
  carParkAt(point: LatLon): CarPark | null {
    return this.at(point).carPark;
  }

  /** Null where the tariff is unknown, or depends on a stay that is. */
  penceAt({ tariff }: CarPark, stay: Span | null): number | null {
    if (!tariff) return null;
    const { perHourPence, dayPence = Infinity, hours } = tariff;
    if (!stay) return perHourPence === undefined ? dayPence : null;
    const charged = hours ? dailyWithin(this.timeZone, hours, stay) : [stay];
    return charged.reduce((sum, { from, until }) => {
      const seconds = Math.max(MINUTE_SEC, until - from);
      const [days, restSec] = [Math.floor(seconds / DAY_SEC), seconds % DAY_SEC];
      const penceFor = (sec: number): number =>
        sec && Math.min(dayPence, Math.ceil(sec / HOUR_SEC) * (perHourPence ?? Infinity));
      return sum + days * penceFor(DAY_SEC) + penceFor(restSec);
    }, 0);
  }

  /** A stop's point is always the same object. */
  private at(point: LatLon): { site: CarPark | null; carPark: CarPark | null } {
    let found = this.known.get(point);
    if (!found) {
      const site = this.settings.parkAndRide.find((each) => distanceM(each, point) <= AT_SITE_M) ?? null;
      const carPark = site ?? this.zones.find(({ outline }) => outline.indexAt(point) === 0)?.zone ?? null;
      this.known.set(point, (found = { site, carPark }));
    }
    return found;
  }
}
