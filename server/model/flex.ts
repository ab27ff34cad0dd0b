import type { LatLon } from '@/lib/domain/geo';
import type { Polygons } from '@/lib/domain/region/boundaries';

export interface DrtStop extends LatLon {
  id: string;
  name: string;
}

/** Where a service calls: anywhere in a zone, or at any of some stops. */
export interface DrtPlace {
  /** The feed's id for the location, location group or stop. */
  id: string;
  zone: Polygons | null;
  stops: DrtStop[];
}

export interface BookingRule {
  noticeMin: number;
  /** "By 16:00 the day before". Where `countedDays` names a service, only its days count. */
  deadline: { daysBefore: number; timeSec: number; countedDays: number | null } | null;
  phone: string | null;
}

export interface DrtCall {
  place: DrtPlace;
  /** From the start of the service day, so they may be past 24:00. */
  fromSec: number;
  untilSec: number;
  /** A call at a set time, which a timetable already describes. */
  isTimed: boolean;
  picksUp: boolean;
  dropsOff: boolean;
  pickupRule: BookingRule | null;
  dropOffRule: BookingRule | null;
}

export interface DrtTrip {
  id: string;
  feedId: string;
  route: { id: string; name: string };
  operator: { id: string; name: string; phone: string | null };
  /** An index into the schedule's services. */
  service: number;
  /** A ride is planned to take the direct drive times `factor`, plus `offsetSec`. */
  duration: { factor: number; offsetSec: number };
  /** A passenger is picked up at one, and set down at any later one. */
  calls: DrtCall[];
}

/** The demand responsive services of one GTFS-Flex feed, as plain data. */
export interface FlexFeed {
  trips: DrtTrip[];
}
