import type { LatLon } from '@/lib/domain/geo';

import { SHORT_WALK } from '../../routing/streets/footpaths';
import type { Sites } from '../../routing/streets/sites';
import type { RouteMode } from '../../routing/streets/street-route';
import type { SiteTrip, StreetRouter } from '../../routing/streets/street-router';

const MOST_KEPT = 20_000;

/** One scheme's stations. `list` is the latest that was seen to be in these places. */
interface Layout {
  list: readonly LatLon[];
  sites: Sites;
  rides: (SiteTrip[] | undefined)[];
}

function isInPlace({ list }: Layout, stations: readonly LatLon[]): boolean {
  if (list === stations) return true;
  return (
    list.length === stations.length &&
    list.every(({ lat, lon }, at) => lat === stations[at].lat && lon === stations[at].lon)
  );
}

/**
 * The streets around the fixed places where vehicles are taken and left: docks, bays and DRT stops. They stay put
 * while their stock comes and goes, so each is searched once.
 */
export class Depots {
  private readonly walks = new Map<string, SiteTrip[]>();
  private readonly layouts = new Map<string, Layout>();

  constructor(
    private readonly streets: StreetRouter,
    private readonly stops: Sites,
  ) {}

  walksToStops(mode: RouteMode, place: LatLon, isLeaving: boolean): SiteTrip[] {
    const key = `${mode} ${isLeaving} ${place.lat} ${place.lon}`;
    if (this.walks.size > MOST_KEPT) this.walks.clear();
    const walks = this.walks.get(key) ?? this.streets.trips(mode, place, this.stops, isLeaving, SHORT_WALK);
    this.walks.set(key, walks);
    return walks;
  }

  /** By bike, between one of a scheme's docks and each of them. */
  ridesBetween(
    schemeId: string,
    docks: readonly LatLon[],
    dock: number,
    isLeaving: boolean,
    maxSeconds: number,
  ): SiteTrip[] {
    const { sites, rides } = this.layoutOf(schemeId, docks);
    return (rides[2 * dock + Number(isLeaving)] ??= this.streets.trips('cycle', docks[dock], sites, isLeaving, {
      maxSeconds,
    }));
  }

  sitesOf(schemeId: string, stations: readonly LatLon[]): Sites {
    return this.layoutOf(schemeId, stations).sites;
  }

  private layoutOf(schemeId: string, list: readonly LatLon[]): Layout {
    const known = this.layouts.get(schemeId);
    const layout =
      known && isInPlace(known, list)
        ? Object.assign(known, { list })
        : { list, sites: this.streets.link(list), rides: [] };
    this.layouts.set(schemeId, layout);
    return layout;
  }
}
