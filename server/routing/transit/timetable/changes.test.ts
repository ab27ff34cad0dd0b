import { describe, expect, it } from 'vitest';

import { TextRouter } from '../../../testing/text-router';
import { scheduleOf } from '../../../testing/timetable-text';
import { buildTimetable } from './build-timetable';
import { PatternKind } from './timetable';

const ARRIVE = { timeType: 'arrive' } as const;

function transfers(...rows: string[]) {
  const header =
    'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id';
  return {
    files: {
      'transfers.txt': [
        header,
        ...rows.map((row) => [...row.split(','), ...Array(8).fill('')].slice(0, 8).join()),
      ].join('\n'),
    },
  };
}

describe('the time to change', () => {
  /** After a bus gets to B at 10:20, something leaves `stop` for D every minute. Which can be caught? */
  async function minutesToChange(tags: string, stop: string, options: Parameters<typeof TextRouter.of>[1] = {}) {
    const onward = Array.from(
      { length: 15 },
      (_, minute) => `2 [${tags}]  ${stop} 10:${20 + minute}  D 11:${20 + minute}`,
    );
    const network = await TextRouter.of(['1  A 10:00  B 10:20', ...onward].join('\n'), options);
    const arrival = network.bestTime('A', 'D', '10:00', { limit: network.instant('12:00') });
    return arrival && (arrival - network.instant('11:20')) / 60;
  }

  it('is 2 minutes, or 5 onto a train, after any walk', async () => {
    expect(await minutesToChange('bus', 'B')).toBe(2);
    expect(await minutesToChange('tram', 'B')).toBe(2);
    expect(await minutesToChange('rail', 'B')).toBe(5);
    expect(await minutesToChange('rail', 'C', { walks: [['B', 'C', 4]] })).toBe(9);
    expect(await minutesToChange('bus', 'C')).toBeNull();
  });

  it.each([
    ['its own time', ['B,B,2,600'], 10],
    ['a shorter time', ['B,B,2,60'], 1],
    ['that the train waits', ['B,B,1'], 0],
    ['that nobody may change', ['B,B,3'], null],
    ['a time for these routes', ['B,B,2,600', 'B,B,2,180,1,2'], 3],
    ['a time for other routes', ['B,B,2,60,2,1'], 5],
    ['that one trip waits', ['B,B,3', 'B,B,1,,,,1-1,2-8'], 7],
  ])('follows a feed that states %s', async (_, rows, minutes) => {
    expect(await minutesToChange('rail', 'B', transfers(...rows))).toBe(minutes);
  });

  it("crosses a station without a footpath, in the station's own time if it has one", async () => {
    const places = {
      B: { lat: 55.6, lon: -2.8, station: 'Interchange' },
      C: { lat: 55.6005, lon: -2.8, station: 'Interchange' },
    };
    expect(await minutesToChange('bus', 'C', { places })).toBe(3);
    expect(await minutesToChange('bus', 'C', { places, ...transfers('Interchange,Interchange,2,420') })).toBe(7);
  });

  it('never takes two footpaths in a row', async () => {
    const timetable = `
      1  A 10:00  B 10:20
      2  C 11:00  D 11:20
      3  M 08:00  A 08:10`;
    const network = await TextRouter.of(timetable, {
      walks: [
        ['B', 'M', 1],
        ['M', 'C', 1],
      ],
    });
    expect(network.plan('A', 'D', '10:00')).toEqual([]);
  });
});

describe('in a town', () => {
  // Line 1 runs past A1 to A7 and line 2 past B1 to B7. Every A is a walk from every B, and A4 and B4 are closest.
  const NUMBERS = [1, 2, 3, 4, 5, 6, 7];
  const walks = NUMBERS.flatMap((a) =>
    NUMBERS.map((b): [string, string, number] => [`A${a}`, `B${b}`, 1 + Math.abs(a - 4) + Math.abs(b - 4)]),
  );
  const timetable = (rule: string) => `
    1  Home 10:00  ${NUMBERS.map((n) => `A${n} 10:1${n}`).join('  ')}
    2  ${NUMBERS.map((n) => `B${n} 10:3${n}${n > 1 ? rule : ''}`).join('  ')}  Work 11:00`;

  it('changes where two lines come closest', async () => {
    const network = await TextRouter.of(timetable(''), { walks });
    expect(network.plan('Home', 'Work', '10:00')).toEqual(['Home 10:00 ~ 1 ~ A4 ~ walk ~ B4 ~ 2 ~ Work 11:00']);
  });

  it('walks past nearer stops at which nobody may board', async () => {
    const network = await TextRouter.of(timetable(' (no pickup)'), { walks });
    expect(network.plan('Home', 'Work', '10:00')).toEqual(['Home 10:00 ~ 1 ~ A4 ~ walk ~ B1 ~ 2 ~ Work 11:00']);
  });
});

describe('where to change', () => {
  it.each([
    ['10:00', {}],
    ['12:00', ARRIVE],
  ])('is Waverley with 9 minutes, and not Haymarket with 5, from %s', async (when, rest) => {
    const network = await TextRouter.of(`
      Fife [rail]     Kirkcaldy 10:00  Haymarket 10:40  Waverley 10:44
      Through [rail]  Haymarket 10:45  Waverley 10:49-10:53  Dunbar 11:15`);
    expect(network.plan('Kirkcaldy', 'Dunbar', when, rest)).toEqual([
      'Kirkcaldy 10:00 ~ Fife ~ Waverley ~ Through ~ Dunbar 11:15',
    ]);
  });

  it('is not past the junction and back', async () => {
    const network = await TextRouter.of(`
      Fife [rail]     Kirkcaldy 10:00  Haymarket 10:40  Waverley 10:44
      Glasgow [rail]  Waverley 11:10  Haymarket 11:14  Linlithgow 11:30`);
    expect(network.plan('Kirkcaldy', 'Linlithgow', '12:00', ARRIVE)).toEqual([
      'Kirkcaldy 10:00 ~ Fife ~ Haymarket ~ Glasgow ~ Linlithgow 11:30',
    ]);
  });

  it('is at a shared stop, and not down the road, when both leave ample time', async () => {
    const timetable = `
      1  A 10:00  B 10:10  C 10:20
      2  C 10:40  Near B 10:50  D 11:00`;
    const network = await TextRouter.of(timetable, { walks: [['B', 'Near B', 4]] });
    expect(network.plan('A', 'D', '10:00')).toEqual(['A 10:00 ~ 1 ~ C ~ 2 ~ D 11:00']);
  });
});

describe('staying aboard', () => {
  const throughBus = (first: string, second: string) => `
    X62 [${first}]  Peebles 10:00  Galashiels 10:50
    67 [${second}]  Galashiels 10:50  Melrose 11:00`;
  const THROUGH = ['Peebles 10:00 ~ X62 + 67 ~ Melrose 11:00'];

  it('along a block is no change, and takes no time', async () => {
    const network = await TextRouter.of(throughBus('block=7', 'block=7'));
    expect(network.plan('Peebles', 'Melrose', '10:00')).toEqual(THROUGH);
    expect(network.plan('Peebles', 'Melrose', '11:00', ARRIVE)).toEqual(THROUGH);
    expect(network.journeys('Peebles', 'Melrose', '10:00')[0].patterns).toHaveLength(1);
  });

  it('needs both trips to run that day', async () => {
    const network = await TextRouter.of(throughBus('block=7', 'block=7 saturday'));
    expect(network.plan('Peebles', 'Melrose', '10:00')).toEqual([]);
    expect(network.plan('Peebles', 'Melrose', '2027-06-05 10:00')).toEqual(THROUGH);
  });

  it('is allowed or forbidden by a transfer rule', async () => {
    const allowed = await TextRouter.of(throughBus('bus', 'bus'), transfers(',,4,,,,X62-1,67-1'));
    const forbidden = await TextRouter.of(throughBus('block=7', 'block=7'), transfers(',,5,,,,X62-1,67-1'));
    expect(allowed.plan('Peebles', 'Melrose', '10:00')).toEqual(THROUGH);
    expect(forbidden.plan('Peebles', 'Melrose', '10:00')).toEqual([]);
  });

  it('does not last through a long layover, or an empty run to another town', async () => {
    const network = await TextRouter.of(`
      1 [block=7]  A 10:00  B 10:20
      2 [block=7]  B 11:00  C 11:20
      3 [block=7]  D 11:30  E 11:50`);
    expect(network.plan('A', 'C', '10:00')).toEqual(['A 10:00 ~ 1 ~ B ~ 2 ~ C 11:20']);
    expect(network.plan('A', 'E', '10:00')).toEqual([]);
  });

  it('goes on through a third trip', async () => {
    const network = await TextRouter.of(`
      1 [block=7]  A 10:00  B 10:20
      2 [block=7]  B 10:20  C 10:40
      3 [block=7]  C 10:41  D 11:00`);
    expect(network.plan('A', 'D', '10:00')).toEqual(['A 10:00 ~ 1 + 2 + 3 ~ D 11:00']);
  });
});

describe('a train that divides or joins', () => {
  const DIVIDES = `
    Main [rail]     A 10:00  B 10:10  C 10:20-10:22  D 10:40
    Portion [rail]  C 10:24  E 10:35  F 10:50`;
  const JOINS = `
    Portion [rail]  F 10:00  E 10:10  C 10:20
    Main [rail]     D 10:00  C 10:21-10:24  B 10:35  A 10:50`;

  it.each(['C,C', ','])('takes passengers onto its portion with no change, at the stops "%s"', async (stops) => {
    const network = await TextRouter.of(DIVIDES, transfers(`${stops},4,,,,Main-1,Portion-1`));
    expect(network.plan('A', 'F', '10:00')).toEqual(['A 10:00 ~ Main + Portion ~ F 10:50']);
    expect(network.plan('B', 'E', '11:00', ARRIVE)).toEqual(['B 10:10 ~ Main + Portion ~ E 10:35']);
    expect(network.plan('A', 'D', '10:00')).toEqual(['A 10:00 ~ Main ~ D 10:40']);
    expect(network.journeys('B', 'E', '10:00')[0].rides()).toMatchObject([
      { trip: 0, fromPosition: 1, toPosition: 2, arriveAt: network.instant('10:20') },
      { trip: 1, fromPosition: 0, toPosition: 1, departAt: network.instant('10:24') },
    ]);
  });

  it.each(['C,C', ','])('takes on those of a portion that joins it, at the stops "%s"', async (stops) => {
    const network = await TextRouter.of(JOINS, transfers(`${stops},4,,,,Portion-1,Main-1`));
    expect(network.plan('F', 'A', '10:00')).toEqual(['F 10:00 ~ Portion + Main ~ A 10:50']);
    expect(network.plan('F', 'D', '10:00')).toEqual([]);
    expect(network.journeys('E', 'B', '10:00')[0].rides()).toMatchObject([
      { trip: 0, fromPosition: 1, toPosition: 2 },
      { trip: 1, fromPosition: 1, toPosition: 2, departAt: network.instant('10:24') },
    ]);
  });

  it('may do both', async () => {
    const network = await TextRouter.of(
      `${JOINS}\nBranch [rail]  B 10:37  G 11:00`,
      transfers('C,C,4,,,,Portion-1,Main-1', 'B,B,4,,,,Main-1,Branch-1'),
    );
    expect(network.plan('F', 'G', '10:00')).toEqual(['F 10:00 ~ Portion + Main + Branch ~ G 11:00']);
  });

  it('may have its portion on the next service day', async () => {
    const sleeper = `
      North [rail tuesday]       Euston 21:15  Edinburgh 28:25-28:40  Inverness 32:40
      Aberdeen [rail wednesday]  Edinburgh 04:28  Kirkcaldy 05:15`;
    const network = await TextRouter.of(sleeper, transfers('Edinburgh,Edinburgh,4,,,,North-1,Aberdeen-1'));
    expect(network.plan('Euston', 'Kirkcaldy', '21:00')).toEqual(['Euston 21:15 ~ North + Aberdeen ~ Kirkcaldy 05:15']);
    expect(network.plan('Edinburgh', 'Kirkcaldy', '2027-06-02 04:00')).toEqual([
      'Edinburgh 04:28 ~ Aberdeen ~ Kirkcaldy 05:15',
    ]);
  });

  it('does so at every departure of a trip that repeats', async () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nMain-1,10:00,12:00,3600\nPortion-1,10:24,12:00,3600';
    const { files } = transfers('C,C,4,,,,Main-1,Portion-1');
    const network = await TextRouter.of(DIVIDES, { files: { ...files, 'frequencies.txt': frequencies } });
    expect(network.plan('A', 'F', '10:30')).toEqual(['A 11:00 ~ Main + Portion ~ F 11:50']);
  });
});

it('keeps apart the trips that are known to refuse a wheelchair', async () => {
  const trips = 'trip_id,route_id,service_id,wheelchair_accessible\n1-1,1,daily,2\n1-2,1,daily,1\n1-3,1,daily,';
  const schedule = await scheduleOf('1  A 10:00  B 10:10\n1  A 11:00  B 11:10\n1  A 12:00  B 12:10', {
    files: { 'trips.txt': trips },
  });
  const { patterns, workings } = buildTimetable(schedule);
  const refuses = [...workings.pattern].map(
    (pattern) => (patterns.kind[pattern] & PatternKind.refusesWheelchairs) !== 0,
  );
  expect([[...workings.trip], refuses]).toEqual([
    [0, 1, 2],
    [true, false, false],
  ]);
});
