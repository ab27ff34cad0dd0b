import { haversineM } from '@/lib/domain/geo';

import { ANY_AREA, type Clause, type Days, type Fares, type RouteClass, type TimeClause } from '../../model/fares';
import { dateOfDay, runsOn, type Schedule, spanOf, weekdayBit } from '../../model/schedule';
import { serviceDayAt, serviceDayStart } from '../../model/service-day';
import { Memo } from '../memo';
import { unionOf } from './ascending';
import { conditionsOfTariff } from './tariff-conditions';

/** A train may run through a station that is no further than this out of the straight line between two of its calls. */
const PASSING_DETOUR = 1.25;
const MAX_POSITIONS = 1024;
export const NOTHING_MET: readonly number[] = [];

/** The conditions that one end of a ride meets, ascending. */
interface MetAtEnd {
  /** They count where the leg starts or ends here. */
  asLegEnd: readonly number[];
  always: readonly number[];
}

const NOTHING_AT_END: MetAtEnd = { asLegEnd: NOTHING_MET, always: NOTHING_MET };

type Numbered<Kind extends Clause['kind']> = { condition: number; clause: Extract<Clause, { kind: Kind }> }[];

function conditionsOf(clauses: readonly { condition: number }[]): readonly number[] {
  return [...new Set(clauses.map(({ condition }) => condition))];
}

function isOn({ services }: Schedule, days: Days, day: number): boolean {
  if (typeof days === 'number') return runsOn(services, days, day);
  const monthDay = Number(dateOfDay(day).slice(5).replace('-', ''));
  return days.some(({ firstDay, lastDay, fromMonthDay: from, toMonthDay: to, weekdays }) => {
    const isInSeason = from <= to ? monthDay >= from && monthDay <= to : monthDay >= from || monthDay <= to;
    return day >= firstDay && day <= lastDay && isInSeason && (weekdays & weekdayBit(day)) !== 0;
  });
}

/** The clauses about departures, or about arrivals. They change only at a few times of day, and at a few places. */
class EndClauses {
  private readonly changeSecs: Int32Array;
  private readonly areas: Set<number>;
  private readonly met = new Memo<number, MetAtEnd>();

  constructor(
    private readonly fares: Fares,
    private readonly schedule: Schedule,
    private readonly clauses: Numbered<'time'>,
  ) {
    const secs = clauses.flatMap(({ clause }) => [clause.startSec, clause.endSec]).filter(Number.isFinite);
    this.changeSecs = Int32Array.from(new Set([0, ...secs])).sort();
    this.areas = new Set(clauses.map(({ clause }) => clause.area).filter((area) => area !== ANY_AREA));
  }

  at(place: number, instant: number): MetAtEnd {
    if (this.clauses.length === 0) return NOTHING_AT_END;
    const { timeZone, places } = this.fares;
    const day = serviceDayAt(timeZone, instant);
    const sec = instant - serviceDayStart(timeZone, day);
    const named = this.areas.size > 0 && places[place].some((area) => this.areas.has(area)) ? place : 0;
    const key = (day * this.changeSecs.length + spanOf(this.changeSecs, sec)) * places.length + named;
    return this.met.get(key) ?? this.met.keep(key, this.judge(places[named], day, sec));
  }

  private judge(areas: readonly number[], day: number, sec: number): MetAtEnd {
    const met = this.clauses.filter(
      ({ clause: { area, startSec, endSec, days } }) =>
        sec >= startSec &&
        sec < endSec &&
        (area === ANY_AREA || areas.includes(area)) &&
        isOn(this.schedule, days, day),
    );
    const isOfLeg = ({ at }: TimeClause): boolean => at === 'start' || at === 'end';
    return {
      asLegEnd: conditionsOf(met.filter(({ clause }) => isOfLeg(clause))),
      always: conditionsOf(met.filter(({ clause }) => !isOfLeg(clause))),
    };
  }
}

/** Says which of the conditions in one route class's tariffs a ride meets. */
export class ClassConditions {
  readonly departures: EndClauses;
  readonly arrivals: EndClauses;
  readonly ofOperator: readonly number[];
  private readonly ofCourse: Numbered<'calls_in' | 'may_pass'>;
  private readonly ofTrips: Numbered<'trip'>;
  private readonly namedTrips: Set<number>;
  private readonly metByHop = new Memo<number, readonly number[]>();
  private readonly metByCourse = new Memo<number, readonly number[]>();

  constructor(
    private readonly fares: Fares,
    private readonly schedule: Schedule,
    { tariffs, operatorId }: RouteClass,
  ) {
    const all = [...new Set(tariffs.flatMap((tariff) => [...conditionsOfTariff(fares, tariff).all]))]
      .sort((a, b) => a - b)
      .flatMap((condition) => fares.conditions[condition].map((clause) => ({ condition, clause })))
      .filter(({ clause }) => !('operatorIds' in clause) || (clause.operatorIds?.includes(operatorId) ?? true));
    const ofKind = <Kind extends Clause['kind']>(...kinds: Kind[]): Numbered<Kind> =>
      all.filter(({ clause }) => (kinds as string[]).includes(clause.kind)) as Numbered<Kind>;
    const at = (...ends: TimeClause['at'][]): EndClauses =>
      new EndClauses(
        fares,
        schedule,
        ofKind('time').filter(({ clause }) => ends.includes(clause.at)),
      );
    this.departures = at('start', 'boarding');
    this.arrivals = at('end', 'alighting');
    this.ofOperator = conditionsOf(ofKind('operator'));
    this.ofCourse = ofKind('calls_in', 'may_pass');
    this.ofTrips = ofKind('trip');
    this.namedTrips = new Set(this.ofTrips.flatMap(({ clause }) => [...clause.trips]));
  }

  /** By the calls from `firstCall` to `lastCall`. */
  along(firstCall: number, lastCall: number): readonly number[] {
    if (this.ofCourse.length === 0) return NOTHING_MET;
    const key = firstCall * MAX_POSITIONS + lastCall - firstCall;
    const known = this.metByCourse.get(key);
    if (known) return known;
    const { stop } = this.schedule.calls;
    let met = NOTHING_MET;
    for (let call = firstCall; call < lastCall; call++) met = unionOf(met, this.onHop(stop[call], stop[call + 1]));
    return this.metByCourse.keep(key, met);
  }

  onTrip(trip: number, departAt: number): readonly number[] {
    if (!this.namedTrips.has(trip)) return NOTHING_MET;
    const day = serviceDayAt(this.fares.timeZone, departAt);
    return conditionsOf(
      this.ofTrips.filter(({ clause }) => clause.trips.has(trip) && isOn(this.schedule, clause.days, day)),
    );
  }

  private onHop(from: number, to: number): readonly number[] {
    const { stops } = this.schedule;
    const key = from * stops.count + to;
    const known = this.metByHop.get(key);
    if (known) return known;
    const { places, placeOfStop } = this.fares;
    const areas = [...places[placeOfStop[from]], ...places[placeOfStop[to]]];
    const awayM = (stop: number, lat: number, lon: number): number =>
      haversineM(stops.lat[stop], stops.lon[stop], lat, lon);
    const straightM = awayM(from, stops.lat[to], stops.lon[to]);
    const met = this.ofCourse.filter(({ clause }) => {
      if (clause.kind === 'calls_in') return areas.includes(clause.area);
      const [beforeM, afterM] = [awayM(from, clause.lat, clause.lon), awayM(to, clause.lat, clause.lon)];
      return Math.max(beforeM, afterM) < straightM && beforeM + afterM < straightM * PASSING_DETOUR;
    });
    return this.metByHop.keep(key, conditionsOf(met));
  }
}
