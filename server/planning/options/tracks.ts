import polyline from '@mapbox/polyline';

import type { Leg } from '@/lib/domain/journey/journey';
import type { CouncilArea } from '@/lib/domain/region/council-area';

import { ridePath } from '../../model/ride-path';
import type { PathPoint } from '../../routing/streets/street-route';
import type { Ride } from '../../routing/transit/request';
import { type Hop, STREET_MODE } from '../passages/passage';
import type { Search } from '../search';

/** The line that a leg draws on the map. */
export interface Track extends Pick<Leg, 'polyline' | 'estimated'> {
  areas: CouncilArea[];
}

/** Works out each track once, as the departures of a way all share theirs. */
export class Tracks {
  private readonly known = new Map<object | string, Track>();

  constructor(private readonly search: Search) {}

  ofRide({ trip, fromPosition, toPosition }: Ride): Track {
    const { schedule } = this.search.network;
    const key = `${schedule.trips.firstCall[trip]} ${fromPosition} ${toPosition}`;
    return this.kept(key, false, () => ridePath(schedule, trip, fromPosition, toPosition));
  }

  /** A change that a feed allows may have no walk that the streets know of. It is then drawn straight. */
  ofHop({ mode, from, to }: Hop): Track {
    const route = this.search.route(STREET_MODE[mode], from, to);
    const straight = (): PathPoint[] => [from, to].map(({ lat, lon }) => [lat, lon]);
    return route ? this.kept(route, route.estimated, () => route.path()) : this.trackOf(straight(), true);
  }

  private kept(key: object | string, estimated: boolean, path: () => PathPoint[]): Track {
    let track = this.known.get(key);
    if (!track) this.known.set(key, (track = this.trackOf(path(), estimated)));
    return track;
  }

  private trackOf(path: PathPoint[], estimated: boolean): Track {
    const areas = this.search.network.region.areasAlong(path.map(([lat, lon]) => ({ lat, lon })));
    return { polyline: polyline.encode(path), estimated, areas };
  }
}
