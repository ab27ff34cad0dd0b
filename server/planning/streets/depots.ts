import type { LatLon } from '@/lib/domain/geo';

import { oncePer } from '../../fares/memo';
import { SHORT_WALK } from '../../routing/streets/footpaths';
import type { SiteTrip, SiteTrips } from '../../routing/streets/site-trips';
import type { Sites } from '../../routing/streets/sites';
import type { RouteMode } from '../../routing/streets/street-route';
import type { StreetRouter } from '../../routing/streets/street-router';

const MOST_KEPT = 10_000;

const keyOf = oncePer(({ lat, lon }: LatLon) => `${lat} ${lon}`);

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
  /** Those that arrive at a place, and those that leave it. */
  private readonly walks = new Map<string, Partial<Record<RouteMode, SiteTrips>>[]>();
  private readonly layouts = new Map<string, Layout>();

  constructor(
    private readonly streets: StreetRouter,
    private readonly stops: Sites,
  ) {}

  walksToStops(mode: RouteMode, place: LatLon, isLeaving: boolean): SiteTrips {
    if (this.walks.size > MOST_KEPT) this.walks.clear();
    let walks = this.walks.get(keyOf(place));
    if (!walks) this.walks.set(keyOf(place), (walks = [{}, {}]));
    return (walks[Number(isLeaving)][mode] ??= this.streets.trips(mode, place, this.stops, isLeaving, SHORT_WALK));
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
    const at = 2 * dock + Number(isLeaving);
    return (rides[at] ??= this.streets.trips('cycle', docks[dock], sites, isLeaving, { maxSeconds }).all());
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
