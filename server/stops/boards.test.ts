import { describe, expect, it } from 'vitest';

import { TripDescriptor } from '../feeds/gtfs-realtime/message';
import { NONE } from '../model/schedule';
import { boardsOf, type TestBoards } from '../testing/text-boards';
import { at, every, on } from '../testing/text-network';
import { gtfsOf, type TextOptions } from '../testing/timetable-text';

const load = (text: string, options?: TextOptions) => boardsOf([{ id: 'test', files: gtfsOf(text, options) }]);
const seconds = (time: string) => Date.parse(time.includes('T') ? time : on(time)) / 1000;
const departures = ({ stops, boards }: TestBoards, stop: string, time: string) =>
  boards.departures(stops.find(stop), seconds(time));
/** Without the year or the seconds. */
const board = (...args: Parameters<typeof departures>) =>
  departures(...args).map(({ line, departAt }) => `${line} ${departAt.slice(5, 16)}${departAt.slice(19)}`);
const lines = (...args: Parameters<typeof departures>) => departures(...args).map(({ line }) => line);

const { ADDED, CANCELED, DELETED } = TripDescriptor.ScheduleRelationship;
const SKIPPED = 1;
const update = (tripId: string, ...stopTimeUpdate: object[]) => ({ tripUpdate: { trip: { tripId }, stopTimeUpdate } });
const late = (tripId: string, minutes: number) =>
  update(tripId, { stopSequence: 1, departure: { delay: 60 * minutes } });
const off = (tripId: string, scheduleRelationship: number) => ({
  tripUpdate: { trip: { tripId, scheduleRelationship } },
});
const alert = (text: string, about: object) => ({
  alert: { informedEntity: [about], headerText: { translation: [{ text }] } },
});

describe('a board', () => {
  it('has the next 20 departures, within 24 hours', async () => {
    const network = await load(`${every(10, 8, 30, (time) => `1  A ${time(0)}  B ${time(5)}`)}
      2 [wednesday]  C 09:30  B 09:40`);
    expect(board(network, 'A', '09:00')).toHaveLength(20);
    expect(board(network, 'A', '09:00')[0]).toBe('1 06-01T09:00+01:00');
    expect(board(network, 'C', '09:29')).toEqual([]);
    expect(board(network, 'C', '09:30')).toEqual(['2 06-02T09:30+01:00']);
  });

  it('leaves out the last call and those with no pickup, and has both calls of a loop', async () => {
    const network = await load(`
      1  A 10:00  B 10:10
      2  A 10:00  B 10:11 (no pickup)  C 10:20
      3  A 10:00  B 10:12 (no drop-off)  C 10:20  B 10:30-10:32  A 10:40`);
    expect(board(network, 'B', '09:00')).toEqual(['3 06-01T10:12+01:00', '3 06-01T10:32+01:00']);
    expect(lines(network, 'A', '10:01')).toEqual(['1', '2', '3']);
  });

  it('counts a night from its service day, through both changes of the clocks', async () => {
    const network = await load(`
      N1 [saturday]  A 24:30  B 25:00
      N2 [saturday]  A 25:30  B 26:00
      N3 [sunday]  A 00:45  B 01:00
      N4 [sunday]  A 06:00  B 07:00`);
    expect(board(network, 'A', '2027-03-27T23:00Z')).toEqual([
      'N3 03-27T23:45+00:00',
      'N1 03-28T00:30+00:00',
      'N2 03-28T02:30+01:00',
      'N4 03-28T06:00+01:00',
    ]);
    expect(board(network, 'A', '2027-10-31T00:10+01:00')).toEqual([
      'N1 10-31T00:30+01:00',
      'N2 10-31T01:30+01:00',
      'N3 10-31T01:45+01:00',
      'N4 10-31T06:00+00:00',
    ]);
  });

  it('has each run of a repeated trip, and opens the one that was chosen', async () => {
    const files = { 'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\n1-1,10:00:00,10:30:00,600' };
    const network = await load('1  A 00:00  B 00:04  C 00:09', { files });
    const runs = departures(network, 'B', '09:00');
    expect(runs.map(({ departAt, headwayMin }) => `${departAt.slice(11, 16)} ${headwayMin}`)).toEqual([
      '10:04 10',
      '10:14 10',
      '10:24 10',
    ]);
    const open = (time: string) => network.boards.calls(network.stops.find('B'), '1-1', seconds(time), 0);
    expect(open('10:14')?.calls.map(({ name, at }) => `${name} ${at.slice(11, 16)}`)).toEqual([
      'A 10:10',
      'B 10:14',
      'C 10:19',
    ]);
    expect(open('10:14')?.position).toBe(1);
    expect(open('10:15')).toBeNull();
  });

  it('says what the vehicle shows at that stop, and what it takes to get on and off', async () => {
    const files = gtfsOf('1  A 10:00 (phone)  B 10:10 (request)  C 10:20 (no drop-off)  D 10:30');
    files['stop_times.txt'] = files['stop_times.txt']
      .replace('\r', ',stop_headsign\r')
      .replace('2,2\r', '2,2,Town centre\r');
    const network = await boardsOf([{ id: 'test', files }]);
    expect(departures(network, 'A', '09:00')).toMatchObject([{ headsign: 'Town centre', boarding: 'phone' }]);
    expect(departures(network, 'B', '09:00')).toMatchObject([{ headsign: 'D', boarding: 'ask' }]);
    const { calls = [] } = network.boards.calls(network.stops.find('A'), '1-1', seconds('10:00'), 0) ?? {};
    expect(calls.map(({ alighting }) => alighting)).toEqual([null, 'ask', 'no', null]);
  });

  it('shows a train that divides once before it does, and twice after', async () => {
    const files = {
      'transfers.txt': 'from_stop_id,to_stop_id,from_trip_id,to_trip_id,transfer_type\nC,C,Main-1,Part-1,4',
    };
    const network = await load(
      `Main [rail block=7]  A 10:00  C 10:20-10:22  D 10:40
       Part [rail]  C 10:24  F 10:50
       Back [rail block=7]  D 10:45  A 11:20`,
      { files },
    );
    expect(departures(network, 'A', '09:00')).toMatchObject([
      { headsign: 'D', onward: [{ at: 'C', headsign: 'F', divides: true }] },
    ]);
    expect(departures(network, 'C', '09:00')).toMatchObject([
      { headsign: 'D', onward: [] },
      { headsign: 'F', onward: [] },
    ]);
    await network.report([off('Part-1', CANCELED)]);
    expect(departures(network, 'A', '09:00')[0].onward).toEqual([]);
  });
});

describe('stops', () => {
  const places = { A: at(0), P1: { ...at(1), station: 'Central' }, P2: { ...at(1.05), station: 'Central' }, Z: at(9) };

  it('are listed nearest first, a station once, and only where something can be boarded', async () => {
    const network = await load(
      `1  A 10:00  P1 10:05  Z 10:30
       2  P2 10:03  A 10:09`,
      { places },
    );
    expect(network.stops.nearby(at(8), 10)).toMatchObject([
      { id: 'Central', lines: ['1', '2'], towards: null },
      { id: 'A', lines: ['1'], towards: 'Z', distanceM: expect.closeTo(8000, -2) },
    ]);
    expect(network.stops.nearby(at(80), 10)).toEqual([]);
    expect(lines(network, 'Central', '09:00')).toEqual(['2', '1']);
    expect(lines(network, 'P1', '09:00')).toEqual(['1']);
  });

  it('are one across feeds where they share an id or a trip, and each trip is shown once', async () => {
    const network = await boardsOf([
      {
        id: 'own',
        files: gtfsOf('E1  A 10:00  B 10:10  Z 10:30\nE2  C 11:00  Z 11:30', {
          places: { A: at(0), B: at(1), C: at(2), Z: at(9) },
        }),
      },
      {
        id: 'all',
        files: gtfsOf('E1  a 10:00  b 10:10  z 10:30\n7  a 10:05  C 10:15  B 10:50  z 11:00', {
          places: { a: at(0.02), b: at(1), C: at(2), B: at(5), z: at(9) },
        }),
      },
    ]);
    for (const id of ['A', 'a', 'all:a']) expect(lines(network, id, '09:00')).toEqual(['E1', '7']);
    expect(lines(network, 'C', '09:00')).toEqual(['7', 'E2']);
    expect(network.stops.nearby(at(0), 10).map(({ id }) => id)).toEqual(['A', 'B', 'C', 'all:B']);
    expect(lines(network, 'all:B', '09:00')).toEqual(['7']);
    expect(network.stops.find('own:a')).toBe(NONE);
  });
});

describe('live data on a board', () => {
  const TIMETABLE = `
    1  A 08:55  B 09:15  C 09:30
    2  A 09:02  B 09:20  C 09:35
    3  A 09:10  B 09:25  C 09:40
    4  A 09:20  B 09:40  C 09:50`;
  const news = (network: TestBoards, stop: string) =>
    departures(network, stop, '09:00')
      .filter(({ serviceDate }) => serviceDate === '2027-06-01')
      .map(({ line, delayMin, cancelled }) => `${line} ${cancelled ? 'cancelled' : delayMin}`);

  it('keeps a late bus until it has gone, in the place where it is expected, and lets its delay lapse', async () => {
    const network = await load(TIMETABLE);
    await network.report([late('1-1', 10), late('3-1', 0)]);
    expect(news(network, 'A')).toEqual(['2 null', '1 10', '3 0', '4 null']);
    network.clock.advance(6 * 60_000);
    expect(news(network, 'A')).toEqual(['2 null', '3 null', '4 null']);
  });

  it('shows a cancellation and a skipped call, and hides a deleted trip', async () => {
    const network = await load(TIMETABLE);
    await network.report([
      off('2-1', CANCELED),
      off('3-1', DELETED),
      update('4-1', { stopId: 'B', scheduleRelationship: SKIPPED }),
    ]);
    expect(news(network, 'A')).toEqual(['2 cancelled', '4 null']);
    expect(news(network, 'B')).toEqual(['1 null', '2 cancelled', '4 cancelled']);
  });

  it('gives the platform that a train has been moved to', async () => {
    const stops = [
      'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code',
      'S,Stow,55.6,-3,1,,',
      'P1,Stow,55.6,-3,0,S,1',
      'P2,Stow,55.6,-3,0,S,2',
      'B,B,55.7,-3,0,,',
    ].join('\n');
    const network = await load('T [rail]  P1 09:10  B 09:30', { files: { 'stops.txt': stops } });
    expect(departures(network, 'S', '09:00')[0].platform).toBe('1');
    await network.report([
      update('T-1', { stopSequence: 1, departure: { delay: 0 }, stopTimeProperties: { assignedStopId: 'P2' } }),
    ]);
    expect(departures(network, 'S', '09:00')[0].platform).toBe('2');
  });

  it('has an added trip, and opens it', async () => {
    const network = await load(TIMETABLE);
    const stopTimeUpdate = [
      { stopId: 'A', departure: { time: seconds('09:05') } },
      { stopId: 'C', arrival: { time: seconds('09:45') } },
    ];
    const trip = { tripId: 'extra', routeId: '4', startDate: '20270601', scheduleRelationship: ADDED };
    await network.report([{ tripUpdate: { trip, stopTimeUpdate } }]);
    expect(
      departures(network, 'A', '09:00')
        .slice(0, 3)
        .map(({ tripId }) => tripId),
    ).toEqual(['2-1', 'extra', '3-1']);
    expect(departures(network, 'C', '09:00')).toEqual([]);
    expect(network.boards.calls(network.stops.find('A'), 'extra', seconds('09:05'), 0)?.calls).toHaveLength(2);
  });

  it("gives a line's alert on its departures, and a stop's even when nothing leaves", async () => {
    const network = await load(TIMETABLE);
    await network.report([alert('Diverted.', { routeId: '3' }), alert('Lift broken.', { stopId: 'C' })]);
    expect(
      departures(network, 'A', '09:00')
        .slice(0, 2)
        .map(({ alerts }) => alerts),
    ).toEqual([[], ['Diverted.']]);
    const time = seconds('09:00');
    expect(network.boards.board(network.stops.find('C'), time, time)).toMatchObject({
      alerts: ['Lift broken.'],
      departures: [],
    });
  });
});
