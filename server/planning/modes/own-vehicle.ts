import type { NamedPoint } from '@/lib/domain/places/place';

import { NONE } from '../../model/schedule';
import type { TravelLimit } from '../../routing/streets/street-route';
import type { Offered } from '../streets/fan';
import type { Service } from '../streets/street-path';
import type { StreetSearch } from '../streets/street-search';

interface OwnVehicle {
  limit: TravelLimit;
  /** Its paths while the traveller has it with them. */
  fromDoor(): Offered[];
  serviceTo(destination: NamedPoint): Service;
}

/** A car or bike sets out from the door, unless it is parked somewhere. It is then fetched, on the way to the door. */
export function ownVehiclePaths(search: StreetSearch, mode: 'car' | 'cycle', vehicle: OwnVehicle): Offered[] {
  const { parked, network, from, to } = search.request;
  if (parked?.mode !== mode) return vehicle.fromDoor();
  if (search.end === 'access' && !search.isDoorToDoor) return [];

  const { lat, lon } = parked;
  const name = network.parking.siteAt(parked)?.name ?? `Your ${mode === 'car' ? 'car' : 'bike'}`;
  const place = lat === from.lat && lon === from.lon ? from : { name, lat, lon };
  const route = network.streets.route(mode === 'car' ? 'drive' : 'cycle', place, to, vehicle.limit);
  if (!route) return [];
  const service = vehicle.serviceTo(to);
  if (search.isDoorToDoor) {
    return search.nearDoor([place]).map(({ walk }) => search.path(NONE, walk, search.leg(service, place, to, route)));
  }
  const leg = search.leg(service, to, place, route);
  return [search.thenOnFoot(null, leg, place, search.walksFrom(place))];
}
