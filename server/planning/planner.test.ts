import { describe, expect, test } from 'vitest';

import { runKey } from '../routing/transit/live';
import { dayOfDate } from '../routing/transit/schedule';
import { cardsOf, modesOf, plannerOf, told } from '../testing/sample-planner';
import { gtfsOf } from '../testing/timetable-text';
import { serviceSettingsSchema } from './services/settings';

const KM = 1 / 62.8;
/** So many kilometres east, and north, of a spot in the Borders hills. */
const at = (eastKm, northKm = 0) => ({ lat: 55.5 + northKm / 111.2, lon: -3.2 + eastKm * KM });
const on = (time, date = '2027-06-01') => `${date}T${time}:00+01:00`;
const TRANSIT = { modes: ['bus', 'rail', 'walk'] };
const TAXIS = [{ id: 'cab', name: 'Cab', areas: ['Scottish Borders'], tariff: { basePence: 300, perKmPence: 150 } }];

function networkOf(text, places, { fares, files, ...services } = {}) {
  const source = { id: 'test', files: gtfsOf(text, { places, files }), fares };
  return plannerOf([source], { services: serviceSettingsSchema.parse(services) });
}

function every(minutes, first, count, line) {
  const clock = (time) => `${String(Math.floor(time / 60)).padStart(2, '0')}:${String(time % 60).padStart(2, '0')}`;
  return Array.from({ length: count }, (_, i) => line((after) => clock(first * 60 + i * minutes + after))).join('\n');
}

function liveRun({ data }, tripId, change) {
  const { trips } = data.timetable.schedule;
  const [trip, day] = [trips.id.indexOf(tripId), dayOfDate('2027-06-01')];
  const delays = new Int32Array(trips.callCount[trip]).fill((change.delayMin ?? 0) * 60);
  const run = { trip, day, cancelled: change.cancelled ?? false, skipped: new Uint8Array(delays.length) };
  return new Map([[runKey(trip, day), { ...run, arriveDelaySec: delays, departDelaySec: delays }]]);
}

const [A, B, C, D] = [at(0), at(10), at(20), at(30)];

describe('options that differ', () => {
  test('a quick dear train and a slower cheap bus that leaves earlier are both offered', async () => {
    const network = await networkOf(
      `T [rail]  A 10:10  C 10:40
       1  A 10:00  C 10:35`,
      { A, C },
      { fares: [{ routes: ['T'], adultPence: 700 }, { adultPence: 220 }] },
    );
    const options = network.search(A, C, on('09:50'), TRANSIT);
    expect(options.map((option) => [told(option), option.totalPricePence])).toEqual([
      ['10:00 1 10:35', 220],
      ['10:10 T 10:40', 700],
    ]);
  });

  test('a slower, cheaper way survives beside the quickest and the one with fewest changes', async () => {
    const network = await networkOf(
      `Q1  A 10:00  B 10:10
       Q2  B 10:15  D 10:40
       Direct  A 10:00  D 11:00
       S1  A 10:00  C 10:50
       S2  C 11:00  D 12:00`,
      { A, B, C, D },
      { fares: [{ routes: ['S1', 'S2'], adultPence: 100 }, { adultPence: 900 }] },
    );
    expect(network.search(A, D, on('09:50'), TRANSIT).map(told).sort()).toEqual([
      '10:00 Direct 11:00',
      '10:00 Q1 B Q2 10:40',
      '10:00 S1 C S2 12:00',
    ]);
  });

  test('a bus every ten minutes is one card with all its departures, beside the hourly train', async () => {
    const network = await networkOf(
      `${every(10, 9, 24, (time) => `1  A ${time(0)}  C ${time(35)}`)}
       ${every(60, 9, 4, (time) => `T [rail]  A ${time(5)}  C ${time(45)}`)}`,
      { A, C },
      { fares: [{ routes: ['T'], adultPence: 700 }, { adultPence: 220 }] },
    );
    const cards = cardsOf(network.search(A, C, on('10:00'), TRANSIT));
    expect(cards.map((card) => [modesOf(card[0]), card.length])).toEqual([
      ['bus', 12],
      ['rail', 2],
    ]);
  });

  test('two numbers that call at the same stops are one card, and another road is another', async () => {
    const network = await networkOf(
      `26  A 10:00  B 10:20  C 10:40
       44  A 10:30  B 10:50  C 11:10
       X1  A 11:00  Hill 11:20  C 11:40`,
      { A, B, C, Hill: at(10, 5) },
    );
    expect(cardsOf(network.search(A, C, on('10:00'), TRANSIT)).map((card) => card.map(told))).toEqual([
      ['10:00 26 10:40', '10:30 44 11:10'],
      ['11:00 X1 11:40'],
    ]);
  });

  test('the same bus, left at neighbouring stops, is one option', async () => {
    const places = { A, Near: at(19.8), Far: at(20.25) };
    const network = await networkOf('1  A 10:00  Near 10:30  Far 10:31', places);
    expect(network.search(A, C, on('09:50'), TRANSIT)).toHaveLength(1);
  });

  test('nobody leaves the bus early for a long walk, to save a fare stage', async () => {
    const network = await networkOf(
      `1  A 10:00  Stage 10:28  C 10:30
       2  Other 10:00  Stage 10:20`,
      { A, Stage: at(18.5), C, Other: at(18.5, 9) },
      {
        files: {
          'fare_attributes.txt':
            'fare_id,price,currency_type,payment_method,transfers\nshort,2.00,GBP,0,0\nlong,2.10,GBP,0,0',
          'fare_rules.txt': 'fare_id,origin_id,destination_id\nshort,A,Stage\nlong,A,C',
        },
      },
    );
    expect(network.search(A, C, on('09:50'), TRANSIT).map(told)).toEqual(['10:00 1 10:30']);
  });

  test.each([
    ['10p is not worth', '2.10', ['10:00 1 10:30']],
    ['£4 is worth', '6.00', [expect.stringMatching(/^09:5\d 1 10:30/), '10:00 1 10:30']],
  ])('%s a walk to the next stop of the same bus', async (_, fare, expected) => {
    const files = {
      'fare_attributes.txt': `fare_id,price,currency_type,payment_method,transfers\nshort,2.00,GBP,0,0\nlong,${fare},GBP,0,0`,
      'fare_rules.txt': 'fare_id,origin_id,destination_id\nshort,Stage,C\nlong,A,C',
    };
    const network = await networkOf('1  A 10:00  Stage 10:00  C 10:30', { A, Stage: at(0.5), C }, { files });
    const options = network.search(A, C, on('09:30'), TRANSIT);
    expect(options.map(told)).toEqual(expected);
    expect(cardsOf(options)).toHaveLength(1);
  });

  test('a bus that passes the origin anyway is waited for, not met by riding the wrong way', async () => {
    const network = await networkOf(
      `Out  B 10:05  A 10:20
       In  A 10:30  B 10:45  D 11:20`,
      { A, B, D },
    );
    expect(network.search(B, D, on('10:00'), TRANSIT).map(told)).toEqual(['10:45 In 11:20']);
  });

  test('the same two trains are changed where there is most time', async () => {
    const network = await networkOf(
      `In [rail]  A 10:00  Haymarket 10:25  Waverley 10:29
       Out [rail]  Haymarket 10:30  Waverley 10:38  D 11:00`,
      { A, Haymarket: at(10), Waverley: at(12), D },
    );
    expect(network.search(A, D, on('09:50'), TRANSIT).map(told)).toEqual(['10:00 In Waverley Out 11:00']);
  });

  test('three buses cost a day ticket, and booking fewer of them prices just those', async () => {
    const network = await networkOf(
      `1  A 10:00  B 10:10
       2  B 10:15  C 10:25
       3  C 10:30  D 10:40`,
      { A, B, C, D },
      { fares: [{ adultPence: 220, dayPence: 550 }] },
    );
    const [option] = network.search(A, D, on('09:50'), TRANSIT);
    const ids = option.legs.map(({ id }) => id);
    const prices = (legIds) =>
      network.planner.reprice(option, legIds, option.party, network.context(on('09:00'))).map((leg) => leg.pricePence);

    expect(option.totalPricePence).toBe(550);
    expect(option.legs.map((leg) => leg.priceKind)).toEqual(['exact', 'included', 'included']);
    expect(prices(ids)).toEqual([550, 0, 0]);
    expect(prices(ids.slice(1))).toEqual([220, 220]);
  });
});

describe('park and ride', () => {
  const viaSite = async (site, to, modes = ['car', 'rail', 'walk']) => {
    const text = every(20, 10, 6, (time) => `T [rail]  Site ${time(0)}  Town ${time(8)}`);
    const network = await networkOf(
      text,
      { Site: site, Town: to },
      { parkAndRide: [{ name: 'Car park', ...site }], fares: [{ adultPence: 200 }] },
    );
    return network.search(A, to, on('10:00'), { modes });
  };

  test('is offered when the drive is a real part of the way', async () => {
    const out = await viaSite(at(7), at(12));
    const option = out.find((each) => modesOf(each) === 'car rail');
    expect(option).toMatchObject({ needs: 'own_car', changes: 1 });
    expect(option.co2Grams).toBe(Math.round((option.legs[0].distanceM * 170 + option.legs[1].distanceM * 35) / 1000));
  });

  test.each([
    ['longer than going all the way', at(14), at(12)],
    ['300 m', at(0.3), at(12)],
  ])('is not offered when the drive is %s', async (_, site, to) => {
    expect((await viaSite(site, to)).map(modesOf)).not.toContain('car rail');
  });

  test('a car comes last only from a park-and-ride site, and says so', async () => {
    const text = 'T [rail]  D 10:10  Station 10:25  Site 10:30';
    const places = { D, Station: at(12), Site: at(8) };
    const network = await networkOf(text, places, { parkAndRide: [{ name: 'Car park', ...places.Site }] });
    const combined = network.search(D, A, on('10:00'), { modes: ['car', 'rail'] }).filter(({ changes }) => changes > 0);
    expect(combined.map((option) => [told(option), option.needs])).toEqual([
      [expect.stringMatching(/^10:10 T Car park car/), 'parked_car'],
    ]);
  });
});

describe('bikes, taxis and walks', () => {
  test('an own bike is left at the stop, unless the train takes bikes', async () => {
    const search = async (tags) => {
      const network = await networkOf(`T [${tags}]  B 10:30  Far 10:55`, { B, Far: at(50) });
      return network.search(at(5), at(55), on('09:30'), { modes: ['cycle', 'rail'] }).map(modesOf);
    };
    expect(await search('rail bikes')).toEqual(['cycle rail cycle']);
    expect(await search('rail')).toEqual([]);
  });

  test('a taxi is at least ten minutes away, and has five minutes to make the train', async () => {
    const text = every(5, 10, 12, (time) => `T [rail]  B ${time(0)}  Far ${time(30)}`);
    const network = await networkOf(text, { B, Far: at(60) }, { taxis: TAXIS });
    const options = network.search(
      at(5),
      at(60),
      on('10:00'),
      { modes: ['taxi', 'rail'] },
      { now: Date.parse(on('10:00')) },
    );

    expect(options.find((option) => modesOf(option) === 'taxi').departAt).toBe(on('10:10'));
    const [taxi, train] = options.find((option) => modesOf(option) === 'taxi rail').legs;
    expect(taxi.departAt >= on('10:10')).toBe(true);
    expect(Date.parse(train.departAt) - Date.parse(taxi.arriveAt)).toBe(5 * 60_000);
  });

  test('a taxi or car must have the seats', async () => {
    const network = await networkOf('1  A 10:00  B 10:20', { A, B }, { taxis: TAXIS });
    const modesFor = (adults) =>
      network
        .search(A, B, on('09:50'), { modes: ['taxi', 'car'], party: { adults, children: 0, busPass: 0 } })
        .map(modesOf);
    expect([4, 5, 6].map((adults) => modesFor(adults).sort())).toEqual([['car', 'taxi'], ['car'], []]);
  });

  test('with walking off, short walks to a stop remain, and longer ones and walking alone go', async () => {
    const network = await networkOf('1  A 10:30  B 10:50', { A, B });
    const search = (from, to, modes) => network.search(from, to, on('10:00'), { modes }).map(modesOf);
    expect(search(at(0.4), B, ['bus'])).toEqual(['bus']);
    expect(search(at(1.2), B, ['bus'])).toEqual([]);
    expect(search(at(1.2), B, ['bus', 'walk'])).toEqual(['bus']);
    expect(search(A, at(0.4), ['bus'])).toEqual([]);
  });

  test('long walks and rides are capped only when something else is on', async () => {
    const network = await networkOf('1  A 10:30  B 10:50', { A, B });
    const search = (modes) => network.search(at(0, 10), at(45, 10), on('10:00'), { modes }).map(modesOf);
    expect(search(['walk', 'cycle']).sort()).toEqual(['cycle', 'walk']);
    expect(search(['walk', 'cycle', 'car'])).toEqual(['car']);
  });

  test("a few minutes' walk has no rival", async () => {
    const network = await networkOf('1  A 10:00  B 10:20', { A, B }, { taxis: TAXIS });
    expect(network.search(A, at(0.3), on('10:00')).map(modesOf)).toEqual(['walk']);
    expect(network.search(A, at(0.3), on('10:00'), { modes: ['taxi'] }).map(modesOf)).toEqual(['taxi']);
  });

  test('only connected operators are bookable', async () => {
    const network = await networkOf('1  A 10:00  B 10:20', { A, B }, { taxis: TAXIS });
    const options = network.search(
      A,
      B,
      on('09:50'),
      { modes: ['bus', 'taxi', 'car'] },
      { connected: new Set(['cab']) },
    );
    expect(Object.fromEntries(options.map(({ legs: [leg] }) => [leg.mode, leg.bookable]))).toEqual({
      bus: false,
      taxi: true,
      car: false,
    });
  });
});

describe('time', () => {
  const DUNS = '60  A 06:40  C 07:20\n60  A 18:40  C 19:20';

  test('with nothing soon, the next departure is offered, even beside a car or taxi', async () => {
    const network = await networkOf(DUNS, { A, C }, { taxis: TAXIS });
    const options = network.search(A, C, on('21:30'));
    expect(options.map(modesOf)).toEqual(expect.arrayContaining(['car', 'taxi', 'bus']));
    expect(options.find((option) => modesOf(option) === 'bus').departAt).toBe(on('06:40', '2027-06-02'));
  });

  test('a night at an interchange is passed over for the morning', async () => {
    const network = await networkOf(
      `1  A 22:00  B 22:20
       1  A 07:00  B 07:20
       2  B 06:30  C 06:50
       2  B 07:30  C 07:50`,
      { A, B, C },
    );
    expect(network.search(A, C, on('21:30'), TRANSIT).map(told)).toEqual(['07:00 1 B 2 07:50']);
  });

  test('nothing is offered more than a day off', async () => {
    const network = await networkOf('1 [saturday]  A 10:00  C 10:40', { A, C });
    expect(network.search(A, C, on('09:00'), TRANSIT)).toEqual([]);
  });

  test('arrive-by looks back for the last one in time, and never departs in the past', async () => {
    const network = await networkOf(DUNS, { A, C });
    const arriveBy = (now) =>
      network
        .search(A, C, on('12:00'), { modes: ['bus', 'car'], timeType: 'arrive' }, { now: Date.parse(on(now)) })
        .map(modesOf);
    expect(arriveBy('06:00').sort()).toEqual(['bus', 'car']);
    expect(arriveBy('07:00')).toEqual(['car']);
    expect(arriveBy('11:55')).toEqual([]);
  });

  test.each(['depart', 'arrive'])('pages of a %s search meet with no gap or repeat', async (timeType) => {
    const network = await networkOf(
      `${every(10, 7, 60, (time) => `1  A ${time(0)}  B ${time(15)}`)}
       ${every(20, 7, 30, (time) => `2  B ${time(0)}  C ${time(15)}`)}`,
      { A, B, C },
    );
    const pages = ['09:00', '11:00', '13:00'].flatMap((time) =>
      network.search(at(0.3), C, on(time), { ...TRANSIT, timeType }),
    );
    const arrivals = pages.map(({ arriveAt }) => Date.parse(arriveAt));
    expect(new Set(arrivals.slice(1).map((time, i) => time - arrivals[i]))).toEqual(new Set([20 * 60_000]));
    expect(new Set(pages.map(({ wayId }) => wayId)).size).toBe(1);
  });

  test('a journey has one id, whenever and for whomever it is asked', async () => {
    const network = await networkOf(DUNS, { A, C });
    const [first] = network.search(at(0.3), C, on('06:00'), TRANSIT);
    const [again] = network.search(at(0.3), C, on('07:30'), {
      timeType: 'arrive',
      modes: ['bus'],
      party: { adults: 2, children: 1, busPass: 0 },
    });
    expect(again.id).toBe(first.id);
  });

  test('times carry the offset in force, and a ride across the clock change takes its real length', async () => {
    const network = await networkOf('N [saturday]  A 25:40  C 26:10', { A, C });
    const [option] = network.search(A, C, '2027-10-31T01:00:00+01:00', TRANSIT);
    expect(option).toMatchObject({
      departAt: '2027-10-31T01:40:00+01:00',
      arriveAt: '2027-10-31T01:10:00+00:00',
      durationMin: 30,
    });
  });

  test('past the last day, it says so, unless bus and rail are off', async () => {
    const network = await networkOf(DUNS, { A, C });
    expect(() => network.search(A, C, '2031-01-02T10:00:00Z')).toThrow('timetables end on 31 December 2030');
    expect(() => network.search(A, C, '2025-12-01T10:00:00Z')).toThrow('timetables begin on 1 January 2026');
    expect(network.search(A, C, '2031-01-02T10:00:00Z', { modes: ['car'] })).toHaveLength(1);
  });
});

describe('live data', () => {
  const TEXT = `1  A 10:00  B 10:20
                2  B 10:25  C 10:45
                2  B 11:25  C 11:45`;
  const outlookOf = (network, journey, live) =>
    network.planner.outlook(
      { journeys: [journey], ...TRANSIT },
      { ...network.context(on('09:50')), ...(live && { live }) },
    )[0];

  test('a delay is shown beside the scheduled time, and breaks a change', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const [option] = network.search(A, C, on('09:50'), TRANSIT, { live: liveRun(network, '1-1', { delayMin: 12 }) });
    expect(told(option)).toBe('10:00 1 B 2 11:45');
    expect(option.legs.map((leg) => leg.delayMin)).toEqual([12, null]);
  });

  test('the traveller sets off for the timetable, but can still catch a bus that is late', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const live = liveRun(network, '1-1', { delayMin: 12 });
    const leaves = (time) => network.search(at(0.3), B, on(time), TRANSIT, { live })[0].departAt;
    expect(leaves('09:30') < on('10:00')).toBe(true);
    expect(leaves('10:03')).toBe(on('10:03'));
  });

  test('a missed change costs the next bus, or is the last connection today', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const [journey] = network.search(A, C, on('09:50'), TRANSIT);
    const legId = journey.legs[1].id;
    expect(outlookOf(network, journey).missedChanges).toEqual([{ legId, arriveAt: on('11:45') }]);
    expect(outlookOf(network, journey, liveRun(network, '2-2', { delayMin: 7 })).missedChanges[0].arriveAt).toBe(
      on('11:52'),
    );
    expect(
      outlookOf(network, journey, liveRun(network, '2-2', { cancelled: true })).missedChanges[0].arriveAt,
    ).toBeNull();
    expect(outlookOf(network, journey, liveRun(network, '1-1', { delayMin: 70 })).missedChanges[0].arriveAt).toBeNull();
  });

  test('says how often a way runs, and when the last one back leaves', async () => {
    const network = await networkOf(
      `${every(30, 8, 10, (time) => `1  A ${time(0)}  B ${time(20)}`)}
       1  B 17:00  A 17:20
       1  B 24:10  A 24:30
       1  B 06:00  A 06:20`,
      { A, B },
    );
    const [journey] = network.search(A, B, on('09:50'), TRANSIT);
    expect(outlookOf(network, journey)).toMatchObject({ everyMin: 30, lastBackAt: on('00:10', '2027-06-02') });
  });

  test('a cancelled trip is neither offered nor priced for booking', async () => {
    const network = await networkOf(TEXT, { A, B, C });
    const [journey] = network.search(A, C, on('09:50'), TRANSIT);
    const live = liveRun(network, '2-1', { cancelled: true });
    const book = (planner) => () =>
      planner.reprice(journey, [journey.legs[1].id], journey.party, { ...network.context(on('09:50')), live });

    expect(network.search(A, C, on('09:50'), TRANSIT, { live }).map(told)).toEqual(['10:00 1 B 2 11:45']);
    expect(book(network.planner)).toThrow('The 10:25 from B has been cancelled.');
    const retimed = await networkOf(TEXT.replace('10:25', '10:26'), { A, B, C });
    expect(book(retimed.planner)).toThrow('The 10:25 from B is no longer in the timetable.');
  });
});
