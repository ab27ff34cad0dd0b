import type { Leg, LegPrice } from '@/lib/domain/journey/journey';
import type { Mode } from '@/lib/domain/mode';
import type { NamedPoint } from '@/lib/domain/places/place';

import { Bill } from '../../fares/bill';
import { FREE_LEG } from '../../fares/price-lines';
import { firstOpen, lastOpen, type Span } from '../../model/span';
import type { Travel } from '../../routing/streets/street-route';
import type { AccessEgress } from '../../routing/transit/request';
import { COST } from '../cost';

export type StreetLegMode = Exclude<Mode, 'bus' | 'rail'>;

/** A vehicle on offer, on one set of terms. */
export interface Service {
  mode: Exclude<StreetLegMode, 'walk'>;
  /** What its leg says of it. */
  facts?: Partial<
    Pick<Leg, 'stationId' | 'routeId' | 'line' | 'stepFree' | 'availabilityUnknown' | 'bookable' | 'hire'>
  >;
  operator?: { id: string; name: string; phone: string | null };
  /** Tells apart one operator's services at different hours. */
  rate?: string;
  /** When its leg may start. Any time, if absent. */
  hours?: readonly Span[];
  /** Boarding, unlocking or parking, which is a part of the leg's time. */
  handlingSec: number;
  /** Whether the traveller is driven, and needn't drive or pedal. */
  isDriven: boolean;
  /** Any effort that it takes beyond the usual. */
  botherSec?: number;
  /** A metered price, or else a fare. Without a time, each is as at the time asked for. */
  charge?(bill: Bill, leg: StreetLeg, departAt?: number): void;
  fare?(departAt?: number): LegPrice;
  /** What to add for ranking, where the price is not all known. Without it, a rate for the distance. */
  unknownPence?: number;
  bookBy?(departAt: number): number;
}

/** What will be one leg by street, before it has a time. Its seconds are whole minutes, so that the times shown add up. */
export interface StreetLeg extends Travel {
  from: NamedPoint;
  to: NamedPoint;
  /** Null on foot. */
  service: Service | null;
  /** Once a way back is chosen for its car: how long the car stands, and its whole use from here until it is back. */
  kept?: { staySec: number; whole: Travel };
}

export function priceOf(leg: StreetLeg, departAt: number): LegPrice {
  const { service } = leg;
  if (!service?.charge) return service?.fare?.(departAt) ?? FREE_LEG;
  return Bill.itemised((bill) => service.charge?.(bill, leg, departAt));
}

function signedPenceOf(leg: StreetLeg, service: Service): number {
  const bill = new Bill();
  service.charge?.(bill, leg);
  const fare = service.fare ? service.fare().pricePence : 0;
  if (bill.isWhole && fare !== null) return bill.pence + fare;
  return -Math.ceil(bill.pence + (service.unknownPence ?? (COST.unknownPence.km * (1 + leg.distanceM)) / 1000));
}

/** A way over the streets between a door and a stop, or two doors: a walk, or one vehicle with the walks to and from it. */
export class StreetPath implements AccessEgress {
  readonly seconds: number;
  readonly effortSec: number;
  readonly vehicles: number;
  /** Worked out when first wanted. It is below 0 where it is a guess. */
  private signedPence: number | null = null;

  constructor(
    readonly stop: number,
    /** The time to change from a ride onto its vehicle, which comes before its legs. */
    readonly changeSec: number,
    readonly before: StreetLeg | null,
    readonly vehicle: StreetLeg | null,
    readonly after: StreetLeg | null,
  ) {
    const service = vehicle?.service;
    const walkSec = (before?.seconds ?? 0) + (after?.seconds ?? 0);
    this.seconds = changeSec + walkSec + (vehicle?.seconds ?? 0);
    this.vehicles = service ? 1 : 0;
    this.effortSec = walkSec;
    if (service)
      this.effortSec += COST.arrangingSec + (service.botherSec ?? 0) + (service.isDriven ? 0 : vehicle.seconds);
  }

  get mode(): StreetLegMode {
    return this.vehicle?.service?.mode ?? 'walk';
  }

  get legs(): StreetLeg[] {
    return [this.before, this.vehicle, this.after].filter((leg) => leg !== null);
  }

  get pence(): number {
    return Math.abs(this.price());
  }

  get isPriced(): boolean {
    return this.price() >= 0;
  }

  firstStart(instant: number): number {
    return firstOpen(this.vehicle?.service?.hours, instant + this.untilVehicleSec) - this.untilVehicleSec;
  }

  lastStart(instant: number): number {
    return lastOpen(this.vehicle?.service?.hours, instant + this.untilVehicleSec) - this.untilVehicleSec;
  }

  private price(): number {
    const { vehicle } = this;
    return (this.signedPence ??= vehicle?.service ? signedPenceOf(vehicle, vehicle.service) : 0);
  }

  private get untilVehicleSec(): number {
    return this.changeSec + (this.before?.seconds ?? 0);
  }
}
