import { distanceM } from '@/lib/domain/geo';

import { LINES } from './lines';
import { type OperatorKey, OPERATORS, type TimetableOperator, TRAIN } from './operators';
import { BENDS, BUS_STOPS, type Place, STATIONS } from './places';

/** A point on a line's route. */
export interface Waypoint {
  place: Place;
  calls: boolean;
}

export interface Line {
  id: string;
  name: string;
  operatorKey: OperatorKey;
  operator: TimetableOperator;
  everyMin: number;
  /** Minutes into the service day. */
  firstMin: number;
  lastMin: number;
  route: Waypoint[];
}

export interface Call {
  place: Place;
  /** From the start of the route. */
  km: number;
  minutes: number;
}

const STARTING_KM = 2;

function minutesOf(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function waypointOf(text: string, stops: Map<string, Place>): Waypoint {
  const passed = /^\((.+)\)$/.exec(text)?.[1];
  const place = passed ? (stops.get(passed) ?? BENDS.get(passed) ?? BUS_STOPS.get(passed)) : stops.get(text);
  if (!place) throw new Error(`The sample network has no place called ${text}.`);
  return { place, calls: !passed };
}

function lineOf(operatorKey: OperatorKey, paragraph: string): Line {
  const [heading, ...route] = paragraph.trim().split('\n');
  const [name, every, hours] = heading.split(' | ');
  const [firstMin, lastMin] = hours.split('-').map(minutesOf);
  const operator: TimetableOperator = OPERATORS[operatorKey];
  const stops = operator.routeType === TRAIN ? STATIONS : BUS_STOPS;
  return {
    id: `${operatorKey}-${name.toLowerCase().replaceAll(' ', '-')}`,
    name,
    operatorKey,
    operator,
    everyMin: Number(every),
    firstMin,
    lastMin,
    route: route
      .join(' ')
      .split(',')
      .map((text) => waypointOf(text.trim(), stops)),
  };
}

export function sampleLines(): Line[] {
  return Object.entries(LINES).flatMap(([key, text]) =>
    text.split('\n\n').map((paragraph) => lineOf(key as OperatorKey, paragraph)),
  );
}

/** Running times follow from the distance between calls. */
export function callsAlong(route: readonly Waypoint[], operator: TimetableOperator): Call[] {
  const [startingKmh, cruisingKmh] = operator.kmh;
  const calls: Call[] = [{ place: route[0].place, km: 0, minutes: 0 }];
  let km = 0;
  for (let i = 1; i < route.length; i++) {
    km += distanceM(route[i - 1].place, route[i].place) / 1000;
    if (!route[i].calls) continue;
    const previous = calls[calls.length - 1];
    const startingKm = Math.min(STARTING_KM, km - previous.km);
    const hours = startingKm / startingKmh + (km - previous.km - startingKm) / cruisingKmh;
    calls.push({ place: route[i].place, km, minutes: previous.minutes + Math.max(2, Math.round(hours * 60)) });
  }
  return calls;
}
