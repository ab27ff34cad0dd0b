import Papa from 'papaparse';

import type { Files, Point } from './journeys';

const STOP_GAP_M = 350;
const METRES_PER_SEC = 5.5;

/** Corners in hundreds of metres, the minutes between buses, and the stop at which each waits five minutes. */
const LINES: Record<string, { corners: string; everyMin: number; waitsAt?: number }> = {
  circle: { corners: '0,0 20,0 20,15 0,15 0,0', everyMin: 12, waitsAt: 9 },
  lollipop: { corners: '0,0 0,-25 8,-33 0,-41 -8,-33 0,-25 0,0', everyMin: 20 },
  eight: { corners: '0,0 -30,20 -30,0 0,20 0,0', everyMin: 30, waitsAt: 12 },
  spur: { corners: '0,0 30,-10 30,-24 30,-10 60,-10', everyMin: 60, waitsAt: 13 },
  back: { corners: '60,-10 30,-10 30,-24 30,-10 0,0', everyMin: 60 },
  twice: { corners: '0,0 -15,-8 -25,-8 -25,-16 -15,-16 -15,-8 -25,-8 -45,-8', everyMin: 15 },
  country: { corners: '0,0 10,40 -5,80 20,130', everyMin: 60, waitsAt: 20 },
  home: { corners: '20,130 -5,80 10,40 0,0', everyMin: 60 },
};

const degrees = ([east, north]: Point): [number, number] => [55.6 + north / 111_200, -3.2 + east / 62_820];
const clock = (minutes: number): string => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}:00`;

/** A made-up town whose routes loop, cross themselves, double back and wait on the way. Its times are whole minutes. */
export function awkwardTown(): Files {
  const tables: Record<string, object[]> = { stops: [], routes: [], trips: [], stop_times: [], shapes: [] };
  for (const [line, { corners: text, everyMin, waitsAt = Infinity }] of Object.entries(LINES)) {
    const corners = text.split(' ').map((pair) => pair.split(',').map((hundreds) => 100 * Number(hundreds)) as Point);
    const calls = [{ point: corners[0], metres: 0 }];
    corners.slice(1).forEach(([east, north], index) => {
      const [[fromEast, fromNorth], { metres }] = [corners[index], calls[calls.length - 1]];
      const lengthM = Math.hypot(east - fromEast, north - fromNorth);
      const count = Math.round(lengthM / STOP_GAP_M);
      for (let step = 1; step <= count; step++) {
        const share = step / count;
        calls.push({
          point: [fromEast + share * (east - fromEast), fromNorth + share * (north - fromNorth)],
          metres: metres + share * lengthM,
        });
      }
    });
    const idOf = (point: Point): string => point.map(Math.round).join('/');
    for (const { point } of calls)
      tables.stops.push({
        stop_id: idOf(point),
        stop_name: idOf(point),
        stop_lat: degrees(point)[0],
        stop_lon: degrees(point)[1],
      });
    corners
      .map(degrees)
      .forEach(([lat, lon], index) =>
        tables.shapes.push({ shape_id: line, shape_pt_lat: lat, shape_pt_lon: lon, shape_pt_sequence: index }),
      );
    tables.routes.push({ route_id: line, agency_id: 'town', route_short_name: line, route_type: 3 });
    for (let startMin = 7 * 60; startMin < 13 * 60; startMin += everyMin) {
      const trip_id = `${line}-${startMin}`;
      tables.trips.push({ trip_id, route_id: line, service_id: 'all', shape_id: line });
      calls.forEach(({ point, metres }, index) => {
        const arriveMin = startMin + Math.round(metres / METRES_PER_SEC / 60) + (index > waitsAt ? 5 : 0);
        const times = {
          arrival_time: clock(arriveMin),
          departure_time: clock(arriveMin + (index === waitsAt ? 5 : 0)),
        };
        tables.stop_times.push({ trip_id, stop_id: idOf(point), stop_sequence: index, ...times });
      });
    }
  }
  tables.stops = [...new Map(tables.stops.map((stop) => [Object.values(stop)[0], stop])).values()];
  return {
    ...Object.fromEntries(Object.entries(tables).map(([name, rows]) => [`${name}.txt`, Papa.unparse(rows)])),
    'agency.txt':
      'agency_id,agency_name,agency_url,agency_timezone,agency_noc\ntown,Town Buses,https://example.org,Europe/London,TOWN',
    'calendar_dates.txt': 'service_id,date,exception_type\nall,20270601,1',
  };
}
