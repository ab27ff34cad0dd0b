// Reads a GTFS feed's trips and their roads with none of the server's code, so that what it drives can judge the server.
import Papa from 'papaparse';

export type Files = Record<string, string>;
type Row = Record<string, string>;

/** Metres east and north. */
export type Point = [number, number];

export interface Journey {
  id: string;
  line: string;
  routeId: string;
  operator: string;
  /** Points about ten metres apart. */
  road: Point[];
  /** `at` is an index into `road`, and times count from the start of the day. */
  calls: { stopId: string; at: number; arrive: number; depart: number }[];
}

const STEP_M = 10;
const M_PER_DEGREE = 111_200;

export const gap = (a: Point, b: Point): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export class Plane {
  private readonly eastM: number;

  constructor(lat: number) {
    this.eastM = M_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  }

  point(lat: string, lon: string): Point {
    return [Number(lon) * this.eastM, Number(lat) * M_PER_DEGREE];
  }

  degrees([east, north]: Point): { lat: number; lon: number } {
    return { lat: Math.fround(north / M_PER_DEGREE), lon: Math.fround(east / this.eastM) };
  }
}

function groupsOf(rows: Row[], key: string, order: string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) (groups.get(row[key]) ?? groups.set(row[key], []).get(row[key]))?.push(row);
  for (const group of groups.values()) group.sort((a, b) => Number(a[order]) - Number(b[order]));
  return groups;
}

function evenly(corners: Point[]): Point[] {
  const road = [corners[0]];
  let owedM = STEP_M;
  corners.slice(1).forEach((to, index) => {
    const [from, lengthM] = [corners[index], gap(corners[index], to)];
    for (; owedM <= lengthM; owedM += STEP_M)
      road.push([0, 1].map((axis) => from[axis] + ((to[axis] - from[axis]) * owedM) / lengthM) as Point);
    owedM -= lengthM;
  });
  return road;
}

/** The points of a road, in order, that are nearest in all to some stops. */
function stopsAlong(road: Point[], stops: Point[]): number[] {
  let least = new Float64Array(road.length);
  const choices = stops.map((stop) => {
    const [next, choice] = [new Float64Array(road.length), new Int32Array(road.length)];
    road.forEach((point, at) => {
      const here = least[at] + Math.abs(point[0] - stop[0]) + Math.abs(point[1] - stop[1]);
      const isBetter = at === 0 || here < next[at - 1];
      next[at] = isBetter ? here : next[at - 1];
      choice[at] = isBetter ? at : choice[at - 1];
    });
    least = next;
    return choice;
  });
  let at = road.length - 1;
  return choices
    .toReversed()
    .map((choice) => (at = choice[at]))
    .reverse();
}

/** The trips of a date that have a time at every call, in order of starting. */
export function journeysOn(files: Files, date: string): { journeys: Journey[]; plane: Plane } {
  const rows = (name: string): Row[] => Papa.parse<Row>((files[name] ?? '').trim(), { header: true }).data;
  const byId = (name: string, key: string): Map<string, Row> => new Map(rows(name).map((row) => [row[key], row]));
  const [stops, routes, agencies] = [
    byId('stops.txt', 'stop_id'),
    byId('routes.txt', 'route_id'),
    byId('agency.txt', 'agency_id'),
  ];
  const day = date.replaceAll('-', '');
  const weekday = new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' }).toLowerCase();
  const services = new Set(
    rows('calendar.txt').flatMap((row) =>
      row[weekday] === '1' && row.start_date <= day && day <= row.end_date ? row.service_id : [],
    ),
  );
  for (const row of rows('calendar_dates.txt'))
    if (row.date === day) services[row.exception_type === '1' ? 'add' : 'delete'](row.service_id);

  const plane = new Plane(Number([...stops.values()][0].stop_lat));
  const shapes = groupsOf(rows('shapes.txt'), 'shape_id', 'shape_pt_sequence');
  const times = groupsOf(rows('stop_times.txt'), 'trip_id', 'stop_sequence');
  const seconds = (time: string): number => time.split(':').reduce((sum, part) => 60 * sum + Number(part), 0);
  const laid = new Map<string, { road: Point[]; at: number[] }>();

  const journeys = rows('trips.txt').flatMap((trip): Journey[] => {
    const calls = times.get(trip.trip_id) ?? [];
    if (!services.has(trip.service_id) || calls.length < 2 || calls.some((call) => !call.departure_time)) return [];
    const key = `${trip.shape_id} ${calls.map((call) => call.stop_id).join()}`;
    let course = laid.get(key);
    if (!course) {
      const points = calls.map(({ stop_id }) =>
        plane.point(stops.get(stop_id)!.stop_lat, stops.get(stop_id)!.stop_lon),
      );
      const drawn = evenly(
        shapes.get(trip.shape_id)?.map((row) => plane.point(row.shape_pt_lat, row.shape_pt_lon)) ?? points,
      );
      // A shape that is cut short is no road to drive on.
      const road = points.every((stop) => drawn.some((point) => gap(stop, point) < 500)) ? drawn : evenly(points);
      laid.set(key, (course = { road, at: stopsAlong(road, points) }));
    }
    const route = routes.get(trip.route_id)!;
    const agency = agencies.get(route.agency_id);
    return [
      {
        id: trip.trip_id,
        line: route.route_short_name,
        routeId: route.route_id,
        operator: agency?.agency_noc ?? agency?.agency_id ?? '',
        road: course.road,
        calls: calls.map((call, index) => ({
          stopId: call.stop_id,
          at: course.at[index],
          arrive: seconds(call.arrival_time),
          depart: seconds(call.departure_time),
        })),
      },
    ];
  });
  return { journeys: journeys.sort((a, b) => a.calls[0].depart - b.calls[0].depart), plane };
}
